import {useQuery} from '@tanstack/react-query';
import {FAVOURITE_IDS_KEY} from '../api/favouritesApi';
import {useIsSignedIn} from '../session/useUser';
import {loadHearts} from './hearts';

/** Keeps the phone's hearts in step with the account's. Mounted once, above the screens. */
export const useFavouritesSync = (): void => {
  useQuery({
    queryKey: FAVOURITE_IDS_KEY,
    queryFn: ({signal}) => loadHearts(signal),
    enabled: useIsSignedIn(),
  });
};
