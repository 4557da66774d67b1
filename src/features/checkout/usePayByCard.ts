import type {Order} from '@patli/domain/api';
import type {UseMutationResult} from '@tanstack/react-query';
import {hasErrorCode} from '../api/http/apiError';
import {useOrderChange} from '../api/ordersApi';
import {keySpent} from '../redux/checkoutSlice';
import {store} from '../redux/store';
import {postOnce} from './postOnce';

const pay = async (orderId: string, cardToken: string): Promise<Order> => {
  const purpose = `pay:${orderId}`;
  const send = (): Promise<Order> => postOnce(purpose, `/orders/${orderId}/pay`, {cardToken});
  try {
    return await send();
  } catch (error) {
    if (!hasErrorCode(error, 'idempotency_mismatch')) throw error;
    // An earlier card did reach the server, which charges this one only if that one was refused.
    store.dispatch(keySpent(purpose));
    return send();
  }
};

export const usePayByCard = (orderId: string): UseMutationResult<Order, Error, string> =>
  useOrderChange(cardToken => pay(orderId, cardToken));
