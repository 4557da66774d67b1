import type {SecureStorage} from '../../src/shared/native/deviceServices';

const KEY = 'patli.token';

export const browserStorage: SecureStorage = {
  readToken: async () => localStorage.getItem(KEY),
  writeToken: async token => localStorage.setItem(KEY, token),
  clearToken: async () => localStorage.removeItem(KEY),
};
