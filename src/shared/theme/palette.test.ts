import {DARK, LIGHT, TONES} from './palette';

const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0.05);

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

const inks = ['text', ...Object.values(TONES).map(tone => tone.ink)];
const pairs = [
  ...inks.flatMap(ink => ['canvas', 'surface', 'field'].map(ground => [ink, ground])),
  ...Object.values(TONES).map(tone => [tone.ink, tone.tint]),
  ...['selected', 'offerFill', 'clubFill', 'errorFill'].map(fill => ['onFill', fill]),
  ['onToast', 'text'],
];

test.each([
  ['light', LIGHT],
  ['dark', DARK],
])('text in the %s palette keeps a contrast of 4.5', (_, {colors}) => {
  expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
});
