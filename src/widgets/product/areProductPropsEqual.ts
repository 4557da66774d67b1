import type {Product} from '@patli/domain/api';
import isEqual from 'react-fast-compare';
import {shallowEqual} from 'react-redux';

type ProductProps = {product: Product};

const omitServerTime = (props: ProductProps): object => ({
  ...props,
  product: {...props.product, serverTime: null},
});

/** A `memo` comparator. It ignores `product.serverTime`, which differs in every response. */
export const areProductPropsEqual = (previous: ProductProps, next: ProductProps): boolean =>
  shallowEqual(previous, next) || isEqual(omitServerTime(previous), omitServerTime(next));
