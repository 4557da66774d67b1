import {barcodeKey, isNumberWord, splitWords} from '@patli/domain';
import type {AdminOffer, productLabelShape} from '@patli/domain/api';
import type {WhereExpressionBuilder} from 'typeorm';
import {ApiError} from '../http/index.ts';
import type {Queryable} from '../database/database.service.ts';
import {productThumbnail} from '../images/imageUrls.ts';
import {MARK} from '../search/lexemes.ts';
import {ProductEntity} from './product.entity.ts';

export type Labelled = Pick<ProductEntity, 'name' | 'sku' | 'presentation' | 'imageUrls'>;

export const productLabel = (
  product: Labelled,
): Pick<AdminOffer, keyof typeof productLabelShape> => ({
  productName: product.name,
  productSku: product.sku,
  productPresentation: product.presentation,
  thumbnailUrl: productThumbnail(product.imageUrls),
});

/** Keeps the rows whose `product` has the words of `q`, or that SKU or barcode. */
export const whereProductMatches = (builder: WhereExpressionBuilder, q?: string): void => {
  if (!q) return;
  const barcode = barcodeKey(q);
  const words = splitWords(q).map(word => (isNumberWord(word) ? word : `${word}:*`));
  const lexemes = barcode ? MARK.barcode + barcode : words.join('&') || null;
  builder.andWhere(
    '(product.search @@ CAST(:lexemes AS tsquery) OR starts_with(upper(product.sku), upper(:q)))',
    {lexemes, q},
  );
};

/** The product that a request's `productId` names. */
export const namedProduct = async ({manager}: Queryable, id: string): Promise<ProductEntity> => {
  const product = await manager.findOneBy(ProductEntity, {id});
  if (product) return product;
  throw new ApiError({
    status: 422,
    code: 'unknown_product',
    field: 'productId',
    message: 'There is no such product',
  });
};
