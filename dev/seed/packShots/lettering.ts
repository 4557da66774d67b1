import {fileURLToPath} from 'node:url';
import {type Font, openSync} from 'fontkit';
import {element, group} from './svg.ts';

const openFigtree = (weight: string) =>
  openSync(
    fileURLToPath(new URL(`../../../assets/fonts/Figtree-${weight}.ttf`, import.meta.url)),
  ) as Font;

const FONTS = {medium: openFigtree('Medium'), bold: openFigtree('Bold')};
const LEADING = 1.08;
const SHRINK_STEP = 0.96;

type Setting = {
  /** The centre of the space that the text may take; `x` is 0 unless given. */
  x?: number;
  y: number;
  width: number;
  /** Without a height the text stays on one line. */
  height?: number;
  /** The largest size wanted. */
  size: number;
  fill: string;
  weight?: keyof typeof FONTS;
  /** Extra space after each letter, in ems. */
  tracking?: number;
};

/** A line of text as outlines, measured in ems. */
const shape = (text: string, {weight = 'bold', tracking = 0}: Setting) => {
  const font = FONTS[weight];
  const {glyphs, positions} = font.layout(text);
  let pen = 0;
  const placed = glyphs.map((glyph, index) => {
    const start = pen;
    pen += positions[index]!.xAdvance + tracking * font.unitsPerEm;
    return {glyph, start};
  });
  return {font, placed, ems: pen / font.unitsPerEm - tracking};
};

/** The line breaks and the largest size at which the text stays inside its space. */
const fitText = (text: string, setting: Setting) => {
  const words = setting.height ? text.split(' ') : [text];
  const measured = words.map(word => ({text: word, ems: shape(word, setting).ems}));
  const space = shape(' ', setting).ems;
  for (let size = setting.size; ; size *= SHRINK_STEP) {
    const lines: typeof measured = [];
    for (const word of measured) {
      const last = lines.at(-1);
      if (last && (last.ems + space + word.ems) * size <= setting.width) {
        last.text += ` ${word.text}`;
        last.ems += space + word.ems;
      } else lines.push({...word});
    }
    const width = Math.max(...lines.map(({ems}) => ems)) * size;
    const isLowEnough = lines.length * size * LEADING <= (setting.height ?? Infinity);
    if (width <= setting.width && isLowEnough) {
      return {lines: lines.map(line => line.text), size};
    }
  }
};

/** Centred text drawn as outlines, so that it looks the same whatever fonts a machine has. */
export const letter = (text: string, setting: Setting): string => {
  const {x = 0, y, fill} = setting;
  const {lines, size} = fitText(text, setting);
  return lines
    .map((line, index) => {
      const {font, placed, ems} = shape(line, setting);
      const scale = size / font.unitsPerEm;
      const middle = y + (index - (lines.length - 1) / 2) * size * LEADING;
      const baseline = middle + (font.capHeight * scale) / 2;
      const d = placed.map(({glyph, start}) => glyph.path.translate(start, 0).toSVG()).join('');
      return group(
        `translate(${x - (ems * size) / 2} ${baseline}) scale(${scale} ${-scale})`,
        element('path', {d, fill}),
      );
    })
    .join('');
};
