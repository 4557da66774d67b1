import sharp from 'sharp';
import {ApiError} from '../http/index.ts';

const PICTURE_PIXELS = 900;
const THUMBNAIL_PIXELS = 360;
const MAX_MEGAPIXELS = 50;
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

// Each upload is read once, so libvips's cache would only hold memory.
sharp.cache(false);

export type Renditions = {picture: Buffer; thumbnail: Buffer};

const unusable = (): ApiError =>
  new ApiError({
    status: 422,
    code: 'bad_image',
    field: 'file',
    message: `Upload a JPEG, PNG, WebP, GIF or AVIF picture of up to ${MAX_MEGAPIXELS} megapixels`,
  });

/** Upright WebP in two sizes, with its transparency and without the camera's metadata. */
export const resizeImage = async (upload: Buffer): Promise<Renditions> => {
  try {
    const image = sharp(upload, {limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true});
    if (!FORMATS.includes((await image.metadata()).format)) throw unusable();
    const render = (pixels: number): Promise<Buffer> =>
      image
        .clone()
        .resize(pixels, pixels, {fit: 'inside', withoutEnlargement: true})
        .webp({quality: 86, alphaQuality: 90, effort: 2})
        .toBuffer();
    const [picture, thumbnail] = await Promise.all([
      render(PICTURE_PIXELS),
      render(THUMBNAIL_PIXELS),
    ]);
    return {picture, thumbnail};
  } catch {
    throw unusable();
  }
};
