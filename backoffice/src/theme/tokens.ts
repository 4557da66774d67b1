import {type Hue, HUES, type Tone, TONES} from '../../../src/shared/theme/palette';

export {radius} from '../../../src/shared/theme/metrics';
export {DARK, type Hue, LIGHT, type Palette, type Tone} from '../../../src/shared/theme/palette';

export const gradient = (angle: number, stops: readonly string[]): string =>
  `linear-gradient(${angle}deg, ${stops.join(', ')})`;

export const wash = (hue: Hue): string => gradient(135, [`${HUES[hue]}14`, `${HUES[hue]}47`]);

export const toneSx = (tone: Tone): {color: string; bgcolor: string} => ({
  color: `patli.colors.${TONES[tone].ink}`,
  bgcolor: `patli.colors.${TONES[tone].tint}`,
});
