import {focusManager} from '@tanstack/react-query';
import {type ReactNode, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {configureApi} from '../features/api/http/client';
import {watchServer} from '../features/api/http/connection';
import {restoreQueries} from '../features/api/http/savedQueries';
import {i18n} from '../features/localisation/i18n';
import {restoreLanguage} from '../features/localisation/language';
import {store} from '../features/redux/store';
import {keepSavingStore, restoreStore} from '../features/redux/storePersistence';
import {expireSession, restoreSession} from '../features/session/sessionLifecycle';
import {selectAccountId} from '../features/session/sessionSlice';
import {showToast} from '../features/toasts/toasts';
import {useDevice} from '../shared/native/DeviceContext';
import type {DeviceServices} from '../shared/native/deviceServices';

const restorePhone = async (device: DeviceServices): Promise<void> => {
  await restoreStore();
  await Promise.all([
    restoreSession(device),
    restoreQueries(selectAccountId(store.getState())),
    restoreLanguage(),
  ]);
};

const warnOfFullStorage = (): void => showToast({tone: 'error', text: i18n.t('errors:storage')});

/** Shows its children once the phone's own data is back. It never waits for the network. */
export const StartUp = ({apiUrl, children}: {apiUrl: string; children: ReactNode}): ReactNode => {
  const device = useDevice();
  const [outcome, setOutcome] = useState<{error?: unknown}>();

  useEffect(() => {
    configureApi({apiUrl, onSessionRefused: () => expireSession(device)});
    restorePhone(device).then(
      () => setOutcome({}),
      error => setOutcome({error}),
    );
    return watchServer(device, apiUrl);
  }, [device, apiUrl]);

  useEffect(() => outcome && keepSavingStore(warnOfFullStorage), [outcome]);

  useEffect(() => {
    const watch = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => watch.remove();
  }, []);

  if (outcome?.error) throw outcome.error;
  return outcome && children;
};
