import type {ReactNode} from 'react';
import {useQuoteQuery} from '../../features/cart/cartQueries';
import {QueryState} from '../status/QueryState';
import {CartLinesSkeleton} from './CartLinesSkeleton';

/** Stands in for lines from another phone until the quote brings their products. */
export const AwaitedLines = (): ReactNode => {
  const {error, isFetching, refetch} = useQuoteQuery();
  return (
    <QueryState
      inline
      query={{data: undefined, error, isFetching, refetch}}
      skeleton={<CartLinesSkeleton />}>
      {() => null}
    </QueryState>
  );
};
