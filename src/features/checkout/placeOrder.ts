import {awaitsPayment} from '@patli/domain';
import type {Order, OrderBody, OrderRefusalDetails, Page} from '@patli/domain/api';
import {
  useIsMutating,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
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
import {showToast, type Toast} from '../toasts/toasts';
import {postOnce} from './postOnce';

const PURPOSE = 'order';
const mutationKey = ['placeOrder'];

const describePlacement = ({status, folio}: Order): Toast => {
  if (awaitsPayment(status)) return {text: i18n.t('orders:unpaid', {folio})};
  if (status === 'cancelled') {
    return {tone: 'error', text: i18n.t('checkout:review.recoveredCancelled', {folio})};
  }
  return {tone: 'success', text: i18n.t('checkout:review.recovered', {folio})};
};

const replaceCheckoutWithOrder = ({id: orderId, status}: Order): void => {
  const screens = status === 'pending' ? ['Order', 'CardPayment'] : ['Order'];
  replaceScreens(
    ['Checkout'],
    screens.map(name => ({name, params: {orderId}})),
  );
};

const showPlacedOrder = (order: Order): void => {
  if (isOpen(['Checkout'])) return replaceCheckoutWithOrder(order);
  showToast({
    ...describePlacement(order),
    action: {
      label: i18n.t('orders:view'),
      onPress: () => navigationRef.navigate('Order', {orderId: order.id}),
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

const handlePlacementError = (error: unknown, postcode: string): void => {
  // An earlier lookup says nothing about this attempt.
  void queryClient.resetQueries({queryKey: orderKeys.byIdempotencyKey});
  if (hasErrorCode(error, 'no_session') || isUnanswered(error)) return;
  const quote = quoteOf(error);
  if (quote) acceptQuote(quote, postcode);
  if (hasErrorCode(error, 'slot_unavailable')) store.dispatch(holdChanged(null));
  // The key already placed an order with another body, which `usePlacementRecovery` now opens.
  if (hasErrorCode(error, 'idempotency_mismatch')) {
    showToast({tone: 'error', text: i18n.t('checkout:review.placedEarlier')});
  }
  void queryClient.invalidateQueries();
};

export const usePlaceOrder = (postcode: string): UseMutationResult<Order, Error, OrderBody> =>
  useMutation({
    mutationKey,
    mutationFn: (body: OrderBody) => postOnce<Order>(PURPOSE, '/orders', body),
    onSuccess: finishPlacement,
    onError: error => handlePlacementError(error, postcode),
  });

/** Taps can arrive faster than a button is drawn disabled. */
export const isPlacingOrder = (): boolean => queryClient.isMutating({mutationKey}) > 0;

export const useIsPlacingOrder = (): boolean =>
  useIsMutating({mutationKey}) > 0 || isPlacingOrder();

/** Looks up the order of an unanswered request. Disabled when there is no such request. */
const usePlacementLookup = (): UseQueryResult<Page<Order>> => {
  const key = useAppSelector(state => state.checkout.keys[PURPOSE]);
  const isPlacing = useIsPlacingOrder();
  return useQuery({
    queryKey: [...orderKeys.byIdempotencyKey, key],
    queryFn: () => api.get<Page<Order>>('/orders', {params: {idempotencyKey: key}}),
    enabled: useIsSignedIn() && key !== undefined && !isPlacing,
    staleTime: 0,
  });
};

/** Whether an order request was sent and the app does not know its outcome yet. */
export const useIsPlacementUnconfirmed = (): boolean => {
  const lookup = usePlacementLookup();
  return useIsPlacingOrder() || (lookup.isEnabled && lookup.data === undefined);
};

/**
 * Completes a placement whose response was lost, even before a restart. It never resends the
 * request, which could place an order that the shopper abandoned hours ago.
 */
export const usePlacementRecovery = (): void => {
  const lookup = usePlacementLookup();
  const order = lookup.isEnabled ? lookup.data?.items[0] : undefined;
  useEffect(() => {
    if (!order) return;
    store.dispatch(keySpent(PURPOSE));
    finishPlacement(order);
  }, [order]);
};
