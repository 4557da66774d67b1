import type {Product} from '@patli/domain/api';
import {FAVOURITES_KEY, fetchFavouriteIds, saveFavourite} from '../api/favouritesApi';
import {queryClient} from '../api/http/queryClient';
import {describeError} from '../localisation/describeError';
import {i18n} from '../localisation/i18n';
import {favouriteIdsReceived, heartSet, selectIsFavourite} from '../redux/favouritesSlice';
import {store} from '../redux/store';
import {selectAccountId} from '../session/sessionSlice';
import {requireSignIn} from '../session/signInFlow';
import {showToast} from '../toasts/toasts';

const saving = new Set<string>();

const isHearted = ({id}: Product): boolean => selectIsFavourite(store.getState(), id);

/** Sends a heart until the server has the last tap, or puts it back to what the server has. */
const save = async (product: Product, wasFavourite: boolean): Promise<void> => {
  const accountId = selectAccountId(store.getState());
  const isSameAccount = (): boolean => selectAccountId(store.getState()) === accountId;
  let onServer = wasFavourite;
  saving.add(product.id);
  try {
    while (isSameAccount() && isHearted(product) !== onServer) {
      await saveFavourite(product.id, !onServer);
      onServer = !onServer;
    }
  } catch (error) {
    if (!isSameAccount()) return;
    store.dispatch(heartSet({product, isFavourite: onServer}));
    showToast({
      tone: 'error',
      text: i18n.t('catalogue:heartFailed', {reason: describeError(error)}),
    });
  } finally {
    saving.delete(product.id);
    await queryClient.cancelQueries({queryKey: FAVOURITES_KEY});
    void queryClient.invalidateQueries({queryKey: FAVOURITES_KEY});
  }
};

/** Answers at once. A guest signs in first. */
export const setFavourite = (product: Product, isFavourite: boolean): void =>
  requireSignIn(() => {
    const wasFavourite = isHearted(product);
    store.dispatch(heartSet({product, isFavourite}));
    if (!saving.has(product.id)) void save(product, wasFavourite);
  }, 'favourites');

export const loadHearts = async (signal: AbortSignal): Promise<string[]> => {
  const {productIds} = await fetchFavouriteIds(signal);
  // A heart on its way is newer than this reply, and asks again when it lands.
  if (saving.size === 0) store.dispatch(favouriteIdsReceived(productIds));
  return productIds;
};
