import type {EmblemName} from './emblems.ts';
import type {LabelStyleName} from './labelStyles.ts';

export type Livery = {colour: string; style: LabelStyleName; emblem: EmblemName};

/** Everything that a product's packaging shows. */
export type Pack = Livery & {
  /** Such as "Caja con 20 tabletas": it decides the pack's shape and states its contents. */
  presentation: string;
  maker?: string;
  title: string;
  detail?: string;
  /** A few characters in a roundel, in place of the emblem. */
  badge?: string;
  description: string;
  barcode: string;
};

export type PillKind = 'tablet' | 'capsule';

export const contentsOf = ({presentation}: Pack): string =>
  presentation.replace(/^\S+ (con|de) /, '');

export const pillKindOf = ({presentation}: Pack): PillKind | null => {
  if (presentation.endsWith('cápsulas')) return 'capsule';
  return /(tabletas|pastillas)$/.test(presentation) ? 'tablet' : null;
};

/** The printable part of a pack. Its origin is the middle of its top edge. */
export type Face = {
  width: number;
  height: number;
  /** Kept clear of text at each side. */
  margin: number;
  /** Kept clear of text at the top, for a shoulder or a seal. */
  headroom?: number;
  /** Kept clear of text at the bottom, for a rounded base. */
  footroom?: number;
};
