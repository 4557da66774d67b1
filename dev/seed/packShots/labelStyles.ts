import {CREAM, type Inks, NIGHT, WHITE} from './inks.ts';
import {circle, group, line, path, repeat, slab} from './svg.ts';

/** A label runs from -half to half across and from 0 down to `bottom`; its foot starts at `foot`. */
type Sheet = {half: number; foot: number; bottom: number};

export type LabelLook = {
  ground: string;
  pattern: string;
  titleInk: string;
  detailInk: string;
  footInk: string;
};

/** Fills the label below an edge that is drawn from left to right. */
const below = ({half, bottom}: Sheet, startY: number, edge: string, fill: string, opacity = 1) =>
  path(`M${-half} ${startY}${edge}V${bottom}H${-half}Z`, fill, opacity);

const onLight = (ground: string, titleInk: string, ...pattern: string[]): LabelLook => ({
  ground,
  pattern: pattern.join(''),
  titleInk,
  detailInk: NIGHT,
  footInk: WHITE,
});

const onColour = (ground: string, footInk: string, ...pattern: string[]): LabelLook => ({
  ground,
  pattern: pattern.join(''),
  titleInk: WHITE,
  detailInk: WHITE,
  footInk,
});

const LEAF = 'M0 0Q-7-9 0-19Q7-9 0 0Z';

const sprig = (ink: string) =>
  line('M0 0V-30', ink, 1.4) +
  group('translate(0 -27)', path(LEAF, ink)) +
  repeat(4, leaf =>
    group(`translate(0 ${leaf < 2 ? -9 : -21}) rotate(${leaf % 2 ? 52 : -52})`, path(LEAF, ink)),
  );

const LABEL_STYLES = {
  wave: (sheet, {main, soft}) => {
    const {half, foot} = sheet;
    return onLight(
      WHITE,
      main,
      below(
        sheet,
        foot - 8,
        `C${-half / 3} ${foot + 22} ${half / 3} ${foot - 14} ${half} ${foot - 10}`,
        soft,
      ),
      below(
        sheet,
        foot + 12,
        `C${-half / 3} ${foot - 18} ${half / 3} ${foot + 4} ${half} ${foot + 8}`,
        main,
      ),
    );
  },
  slant: (sheet, {main, deep, light}) => {
    const stripe = (drop: number, fill: string) =>
      below(sheet, sheet.foot + drop, `l${sheet.half * 2} -20`, fill);
    return onLight(WHITE, deep, stripe(2, light), stripe(7, WHITE), stripe(11, main));
  },
  peaks: (sheet, {main, deep, light, pale}) => {
    const {half, foot} = sheet;
    return onLight(
      pale,
      deep,
      below(
        sheet,
        foot + 6,
        `L${-half * 0.6} ${foot - 12}L0 ${foot + 14}L${half} ${foot - 16}`,
        light,
      ),
      below(
        sheet,
        foot + 16,
        `L${-half * 0.15} ${foot - 6}L${half * 0.5} ${foot + 12}L${half} ${foot}`,
        main,
      ),
    );
  },
  orbit: (sheet, {main, light, soft}) => {
    const {half, foot} = sheet;
    const sweep = (start: number, rise: number, fill: string) =>
      below(
        sheet,
        foot + start,
        `Q${half * 0.5} ${foot + start + 22} ${half} ${foot - rise}`,
        fill,
      );
    return onLight(WHITE, main, sweep(-8, 28, soft), sweep(-4, 17, light), sweep(0, 6, main));
  },
  sunrise: ({half, foot}, {main, deep, light, soft}) => {
    const radius = half * 2.4;
    const ring = (extra: number, fill: string) =>
      circle(0, foot + radius - 4, radius + extra, fill);
    return onLight(WHITE, deep, ring(14, soft), ring(7, light), ring(0, main));
  },
  clinical: (sheet, {main, deep, pale}) => ({
    ...onLight(
      WHITE,
      NIGHT,
      below(sheet, sheet.foot, `H${sheet.half}`, pale),
      path(slab(sheet.half * 2, sheet.foot - 9, sheet.foot + 9), main),
    ),
    detailInk: deep,
    footInk: deep,
  }),
  banded: (sheet, {main, deep, soft}) =>
    onLight(
      WHITE,
      main,
      below(sheet, sheet.foot - 4, `H${sheet.half}`, soft),
      below(sheet, sheet.foot + 2, `H${sheet.half}`, deep),
    ),
  arch: (sheet, {main, deep, soft, pale}) =>
    onLight(
      soft,
      deep,
      path(
        slab(sheet.half * 2 - 12, 5, sheet.bottom, Math.min(sheet.half, sheet.foot) * 0.6, 0),
        pale,
      ),
      below(sheet, sheet.foot, `H${sheet.half}`, main),
    ),
  botanical: (sheet, {main, deep}) =>
    onLight(
      CREAM,
      deep,
      ...[-1, 1].map(side =>
        group(
          `translate(${side * Math.max(sheet.half - 44, 20)} ${sheet.foot + 5}) rotate(${side * 52}) scale(.85)`,
          sprig('#7FA653'),
        ),
      ),
      below(sheet, sheet.foot + 8, `Q0 ${sheet.foot - 6} ${sheet.half} ${sheet.foot + 8}`, main),
    ),
  confetti: (sheet, {main, deep, light, pale}) => {
    const {half, foot} = sheet;
    const fills = [light, '#FFC933', '#4FD1BC', '#FF8FB1'];
    return onLight(
      pale,
      deep,
      repeat(9, dot =>
        circle(
          (dot / 4 - 1) * (half - 10),
          foot - 2 - (dot % 2) * 9,
          3 + (dot % 3),
          fills[dot % 4]!,
        ),
      ),
      below(sheet, foot + 10, `q${half / 4} -9 ${half / 2} 0` + `t${half / 2} 0`.repeat(3), main),
    );
  },
  bold: (sheet, {main, deep, light}) => {
    const {half, foot} = sheet;
    const edge = (rise: number) => `Q0 ${foot + 14} ${half} ${foot - rise}`;
    return onColour(
      main,
      WHITE,
      circle(half, 0, foot * 0.75, WHITE, 0.1),
      below(sheet, foot - 4, edge(24), light),
      below(sheet, foot, edge(12), deep),
    );
  },
  cloud: (sheet, {main, deep}) => {
    const puffs = Math.round(sheet.half / 24);
    const span = (sheet.half * 2) / puffs;
    const puff = `a${span * 0.58} ${span * 0.58} 0 0 1 ${span} 0`;
    return onColour(
      main,
      deep,
      below(sheet, sheet.foot, `h${-span / 2}${puff.repeat(puffs + 1)}`, WHITE, 0.35),
      below(sheet, sheet.foot + 10, puff.repeat(puffs), WHITE),
    );
  },
} satisfies Record<string, (sheet: Sheet, inks: Inks) => LabelLook>;

export type LabelStyleName = keyof typeof LABEL_STYLES;
export const LABEL_STYLE_NAMES = Object.keys(LABEL_STYLES) as LabelStyleName[];

export const labelLook = (style: LabelStyleName, sheet: Sheet, inks: Inks): LabelLook =>
  LABEL_STYLES[style](sheet, inks);
