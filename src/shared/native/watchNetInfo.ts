import NetInfo from '@react-native-community/netinfo';
import type {DeviceServices} from './deviceServices';

// The library would otherwise call a Google address every minute to test the connection.
NetInfo.configure({reachabilityShouldRun: () => false});

/** An unknown state counts as connected, so that requests are still tried. */
export const watchNetInfo: DeviceServices['watchConnection'] = handler =>
  NetInfo.addEventListener(({isConnected}) => handler(isConnected !== false));
