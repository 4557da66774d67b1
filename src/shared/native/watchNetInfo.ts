import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {DeviceServices} from './deviceServices';

// The library would otherwise call a Google address every minute to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

/** An unknown state counts as connected, so that requests are still tried. */
export const watchNetInfo: DeviceServices['watchConnection'] = handler => {
  const unsubscribe = NetInfo.addEventListener(({isConnected}) => handler(isConnected !== false));
  // iOS sends no network events to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    unsubscribe();
    appStateSubscription.remove();
  };
};
