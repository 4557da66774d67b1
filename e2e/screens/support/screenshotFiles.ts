import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import sharp from 'sharp';
import {ROOT} from '../../support/devServer.ts';

export const OUTPUT_DIRECTORY = join(ROOT, 'screenshots');

const GAP = 12;

/** Joins `images` (PNG buffers) left to right into `<OUTPUT_DIRECTORY>/<name>.png`. */
export const writeContactSheet = async (name: string, images: Buffer[]) => {
  const layers = [];
  let width = GAP;
  let height = 0;
  for (const input of images) {
    const size = await sharp(input).metadata();
    layers.push({input, left: width, top: GAP});
    width += size.width + GAP;
    height = Math.max(height, size.height + 2 * GAP);
  }
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await sharp({create: {width, height, channels: 3, background: '#8A88A0'}})
    .composite(layers)
    .png({compressionLevel: 3})
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
};
