import {inksOf, NIGHT, WHITE} from './inks.ts';
import {letter} from './lettering.ts';
import type {Face, Pack} from './pack.ts';
import {group, path, repeat, slab} from './svg.ts';

const BAR_COUNT = 26;

/** Looks like the product's barcode, though no scanner would read it. */
const bars = (digits: string, width: number, height: number) => {
  const pitch = width / BAR_COUNT;
  return (
    repeat(BAR_COUNT, bar => {
      const thickness = (1 + ((Number(digits[bar % digits.length]) + bar * bar) % 3)) / 4;
      return group(
        `translate(${(bar + 0.5) * pitch - width / 2})`,
        path(slab(pitch * thickness, 0, height), NIGHT),
      );
    }) + letter(digits, {y: height + 6, width, size: 8, fill: NIGHT, weight: 'medium'})
  );
};

export const backLabel = (pack: Pack, face: Face): string => {
  const {width, height, margin, headroom = 0, footroom = 0} = face;
  const textWidth = width - margin * 2;
  const unit = (height - headroom - footroom) / 10;
  const at = (units: number) => headroom + units * unit;
  return [
    path(slab(width, 0, height), WHITE),
    path(slab(width, 0, at(2.4)), inksOf(pack.colour).main),
    letter(pack.title, {y: at(1.2), width: textWidth, height: unit * 2, size: 24, fill: WHITE}),
    letter(pack.description, {
      y: at(4.7),
      width: textWidth * 0.92,
      height: unit * 3.6,
      size: 14,
      fill: NIGHT,
      weight: 'medium',
    }),
    group(`translate(0 ${at(7.1)})`, bars(pack.barcode, Math.min(textWidth * 0.6, 84), unit * 1.5)),
  ].join('');
};
