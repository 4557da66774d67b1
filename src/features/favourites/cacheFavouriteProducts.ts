import {PAGE_SIZE} from '@patli/domain';
import {fetchFavouritesPage} from '../api/favouritesApi';
import {favouritesSeen, MAX_CACHED_FAVOURITES} from '../redux/favouritesSlice';
import {store} from '../redux/store';

/**
 * Fetches each page of favourites that has an uncached product, so that the Favourites tab works
 * offline even if it was never opened on this device.
 */
export const cacheFavouriteProducts = async (signal: AbortSignal): Promise<void> => {
  for (let page = 1; page * PAGE_SIZE <= MAX_CACHED_FAVOURITES; page++) {
    const {ids, products} = store.getState().favourites;
    const pageIds = ids.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
    if (pageIds.every(id => id in products)) continue;
    const {items} = await fetchFavouritesPage(page, signal);
    store.dispatch(favouritesSeen(items));
  }
};
