import type {Session} from '@patli/domain/api';
import {MutationObserver} from '@tanstack/react-query';
import type {DeviceServices} from '../../shared/native/deviceServices';
import {isUnanswered} from '../api/http/apiError';
import {api, getSessionToken, setSessionToken} from '../api/http/client';
import {queryClient} from '../api/http/queryClient';
import {forgetQueries} from '../api/http/savedQueries';
import {navigationRef, restartAt} from '../navigation/navigationRef';
import {SIGN_IN_ROUTES} from '../navigation/params/account';
import {store} from '../redux/store';
import {flushStore} from '../redux/storePersistence';
import {selectAccountId, selectUser, sessionExpired, signedIn, signedOut} from './sessionSlice';

type Device = Pick<DeviceServices, 'secureStorage' | 'notifier'>;

/** Ends a session and its push token on the server, now or when the connection is back. */
const revoke = (token: string): void => {
  const logout = new MutationObserver(queryClient, {
    mutationFn: () => api.post('/auth/logout', {}, {headers: {Authorization: `Bearer ${token}`}}),
    networkMode: 'online',
    retry: (_, error) => isUnanswered(error),
  });
  // A refusal means that the session had already ended.
  logout.mutate().catch(() => {});
};

/** Each step runs even if another fails: as little as possible may stay behind. */
const forgetAccount = async ({secureStorage, notifier}: Device): Promise<void> => {
  const token = getSessionToken();
  setSessionToken(null);
  store.dispatch(signedOut());
  if (token) revoke(token);
  await Promise.allSettled([
    forgetQueries(),
    flushStore(),
    secureStorage.clearToken(),
    notifier.clearAll(),
  ]);
};

export const restoreSession = async ({secureStorage}: Device): Promise<void> => {
  const token = await secureStorage.readToken();
  const user = selectUser(store.getState());
  // The iOS keychain outlives an uninstall, so a token alone is not a session.
  setSessionToken(user && token);
  if (user && !token) store.dispatch(sessionExpired());
};

export const startSession = async (device: Device, {token, user}: Session): Promise<void> => {
  const previousId = selectAccountId(store.getState());
  if (previousId !== null && previousId !== user.id) {
    await forgetAccount(device);
    restartAt('Home', SIGN_IN_ROUTES);
  }
  await device.secureStorage.writeToken(token);
  setSessionToken(token);
  store.dispatch(signedIn({user, wasGuest: previousId !== user.id}));
};

export const expireSession = ({secureStorage}: Device): void => {
  setSessionToken(null);
  store.dispatch(sessionExpired());
  // The server no longer takes this token, so one that stays behind is harmless.
  secureStorage.clearToken().catch(() => {});
  if (navigationRef.isReady()) navigationRef.navigate('SignIn', {reason: 'expired'});
};

export const signOut = async (device: Device): Promise<void> => {
  await forgetAccount(device);
  restartAt('Account');
};
