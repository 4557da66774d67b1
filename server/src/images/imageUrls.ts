const UPLOADED = /^\/images\/([0-9a-f]+)\.webp$/;

export const pictureUrl = (hash: string): string => `/images/${hash}.webp`;

/** A picture hosted elsewhere is its own thumbnail. */
export const thumbnailOf = (url: string): string =>
  url.replace(UPLOADED, '/images/thumbnails/$1.webp');

export const productThumbnail = ([first]: readonly string[]): string | null =>
  first ? thumbnailOf(first) : null;
