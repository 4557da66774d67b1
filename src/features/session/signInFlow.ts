import type {User} from '@patli/domain/api';
import {CommonActions} from '@react-navigation/native';
import {navigationRef} from '../navigation/navigationRef';
import {SIGN_IN_ROUTES, type SignInReason} from '../navigation/params/account';
import {store} from '../redux/store';
import {selectUser} from './sessionSlice';

let waiting: (() => void) | undefined;

const hasProfile = (user: User | null): boolean => Boolean(user?.name && user.phone);

const isSignInRoute = ({name}: {name: string}): boolean =>
  SIGN_IN_ROUTES.some(route => route === name);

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
  const state = navigationRef.getRootState();
  if (!state) return;
  const isDone = hasProfile(selectUser(store.getState()));
  const routes = [
    ...state.routes.filter(route => !isSignInRoute(route)),
    ...(isDone ? [] : [{name: 'Profile', params: {completing: true}}]),
  ];
  const action = isDone ? waiting : undefined;
  if (isDone) waiting = undefined;
  navigationRef.dispatch(CommonActions.reset({...state, routes, index: routes.length - 1}));
  action?.();
};

export const dropAbandonedSignIn = (): void => {
  if (!navigationRef.getRootState()?.routes.some(isSignInRoute)) waiting = undefined;
};
