import type {Product} from '@patli/domain/api';
import {memo} from 'react';
import {bindUnits, productDetail} from '../../features/catalogue/productWords';
import {AppText} from '../../shared/ui/AppText';

type ProductNameProps = {
  product: Product;
  /** `body` is for tight places, and shortens a very long name. */
  variant?: 'item' | 'body';
};

const LONGEST_WHOLE_NAME = 48;
const SHORTENED_LINES = 3;

/** A product's name over its presentation, for a list. Strength and form always show. */
export const ProductName = memo(({product, variant = 'item'}: ProductNameProps) => {
  const isWhole = variant === 'item' || product.name.length <= LONGEST_WHOLE_NAME;
  const detail = productDetail(product, isWhole);
  return (
    <>
      <AppText
        variant={variant}
        weight="semibold"
        numberOfLines={isWhole ? undefined : SHORTENED_LINES}>
        {bindUnits(product.name)}
      </AppText>
      {detail ? (
        <AppText variant="meta" color="secondary">
          {bindUnits(detail)}
        </AppText>
      ) : null}
    </>
  );
});
