import {nanoid} from '@reduxjs/toolkit';
import {hasErrorCode, isUnanswered} from '../api/http/apiError';
import {api} from '../api/http/client';
import {keyMade, keySpent} from '../redux/checkoutSlice';
import {store} from '../redux/store';
import {flushStore} from '../redux/storePersistence';

/** After any of these, a request with this key may have taken effect. */
const leavesDoubt = (error: unknown): boolean =>
  isUnanswered(error) || hasErrorCode(error, 'no_session', 'too_fast', 'idempotency_mismatch');

/** Posts under a key that is on the phone before it is sent, and stays until a definite answer. */
export const postOnce = async <Reply>(
  purpose: string,
  path: string,
  body: object,
): Promise<Reply> => {
  const key = store.getState().checkout.keys[purpose] ?? `${Date.now()}-${nanoid()}`;
  store.dispatch(keyMade({purpose, key}));
  await flushStore();
  try {
    const reply = await api.post<Reply>(path, body, {headers: {'Idempotency-Key': key}});
    store.dispatch(keySpent(purpose));
    return reply;
  } catch (error) {
    if (!leavesDoubt(error)) store.dispatch(keySpent(purpose));
    throw error;
  }
};
