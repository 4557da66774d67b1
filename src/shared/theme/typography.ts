export const FONTS = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;
export type FontWeight = keyof typeof FONTS;

/** Type that is already large grows less with the phone's text size. */
export const TEXT_VARIANTS = {
  display: {size: 28, line: 34, weight: 'bold', maxScale: 1.3},
  title: {size: 24, line: 30, weight: 'bold', maxScale: 1.4},
  heading: {size: 18, line: 24, weight: 'semibold', maxScale: 1.7},
  label: {size: 16, line: 21, weight: 'semibold', maxScale: 1.8},
  item: {size: 15, line: 20, weight: 'semibold', maxScale: 1.9},
  body: {size: 14, line: 20, weight: 'regular', maxScale: 2},
  meta: {size: 13, line: 18, weight: 'regular', maxScale: 2},
  caption: {size: 12, line: 16, weight: 'medium', maxScale: 2},
} as const satisfies Record<
  string,
  {size: number; line: number; weight: FontWeight; maxScale: number}
>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
