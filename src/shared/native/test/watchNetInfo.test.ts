import NetInfo from '@react-native-community/netinfo';
import {watchNetInfo} from '../watchNetInfo';

test('only a known loss of connection counts as offline', () => {
  const [handler, unsubscribe] = [jest.fn(), jest.fn()];
  NetInfo.addEventListener.mockImplementation(listener => {
    for (const isConnected of [null, false, true]) listener({isConnected});
    return unsubscribe;
  });
  expect(watchNetInfo(handler)).toBe(unsubscribe);
  expect(handler.mock.calls).toEqual([[true], [false], [true]]);
});
