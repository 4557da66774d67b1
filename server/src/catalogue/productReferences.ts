import {barcodeKey, isNumberWord, splitWords} from '@patli/domain';
import type {AdminOffer, productLabelShape} from '@patli/domain/api';
import type {ObjectLiteral, WhereExpressionBuilder} from 'typeorm';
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

const MATCH_SQL =
  '(search @@ CAST(:lexemes AS tsquery) OR starts_with(upper(sku), upper(:skuPrefix)))';

const getMatchParameters = (q: string): ObjectLiteral => {
  const barcode = barcodeKey(q);
  const words = splitWords(q).map(word => (isNumberWord(word) ? word : `${word}:*`));
  return {lexemes: barcode ? MARK.barcode + barcode : words.join('&') || null, skuPrefix: q};
};

/** Keeps the products that have the words of `q`, or that SKU or barcode. */
export const whereProductMatches = (builder: WhereExpressionBuilder, q?: string): void => {
  if (q) builder.andWhere(MATCH_SQL, getMatchParameters(q));
};

/**
 * Keeps the rows whose `product_id` names such a product. The array makes PostgreSQL look them up
 * by index: it overestimates the matches of a prefix, and given a join it scans the whole table.
 */
export const whereProductIdMatches = (builder: WhereExpressionBuilder, q?: string): void => {
  if (!q) return;
  const condition = `product_id = ANY (ARRAY(SELECT id FROM products WHERE ${MATCH_SQL}))`;
  builder.andWhere(condition, getMatchParameters(q));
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
