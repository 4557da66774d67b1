import type {LocationResult} from '../../src/shared/native/deviceServices';

export const locateBrowser = (): Promise<LocationResult> =>
  new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'found', position: {lat: coords.latitude, lng: coords.longitude}}),
      error => resolve({status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'}),
      {timeout: 15_000},
    ),
  );
