import type {Product} from '@patli/domain/api';
import {memo} from 'react';
import {bindUnits, formatProductDetail} from '../../features/catalogue/productWords';
import {AppText} from '../../shared/ui/AppText';

type ProductNameProps = {
  product: Product;
  /** `body` is for tight places, and shortens a very long name. */
  variant?: 'item' | 'body';
};

const MAX_FULL_NAME_LENGTH = 48;
const TRUNCATED_LINE_COUNT = 3;

/** A product's name over its presentation, for a list. Strength and form always show. */
export const ProductName = memo(({product, variant = 'item'}: ProductNameProps) => {
  const isNameTruncated = variant === 'body' && product.name.length > MAX_FULL_NAME_LENGTH;
  const detail = formatProductDetail(product, {isNameTruncated});
  return (
    <>
      <AppText
        variant={variant}
        weight="semibold"
        numberOfLines={isNameTruncated ? TRUNCATED_LINE_COUNT : undefined}>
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
