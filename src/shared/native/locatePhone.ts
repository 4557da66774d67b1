import {PermissionsAndroid, Platform} from 'react-native';
import Geolocation, {PositionError} from 'react-native-geolocation-service';
import type {LocationResult} from './deviceServices';

const IOS_ACCESS = {
  granted: 'granted',
  denied: 'denied',
  restricted: 'denied',
  disabled: 'unavailable',
} as const;

const requestAccess = async (): Promise<'granted' | 'denied' | 'unavailable'> => {
  if (Platform.OS === 'ios') return IOS_ACCESS[await Geolocation.requestAuthorization('whenInUse')];
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PermissionsAndroid.PERMISSIONS;
  // Since Android 12 the user may grant the approximate location alone, which is enough.
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes('granted') ? 'granted' : 'denied';
};

export const locatePhone = async (): Promise<LocationResult> => {
  const access = await requestAccess();
  if (access !== 'granted') return {status: access};
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'found', position: {lat: coords.latitude, lng: coords.longitude}}),
      ({code}) =>
        resolve({status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable'}),
      {accuracy: {android: 'balanced', ios: 'hundredMeters'}, timeout: 15_000, maximumAge: 60_000},
    ),
  );
};
