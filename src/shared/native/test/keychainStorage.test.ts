import {NativeModules} from 'react-native';

const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = keychain;
const {keychainStorage} = require('../keychainStorage');

const service = 'mx.patli.app.session';

test('the token is stored for this phone only, with no biometric prompt', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({service, storage: 'keychain'});
  await keychainStorage.writeToken('secret');
  expect(keychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service,
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'session',
    'secret',
  );
});

test('a refused write is an error', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(keychainStorage.writeToken('secret')).rejects.toThrow('did not store');
});

test('a stored token is read, and a missing or unreadable one is null', async () => {
  keychain.getGenericPasswordForOptions
    .mockResolvedValueOnce({service, username: 'session', password: 'secret'})
    .mockResolvedValueOnce(false)
    .mockRejectedValueOnce({code: 'E_CRYPTO_FAILED'});
  expect(await keychainStorage.readToken()).toBe('secret');
  expect(await keychainStorage.readToken()).toBeNull();
  expect(await keychainStorage.readToken()).toBeNull();
});

test('clearing removes the same entry', async () => {
  await keychainStorage.clearToken();
  expect(keychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({service});
});
