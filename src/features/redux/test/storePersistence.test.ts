import AsyncStorage from '@react-native-async-storage/async-storage';
import {api} from '../../api/http/client';
import {postOnce} from '../../checkout/postOnce';
import {signedOut} from '../../session/sessionSlice';
import {postcodeTyped} from '../destinationSlice';
import {languageChosen} from '../preferencesSlice';
import {store} from '../store';
import {flushStore, restoreStore} from '../storePersistence';

beforeEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
  await restoreStore();
  store.dispatch(postcodeTyped('06700'));
  store.dispatch(languageChosen('es'));
  await flushStore();
});

test.each(['{"version":1,"sta', 'null', '{"version":0,"state":{"language":"en"}}'])(
  'the entry %s costs no other slice',
  async entry => {
    await AsyncStorage.setItem('patli.preferences', entry);
    await restoreStore();
    expect(store.getState()).toMatchObject({
      preferences: {language: null},
      destination: {postcode: '06700'},
    });
  },
);

test("signing out leaves only the phone's preferences", async () => {
  store.dispatch(signedOut());
  await flushStore();
  await restoreStore();
  expect(store.getState()).toMatchObject({
    preferences: {language: 'es'},
    destination: {postcode: null},
  });
});

test('a request is sent only once its idempotency key is on the phone', async () => {
  const post = jest
    .spyOn(api, 'post')
    .mockImplementation(() => AsyncStorage.getItem('patli.checkout'));
  jest.spyOn(AsyncStorage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await expect(postOnce('order', '/orders', {})).rejects.toThrow('Disk full');
  expect(post).not.toHaveBeenCalled();

  const savedWhenSent = await postOnce('order', '/orders', {});
  expect(savedWhenSent).toContain(post.mock.calls[0][2].headers['Idempotency-Key']);
});
