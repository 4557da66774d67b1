import type {ZoneType} from '../delivery/modes.ts';
import {type Problem, problem} from '../errors.ts';

export type Stocked = {
  id: string;
  active: boolean;
  expressOnly: boolean;
  /** Null until the shopper's zone is known. */
  availableQty: number | null;
};

/** Why `qty` of this product cannot be ordered in this kind of zone, if it cannot. */
export const availabilityProblem = (
  {id: productId, active, expressOnly, availableQty}: Stocked,
  qty: number,
  zoneType: ZoneType | null,
): Problem | null => {
  if (!active) return problem('product_unavailable', {productId});
  if (expressOnly && zoneType === 'national') return problem('express_only', {productId});
  if (availableQty === null || availableQty >= qty) return null;
  return availableQty > 0
    ? problem('not_enough_stock', {productId, qty: availableQty})
    : problem('out_of_stock', {productId});
};
