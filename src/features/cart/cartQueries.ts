import type {QuoteBody} from '@patli/domain/api';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useDeferredValue} from 'react';
import {fetchQuote} from '../api/cartApi';
import {queryClient} from '../api/http/queryClient';
import {usePostcode} from '../destination/useDestination';
import {quoteReceived, selectHasPendingEdits} from '../redux/cartSlice';
import {store, useAppSelector} from '../redux/store';
import {selectUser} from '../session/sessionSlice';
import {useIsMember} from '../session/useUser';
import {syncCart} from './syncCart';

// These queries put their replies in the store, and serve to schedule and to report failure.

const useUserId = (): string | undefined => useAppSelector(state => selectUser(state)?.id);

export const useSyncQuery = (): UseQueryResult<null> => {
  const userId = useUserId();
  return useQuery({
    queryKey: ['cart', 'sync', userId],
    queryFn: () => syncCart(userId!).then(() => null),
    enabled: userId !== undefined,
    retry: () => selectHasPendingEdits(store.getState()),
    staleTime: 0,
    gcTime: 0,
  });
};

export const useQuoteBody = (): QuoteBody & {postcode: string | null} => ({
  lines: useAppSelector(state => state.cart.lines).map(({productId, qty}) => ({productId, qty})),
  postcode: usePostcode(),
  couponCode: useAppSelector(state => state.cart.coupon?.code),
  useRewards: useAppSelector(state => state.cart.useRewards),
});

/** A change to the cart or the user changes `queryKey`, which aborts the pending request. */
export const useQuoteQuery = (): UseQueryResult<null> => {
  const request = {userId: useUserId(), isMember: useIsMember(), body: useQuoteBody()};
  // Deferred, so that a tap paints before its request is built.
  const deferredRequest = useDeferredValue(request);
  // An empty cart applies at once, so that a sign-out never quotes the previous account's lines.
  const {userId, isMember, body} = request.body.lines.length > 0 ? deferredRequest : request;
  return useQuery({
    queryKey: ['cart', 'quote', userId, isMember, body],
    queryFn: async ({signal}) => {
      const quote = await fetchQuote(body, signal);
      store.dispatch(quoteReceived({quote, postcode: body.postcode}));
      // The shopper joined or left on another phone.
      if (quote.isMember !== isMember) void queryClient.invalidateQueries({queryKey: ['me']});
      return null;
    },
    enabled: body.lines.length > 0,
    staleTime: 0,
    gcTime: 0,
  });
};

const refresh = (...queryKey: string[]): Promise<void> =>
  queryClient.invalidateQueries({queryKey}, {cancelRefetch: false});

export const refreshCart = async (): Promise<void> => {
  // Not awaited: it goes on trying for as long as an edit is pending.
  void refresh('cart', 'sync');
  await Promise.all([refresh('cart', 'quote'), refresh('membership')]);
};
