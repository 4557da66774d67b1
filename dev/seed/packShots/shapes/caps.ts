import {NIGHT, WHITE} from '../inks.ts';
import {solid} from '../lighting.ts';
import {line, path, repeat, slab} from '../svg.ts';

export const ribbedCap = (width: number, top: number, bottom: number, fill: string): string => {
  const ribs = Math.round(width / 7);
  return solid(
    'round',
    slab(width, top, bottom, 7, 3),
    fill,
    // Ribs crowd towards the edges, as they do on a cylinder.
    repeat(ribs, rib => {
      const x = (Math.cos(((rib + 1) / (ribs + 1)) * Math.PI) * width) / 2;
      return line(`M${x} ${top + 7}V${bottom - 9}`, NIGHT, 1.4, 0.13);
    }),
    path(slab(width, bottom - 5, bottom), NIGHT, 0.08),
  );
};

/** A cap that opens at `seam`, where it has a notch for the thumb. */
export const flipCap = (outline: string, seam: number, fill: string): string =>
  solid(
    'round',
    outline,
    fill,
    line(`M-100 ${seam}H100`, NIGHT, 1.4, 0.4),
    path(slab(32, seam - 5, seam + 5, 5), WHITE, 0.3),
  );
