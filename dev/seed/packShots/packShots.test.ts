import sharp from 'sharp';
import {expect, test} from 'vitest';
import {readCatalogue} from '../catalogue/readCatalogue.ts';
import {drawPackShots} from './drawPackShots.ts';
import {letter} from './lettering.ts';

/** The empty share of the picture at each side of what is drawn solidly. */
const marginsOf = async (picture, threshold) => {
  const {width: side} = await sharp(picture).metadata();
  const alpha = await sharp(picture).extractChannel('alpha').png().toBuffer();
  const {info} = await sharp(alpha)
    .trim({background: 'black', threshold, lineArt: true})
    .toBuffer({resolveWithObject: true});
  const [left, top] = [-info.trimOffsetLeft / side, -info.trimOffsetTop / side];
  return {left, top, right: 1 - left - info.width / side, bottom: 1 - top - info.height / side};
};

const oneOfEachPresentation = new Map(
  readCatalogue()
    .filter(({pack}) => pack)
    .map(({pack}) => [pack.presentation.replace(/[\d.]+ /, ''), pack]),
);

test.each([...oneOfEachPresentation])('"%s" is centred, with clear margins', async (_, pack) => {
  const [front] = await drawPackShots(pack, false);
  const {left, right, top, bottom} = await marginsOf(front, 90);
  expect(Math.min(left, right, top, bottom)).toBeGreaterThan(0.07);
  expect(Math.abs(top - bottom)).toBeLessThan(0.08);
  expect(Math.abs(left - right)).toBeLessThan(0.15);
});

test.each(['Té', 'Dextrometorfano', 'Paracetamol, fenilefrina y clorfenamina <325/5/2 mg> & más'])(
  '"%s" stays inside its space',
  async text => {
    const lettering = letter(text, {y: 0, width: 100, height: 60, size: 40, fill: 'black'});
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-100 -100 200 200">${lettering}</svg>`;
    const {left, right, top, bottom} = await marginsOf(Buffer.from(svg), 10);
    expect(Math.min(left, right)).toBeGreaterThanOrEqual(0.245);
    expect(Math.min(top, bottom)).toBeGreaterThanOrEqual(0.345);
  },
);
