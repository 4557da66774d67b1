import {useEffect} from 'react';
import {useAppSelector} from '../redux/store';
import {useQuoteQuery, useSyncQuery} from './cartQueries';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

/** Keeps the phone's cart, the account's and their prices in step. Mounted once, above the screens. */
export const useCartSync = (): void => {
  useQuoteQuery();
  const {refetch, isEnabled, fetchStatus, isError, errorUpdateCount} = useSyncQuery();
  const pending = useAppSelector(state => state.cart.pending);
  const isDue = isEnabled && fetchStatus === 'idle' && Object.keys(pending).length > 0;

  useEffect(() => {
    if (!isDue) return;
    const pause = Math.min(FIRST_PAUSE_MS * 2 ** (errorUpdateCount - 1), LONGEST_PAUSE_MS);
    const timer = setTimeout(() => refetch({cancelRefetch: false}), isError ? pause : 0);
    return () => clearTimeout(timer);
  }, [isDue, pending, isError, errorUpdateCount, refetch]);
};
