import {Platform} from 'react-native';
import {AndroidDayPicker} from './AndroidDayPicker';
import {createAppleSignIn} from './appleSignIn';
import {cameraScanner} from './cameraScanner';
import type {DeviceServices} from './deviceServices';
import {IosDayPicker} from './IosDayPicker';
import {keychainStorage} from './keychainStorage';
import {locatePhone} from './locatePhone';
import {NativePinMap} from './NativePinMap';
import {NativeWebPage} from './NativeWebPage';
import {createNotifeeNotifier} from './notifeeNotifier';
import {phoneLinks} from './phoneLinks';
import {watchNetInfo} from './watchNetInfo';

/** The entry point adds the rest, which need a vendor's account. */
export const createPhoneServices = (): Omit<DeviceServices, 'google' | 'push' | 'reportCrash'> => ({
  secureStorage: keychainStorage,
  scanner: cameraScanner,
  PinMap: NativePinMap,
  locate: locatePhone,
  WebPage: NativeWebPage,
  DayPicker: Platform.OS === 'ios' ? IosDayPicker : AndroidDayPicker,
  notifier: createNotifeeNotifier(),
  apple: createAppleSignIn(),
  links: phoneLinks,
  watchConnection: watchNetInfo,
});
