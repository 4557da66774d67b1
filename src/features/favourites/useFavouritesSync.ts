import {useQuery} from '@tanstack/react-query';
import {FAVOURITE_IDS_KEY} from '../api/favouritesApi';
import {useIsSignedIn} from '../session/useUser';
import {cacheFavouriteProducts} from './cacheFavouriteProducts';
import {loadHearts} from './hearts';

/** Synchronises the stored favourites with the account's. Mounted once, above the screens. */
export const useFavouritesSync = (): void => {
  useQuery({
    queryKey: FAVOURITE_IDS_KEY,
    queryFn: async ({signal}) => {
      const productIds = await loadHearts(signal);
      await cacheFavouriteProducts(signal);
      return productIds;
    },
    enabled: useIsSignedIn(),
  });
};
