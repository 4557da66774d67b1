export const CATEGORIES = [
  'medicine',
  'natural',
  'skincare',
  'dermocosmetic',
  'vitamin',
  'baby',
  'personal_care',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** Product tags that the dermocosmetics landing offers as ways in. */
export const SKIN_TYPE_TAGS = {
  oily: 'piel grasa',
  dry: 'piel seca',
  combination: 'piel mixta',
  sensitive: 'piel sensible',
} as const;

export const CONCERN_TAGS = {
  sun: 'protección solar',
  acne: 'acné',
  spots: 'manchas',
  ageing: 'antiedad',
  hydration: 'hidratación',
  redness: 'rojeces',
  cleansing: 'limpieza',
  hair: 'cabello',
} as const;

export const PAGE_SIZE = 20;
export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 120;
