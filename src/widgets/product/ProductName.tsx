import type {Product} from '@patli/domain/api';
import {memo} from 'react';
import {describeProduct} from '../../features/catalogue/productWords';
import {AppText} from '../../shared/ui/AppText';

type ProductNameProps = {product: Product; variant?: 'item' | 'body'};

/** A product's name over its presentation, for a list. Strength and form always show. */
export const ProductName = memo(({product, variant = 'item'}: ProductNameProps) => {
  const {nameLines, detail} = describeProduct(product);
  return (
    <>
      <AppText variant={variant} weight="semibold" numberOfLines={nameLines}>
        {product.name}
      </AppText>
      {detail ? (
        <AppText variant="meta" color="secondary">
          {detail}
        </AppText>
      ) : null}
    </>
  );
});
