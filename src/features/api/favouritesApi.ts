import type {FavouriteIds, Page, Product} from '@patli/domain/api';
import {useEffect, useMemo} from 'react';
import {favouritesSeen} from '../redux/favouritesSlice';
import {useAppDispatch, useAppSelector} from '../redux/store';
import {useIsSignedIn} from '../session/useUser';
import {api} from './http/client';
import {queryClient} from './http/queryClient';
import {type ProductList, useProductPages} from './productPages';

/** Covers the ids and the pages of products. */
export const FAVOURITES_KEY = ['products', '/favourites'];
export const FAVOURITE_IDS_KEY = [...FAVOURITES_KEY, 'ids'];

export const fetchFavouriteIds = (signal: AbortSignal): Promise<FavouriteIds> =>
  api.get('/favourites/ids', {signal});

export const fetchFavouritesPage = (page: number, signal: AbortSignal): Promise<Page<Product>> =>
  api.get('/favourites', {params: {page}, signal});

export const saveFavourite = (productId: string, isFavourite: boolean): Promise<void> =>
  isFavourite ? api.put(`/favourites/${productId}`) : api.delete(`/favourites/${productId}`);

/** The hearted products. It follows a heart at once, and shows the phone's copies offline. */
export const useFavouriteProducts = (): ProductList => {
  const dispatch = useAppDispatch();
  const list = useProductPages('/favourites', {}, {enabled: useIsSignedIn(), persist: false});
  const {ids, products: copies} = useAppSelector(state => state.favourites);
  const loaded = list.products;

  useEffect(() => {
    if (!loaded) return;
    dispatch(favouritesSeen(loaded));
    void queryClient.refetchQueries({queryKey: FAVOURITE_IDS_KEY}, {cancelRefetch: false});
  }, [dispatch, loaded]);

  const products = useMemo(() => {
    const fresh = new Map(loaded?.map(product => [product.id, product]));
    const shown = ids.flatMap(id => fresh.get(id) ?? copies[id] ?? []);
    return loaded || shown.length > 0 ? shown : undefined;
  }, [ids, copies, loaded]);

  return {...list, products};
};
