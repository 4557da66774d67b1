import type {User} from '@patli/domain/api';
import {isOpen, navigationRef, replaceScreens} from '../navigation/navigationRef';
import {SIGN_IN_ROUTES, type SignInReason} from '../navigation/params/account';
import {store} from '../redux/store';
import {selectUser} from './sessionSlice';

let waiting: (() => void) | undefined;

const hasProfile = (user: User | null): boolean => Boolean(user?.name && user.phone);

/** Runs `action` now, or after sign-in and the profile form. Backing out of those drops it. */
export const requireSignIn = (action?: () => void, reason?: SignInReason): void => {
  const user = selectUser(store.getState());
  if (hasProfile(user)) return action?.();
  waiting = action;
  if (user) navigationRef.navigate('Profile', {completing: true});
  else navigationRef.navigate('SignIn', {reason});
};

/** Leaves the sign-in screens: for the profile form if it is due, or for whatever asked. */
export const continueAfterSignIn = (): void => {
  if (!hasProfile(selectUser(store.getState()))) {
    return replaceScreens(SIGN_IN_ROUTES, [{name: 'Profile', params: {completing: true}}]);
  }
  const action = waiting;
  waiting = undefined;
  replaceScreens(SIGN_IN_ROUTES, []);
  action?.();
};

export const dropAbandonedSignIn = (): void => {
  if (!isOpen(SIGN_IN_ROUTES)) waiting = undefined;
};
