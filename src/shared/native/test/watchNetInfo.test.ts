import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import {watchNetInfo} from '../watchNetInfo';

beforeEach(() => jest.clearAllMocks());

test('only a known loss of connection counts as offline', () => {
  const handler = jest.fn();
  watchNetInfo(handler);
  const [onNetworkChange] = NetInfo.addEventListener.mock.lastCall;
  for (const isConnected of [null, false, true]) onNetworkChange({isConnected});
  expect(handler.mock.calls).toEqual([[true], [false], [true]]);
});

test('the network state is read again when the app returns to the foreground', () => {
  watchNetInfo(jest.fn());
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;
  onAppStateChange('background');
  onAppStateChange('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes both listeners', () => {
  const unsubscribe = watchNetInfo(jest.fn());
  unsubscribe();
  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
