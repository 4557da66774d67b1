import {emblem} from './emblems.ts';
import {inksOf, WHITE} from './inks.ts';
import {type LabelLook, labelLook} from './labelStyles.ts';
import {letter} from './lettering.ts';
import {contentsOf, type Face, type Pack, pillKindOf} from './pack.ts';
import {circle, group, path, slab} from './svg.ts';

const roundel = (pack: Pack, x: number, y: number, radius: number) => {
  const {main, soft} = inksOf(pack.colour);
  const room = radius * 1.42;
  return group(
    `translate(${x} ${y})`,
    circle(0, 0, radius + 2.5, soft),
    circle(0, 0, radius, WHITE),
    pack.badge
      ? letter(pack.badge, {y: 0, width: room, height: room, size: radius * 1.15, fill: main})
      : emblem(pillKindOf(pack) ?? pack.emblem, radius * 0.58, main),
  );
};

/** The maker, the title and the detail, sharing the height between `top` and `bottom`. */
const heading = (pack: Pack, look: LabelLook, width: number, top: number, bottom: number) => {
  const rows = [
    {text: pack.maker?.toUpperCase(), share: 1, size: 11, fill: look.detailInk, tracking: 0.06},
    {text: pack.title, share: 3, size: 50, fill: look.titleInk, wraps: true},
    {
      text: pack.detail,
      share: 2,
      size: 23,
      fill: look.detailInk,
      wraps: true,
      weight: 'medium' as const,
    },
  ].filter(row => row.text);
  const shares = rows.reduce((total, row) => total + row.share, 0);
  // A narrow pack's lettering is small, so its rows close up instead of filling the height.
  const unit = Math.min((bottom - top) / shares, width / 7.5, 21);
  let rowTop = (top + bottom - unit * shares) / 2;
  return rows.map(({text, share, wraps, size, ...setting}) => {
    const height = unit * share;
    const y = rowTop + height / 2;
    rowTop += height;
    return letter(text!, {
      ...setting,
      y,
      width,
      height: wraps ? height : undefined,
      size: size * Math.min(1, 0.35 + width / 300),
    });
  });
};

export const frontLabel = (pack: Pack, face: Face): string => {
  const {width, margin, headroom = 0, footroom = 0} = face;
  const height = face.height - footroom;
  const isWide = width > height * 1.15;
  const textWidth = width - margin * 2;
  const radius = isWide ? height * 0.125 : Math.min(width * 0.16, height * 0.115);
  const foot = height * (isWide ? 0.68 : 0.71);
  const look = labelLook(
    pack.style,
    {half: width / 2, foot, bottom: face.height},
    inksOf(pack.colour),
  );
  const headingBottom = foot - (isWide ? 13 : radius + 7);
  const contents = isWide
    ? {x: -radius - 8, y: (foot + height) / 2 + 4, width: textWidth - radius * 3, size: 20}
    : {y: (foot + radius + height) / 2, width: textWidth * 0.75, size: radius * 0.72};
  return [
    path(slab(width, 0, face.height), look.ground),
    look.pattern,
    ...heading(pack, look, textWidth, headroom + height * 0.06, headingBottom),
    isWide
      ? roundel(pack, textWidth / 2 - radius - 2, height - radius - 12, radius)
      : roundel(pack, 0, foot, radius),
    letter(contentsOf(pack), {...contents, fill: look.footInk}),
  ].join('');
};
