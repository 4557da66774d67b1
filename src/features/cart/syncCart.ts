import {MAX_CART_LINES} from '@patli/domain';
import type {Cart} from '@patli/domain/api';
import {sendSyncStep} from '../api/cartApi';
import {hasErrorCode} from '../api/http/apiError';
import {describeError, describeProblem} from '../localisation/describeError';
import {cartClaimed, selectHasPendingEdits, stepAnswered} from '../redux/cartSlice';
import {store} from '../redux/store';
import {selectUser} from '../session/sessionSlice';
import {showToast} from '../toasts/toasts';
import {nextStep, type SyncStep} from './syncRules';

/** Null when the server refuses the step, which sending it again would not change. */
const send = async (step: SyncStep): Promise<Cart | null> => {
  try {
    return await sendSyncStep(step);
  } catch (error) {
    if (step.kind === 'read' || !hasErrorCode(error, 'cart_full', 'not_found', 'invalid_input'))
      throw error;
    showToast({tone: 'error', text: describeError(error)});
    return null;
  }
};

const warnIfMergeOverflowed = (step: SyncStep, {lines}: Cart): void => {
  if (step.kind !== 'merge' || lines.length < MAX_CART_LINES) return;
  const kept = new Set(lines.map(line => line.productId));
  if (step.lines.some(line => !kept.has(line.productId))) {
    showToast({tone: 'error', text: describeProblem({code: 'cart_full'})});
  }
};

const run = async (userId: string): Promise<void> => {
  const isSignedIn = (): boolean => selectUser(store.getState())?.id === userId;
  if (isSignedIn()) store.dispatch(cartClaimed(userId));
  while (isSignedIn()) {
    const step = nextStep(store.getState().cart);
    const reply = await send(step);
    if (!isSignedIn()) return;
    store.dispatch(stepAnswered({step, reply}));
    if (!reply) continue;
    warnIfMergeOverflowed(step, reply);
    if (!selectHasPendingEdits(store.getState())) return;
  }
};

let lastRun: Promise<unknown> = Promise.resolve();

/**
 * Sends the pending edits until the phone holds what the account does. Runs wait for each other:
 * with one request at a time, no reply can be older than one already taken.
 */
export const syncCart = (userId: string): Promise<void> => {
  const thisRun = lastRun.then(() => run(userId));
  lastRun = Promise.allSettled([thisRun]);
  return thisRun;
};
