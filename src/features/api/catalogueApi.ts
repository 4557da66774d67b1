import {type Category, MINUTE_MS} from '@patli/domain';
import type {Facets, Page, Product, SearchPage} from '@patli/domain/api';
import {type InfiniteData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {withoutStock} from '../catalogue/withoutStock';
import {store} from '../redux/store';
import type {CatalogueFilter} from '../search/catalogueFilter';
import {filterProducts} from '../search/filterProducts';
import {useIsMember} from '../session/useUser';
import {api} from './http/client';
import {useIsOnline} from './http/connection';
import {queryClient} from './http/queryClient';
import {serverNow} from './http/serverClock';
import {type ProductList, useProductPages} from './productPages';

/** The newest copy of every product that this phone has shown. */
const seenProducts = (): Product[] => {
  const listed = queryClient
    .getQueriesData<Partial<InfiniteData<Page<Product>>>>({queryKey: ['products']})
    .flatMap(([, list]) => list?.pages?.flatMap(page => page.items) ?? []);
  const opened = queryClient
    .getQueriesData<Product>({queryKey: ['product']})
    .flatMap(([, product]) => product ?? []);
  const oldestFirst = [
    ...listed,
    ...opened,
    ...Object.values(store.getState().favourites.products),
  ].sort((a, b) => Date.parse(a.serverTime) - Date.parse(b.serverTime));
  return [...new Map(oldestFirst.map(product => [product.id, product])).values()].map(withoutStock);
};

/** A search or an aisle. One first asked for offline has the products already seen, and no page. */
export const useCatalogue = (filter: CatalogueFilter): ProductList<SearchPage> => {
  const list = useProductPages<SearchPage>('/products', filter);
  const isOnline = useIsOnline();
  const isMember = useIsMember();
  if (isOnline || list.products) return list;
  const products = filterProducts(seenProducts(), filter, {now: serverNow(), isMember});
  return products.length > 0 ? {...list, products} : list;
};

export const useFacets = (category: Category): UseQueryResult<Facets> =>
  useQuery({
    queryKey: ['facets', category],
    queryFn: ({signal}) => api.get<Facets>('/products/facets', {params: {category}, signal}),
    staleTime: 5 * MINUTE_MS,
    meta: {persist: true},
  });

export const fetchByBarcode = (key: string, postcode: string | null): Promise<Product> =>
  api.get(`/products/barcode/${key}`, {params: {postcode}});
