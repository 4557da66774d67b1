import {useEffect} from 'react';
import {selectHasPendingEdits} from '../redux/cartSlice';
import {useAppSelector} from '../redux/store';
import {useQuoteQuery, useSyncQuery} from './cartQueries';

/** Keeps the cart and its prices in step with the server. Mounted once, above the screens. */
export const useCartSync = (): void => {
  useQuoteQuery();
  const {refetch, isEnabled, fetchStatus, dataUpdatedAt} = useSyncQuery();
  const isDue = useAppSelector(selectHasPendingEdits) && isEnabled && fetchStatus === 'idle';

  useEffect(() => {
    if (!isDue) return;
    // An effect caused by a tap runs before the paint. The timer moves the request after it.
    const timer = setTimeout(() => void refetch({cancelRefetch: false}), 0);
    return () => clearTimeout(timer);
  }, [isDue, dataUpdatedAt, refetch]);
};
