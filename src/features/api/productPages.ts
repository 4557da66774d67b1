import type {Page, Product} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import {
  hashKey,
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {withoutStock} from '../catalogue/withoutStock';
import {usePostcode} from '../destination/useDestination';
import {api} from './http/client';
import {pagedList, queryClient} from './http/queryClient';

export type ProductList<Reply = Page<Product>> = {
  /** Differs between lists of different products. */
  id: string;
  products: Product[] | undefined;
  firstPage: Reply | undefined;
  query: UseInfiniteQueryResult<InfiniteData<Reply>>;
  /** Starts again from the first page. */
  refresh: () => Promise<unknown>;
};

type Options = {enabled?: boolean; persist?: boolean};

/** A postcode changes only the stock, so a list seen with another one can stand in. */
const seenElsewhere = <Reply extends Page<Product>>(
  path: string,
  id: string,
): InfiniteData<Reply, number> | undefined => {
  const seen = queryClient
    .getQueriesData<InfiniteData<Reply, number>>({queryKey: ['products', path, id]})
    .flatMap(([, data]) => data ?? [])
    .pop();
  return (
    seen && {
      ...seen,
      pages: seen.pages.map(page => ({...page, items: page.items.map(withoutStock)})),
    }
  );
};

/** Any of the API's product lists, with the stock of the shopper's zone. */
export const useProductPages = <Reply extends Page<Product> = Page<Product>>(
  path: string,
  params: object = {},
  {enabled = true, persist = true}: Options = {},
): ProductList<Reply> => {
  const navigation = useNavigation();
  const postcode = usePostcode();
  const id = hashKey([path, params]);
  const queryKey = useMemo(() => ['products', path, id, postcode], [path, id, postcode]);

  const query = useInfiniteQuery<Reply, Error, InfiniteData<Reply>, unknown[], number>({
    ...pagedList,
    queryKey,
    queryFn: ({pageParam: page, signal}) =>
      api.get<Reply>(path, {params: {...params, postcode, page}, signal}),
    placeholderData: () => (enabled ? seenElsewhere<Reply>(path, id) : undefined),
    enabled,
    meta: {persist},
  });

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        // A long list keeps its place: fetching it again would cost a request for each page.
        if (queryClient.getQueryData<InfiniteData<Reply>>(queryKey)?.pages[2]) return;
        void queryClient.refetchQueries({queryKey, stale: true}, {cancelRefetch: false});
      }),
    [navigation, queryKey],
  );

  const pages = query.data?.pages;
  const products = useMemo(() => {
    // A product that moved between two requests is on both pages.
    const entries = pages?.flatMap(page => page.items.map(item => [item.id, item] as const));
    return entries && [...new Map(entries).values()];
  }, [pages]);

  const refresh = (): Promise<unknown> => {
    queryClient.setQueryData<InfiniteData<Reply>>(
      queryKey,
      data => data && {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)},
    );
    return query.refetch({throwOnError: true});
  };

  return {id, products, firstPage: pages?.[0], query, refresh};
};
