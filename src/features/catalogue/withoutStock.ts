import type {Product} from '@patli/domain/api';

/** A copy that stays true when the shopper's postcode changes. */
export const withoutStock = (product: Product): Product => ({...product, availableQty: null});
