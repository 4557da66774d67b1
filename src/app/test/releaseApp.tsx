import AsyncStorage from '@react-native-async-storage/async-storage';
import {recordError} from '@react-native-firebase/crashlytics';
import '@shopify/flash-list/jestSetup';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry, Dimensions} from 'react-native';
import {configureReanimatedLogger, ReanimatedLogLevel} from 'react-native-reanimated';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import {noteServerReached} from '../../features/api/http/connection';
import {queryClient} from '../../features/api/http/queryClient';
import {NOW} from '../../features/cart/test/fixtures';
import {navigationRef, openTab} from '../../features/navigation/navigationRef';
import {TABS} from '../../features/navigation/routes';
import {respondWithFixture, USER} from './fakeApi';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-geolocation-service', () => ({requestAuthorization: async () => 'denied'}));
jest.mock('react-native-keychain', () => ({getGenericPassword: async () => ({password: 'token'})}));
jest.mock('react-native-maps', () => ({__esModule: true, default: 'MapView', Marker: 'Marker'}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: () => ({}),
  VisionCamera: {
    cameraPermissionStatus: 'authorized',
    createDeviceFactory: async () => ({getDefaultCamera: () => ({})}),
  },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: () => ({}),
}));
jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('../../features/orders/orderSocket', () => ({watchOrders: () => () => {}}));
jest.useFakeTimers();
// Reanimated warns about each dependency array that the sheet library passes to its hooks.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

export const TOP_INSET = 59;
initialWindowMetrics.insets.top = TOP_INSET;

/** The axios adapter behind every request. */
export const httpAdapter = jest.fn();
axios.defaults.adapter = httpAdapter;

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Patli');
const Root = getRootComponent();

const consoleError = jest.spyOn(console, 'error');

beforeEach(async () => {
  jest.clearAllMocks();
  jest.setSystemTime(NOW);
  httpAdapter.mockImplementation(respondWithFixture);
  noteServerReached();
  queryClient.clear();
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(recordError).not.toHaveBeenCalled();
  expect(consoleError).not.toHaveBeenCalled();
});

/** Runs timers until no request is in flight and no response has started another. */
export const waitForIdle = async () => {
  let requestCount;
  do {
    requestCount = httpAdapter.mock.calls.length;
    await act(() => jest.advanceTimersByTimeAsync(100));
  } while (queryClient.isFetching() > 0 || httpAdapter.mock.calls.length > requestCount);
};

/** Renders `index.js` on a 390-point phone, signed in. */
export const launchApp = async ({fontScale = 1, language = 'en'} = {}) => {
  Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale}});
  await AsyncStorage.setMany({
    'patli.session': JSON.stringify({version: 1, state: {account: USER}}),
    'patli.preferences': JSON.stringify({version: 1, state: {language}}),
  });
  render(<Root apiHost="api.patli.test" googleWebClientId="" />);
  await waitForIdle();
};

export const openScreen = async (name, params) => {
  act(() => (TABS.includes(name) ? openTab(name, params) : navigationRef.navigate(name, params)));
  await waitForIdle();
};

export const pressButton = async name => {
  fireEvent.press(screen.getByRole('button', {name}));
  await waitForIdle();
};
