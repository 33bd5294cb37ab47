import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {SecretStore} from '../models/platform';

const service = 'dive-log-social.session';

export const keychain: SecretStore = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? entry.password : null;
  },
  async write(secret) {
    const stored = await setGenericPassword('session', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) {
      throw new Error('The keychain did not store the session.');
    }
  },
  async clear() {
    await resetGenericPassword({service});
  },
};
