import type {Order, OrderBody, OrderRefusalDetails, Page} from '@patli/domain/api';
import {useIsMutating, useMutation, type UseMutationResult, useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {ApiError, hasErrorCode, isUnanswered} from '../api/http/apiError';
import {api} from '../api/http/client';
import {queryClient} from '../api/http/queryClient';
import {orderKeys, rememberOrder} from '../api/ordersApi';
import {acceptQuote, removeOrdered} from '../cart/cartActions';
import {i18n} from '../localisation/i18n';
import {isOpen, navigationRef, replaceScreens} from '../navigation/navigationRef';
import {holdChanged, keySpent, orderPlaced} from '../redux/checkoutSlice';
import {store, useAppSelector} from '../redux/store';
import {useIsSignedIn} from '../session/useUser';
import {showToast} from '../toasts/toasts';
import {postOnce} from './postOnce';

const PURPOSE = 'order';
const mutationKey = ['placeOrder'];

const showPlacedOrder = ({id: orderId, folio, status}: Order): void => {
  if (isOpen(['Checkout'])) {
    const screens = status === 'pending' ? ['Order', 'CardPayment'] : ['Order'];
    replaceScreens(
      ['Checkout'],
      screens.map(name => ({name, params: {orderId}})),
    );
    return;
  }
  showToast({
    tone: 'success',
    text: i18n.t('checkout:review.recovered', {folio}),
    action: {
      label: i18n.t('orders:view'),
      onPress: () => navigationRef.navigate('Order', {orderId}),
    },
  });
};

const finishPlacement = (order: Order): void => {
  rememberOrder(order);
  showPlacedOrder(order);
  store.dispatch(orderPlaced());
  removeOrdered(order);
  // Stock, rewards and slots have all moved.
  void queryClient.invalidateQueries();
};

export const quoteOf = (error: unknown): OrderRefusalDetails['quote'] | undefined =>
  error instanceof ApiError ? (error.details as OrderRefusalDetails | undefined)?.quote : undefined;

const learnFromRefusal = (error: unknown, postcode: string): void => {
  if (hasErrorCode(error, 'no_session') || isUnanswered(error)) return;
  const quote = quoteOf(error);
  if (quote) acceptQuote(quote, postcode);
  if (hasErrorCode(error, 'slot_unavailable')) store.dispatch(holdChanged(null));
  void queryClient.invalidateQueries();
};

export const usePlaceOrder = (postcode: string): UseMutationResult<Order, Error, OrderBody> =>
  useMutation({
    mutationKey,
    mutationFn: (body: OrderBody) => postOnce<Order>(PURPOSE, '/orders', body),
    onSuccess: finishPlacement,
    onError: error => learnFromRefusal(error, postcode),
  });

/** Taps can arrive faster than a button is drawn disabled. */
export const isPlacingOrder = (): boolean => queryClient.isMutating({mutationKey}) > 0;

export const useIsPlacingOrder = (): boolean =>
  useIsMutating({mutationKey}) > 0 || isPlacingOrder();

/**
 * Finds an order whose reply was lost, even before a restart. It only asks: sending the request
 * again could place an order that the shopper gave up on hours ago.
 */
export const usePlacementRecovery = (): void => {
  const key = useAppSelector(state => state.checkout.keys[PURPOSE]);
  const isPlacing = useIsPlacingOrder();
  const isInDoubt = useIsSignedIn() && key !== undefined && !isPlacing;
  const {data} = useQuery({
    queryKey: orderKeys.placedWith(key),
    queryFn: () => api.get<Page<Order>>('/orders', {params: {idempotencyKey: key}}),
    enabled: isInDoubt,
    staleTime: 0,
  });
  const order = isInDoubt ? data?.items[0] : undefined;
  useEffect(() => {
    if (!order) return;
    store.dispatch(keySpent(PURPOSE));
    finishPlacement(order);
  }, [order]);
};
