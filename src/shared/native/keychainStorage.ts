import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from './deviceServices';

const service = 'mx.patli.app.session';

export const keychainStorage: SecureStorage = {
  readToken: async () => {
    // Android can lose the key that sealed an entry. Signing in again writes a new one.
    const entry = await getGenericPassword({service}).catch(() => null);
    return entry ? entry.password : null;
  },
  writeToken: async token => {
    const stored = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain did not store the session');
  },
  clearToken: async () => {
    await resetGenericPassword({service});
  },
};
