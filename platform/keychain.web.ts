import type {SecretStore} from '../models/platform';

const KEY = 'session';

export const keychain: SecretStore = {
  read: async () => localStorage.getItem(KEY),
  write: async secret => localStorage.setItem(KEY, secret),
  clear: async () => localStorage.removeItem(KEY),
};
