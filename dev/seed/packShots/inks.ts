import {colord} from 'colord';

export const WHITE = '#FFFFFF';
export const NIGHT = '#1D1A49';
export const CREAM = '#FCF5E4';
export const SILVER = '#D5D8E6';
export const AMBER_GLASS = '#9A4E14';

export type Inks = {main: string; deep: string; light: string; soft: string; pale: string};

/** A brand colour's family, from its darkest shade to its faintest tint. */
export const inksOf = (colour: string): Inks => {
  const {h, s, l} = colord(colour).toHsl();
  const tone = (lightness: number) => colord({h, s: Math.min(s, 82), l: lightness}).toHex();
  // Darkened orange and yellow turn muddy unless they also lean towards red.
  const deep = colord({h: h < 50 ? h * 0.7 : h, s, l: l * (h < 50 ? 0.8 : 0.7)}).toHex();
  return {main: colour, deep, light: tone(66), soft: tone(83), pale: tone(94)};
};
