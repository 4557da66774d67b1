import {recordError} from '@react-native-firebase/crashlytics';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import {AppRegistry} from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.useFakeTimers();

const settle = () => act(() => jest.advanceTimersByTimeAsync(5000));

const origins = new Set();
axios.defaults.adapter = async request => {
  origins.add(new URL(axios.getUri(request)).origin);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
};
const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../../index');
const [, provideRoot] = register.mock.calls.find(([name]) => name === 'Patli');
const Root = provideRoot();

test('with no server, a release opens every tab and asks only its own host, over HTTPS', async () => {
  render(<Root apiHost="api.patli.test" googleWebClientId="" />);
  await settle();

  const tabs = screen.getAllByRole('tab');
  expect(tabs).toHaveLength(5);
  for (const tab of tabs) {
    fireEvent.press(tab);
    await settle();
    expect(tab).toBeSelected();
  }
  expect(recordError).not.toHaveBeenCalled();
  expect([...origins]).toEqual(['https://api.patli.test']);
});
