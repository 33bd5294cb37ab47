import {randomUUID} from 'node:crypto';
import {saveProfile, signUp} from '../models/api/accounts';
import {createApi} from '../services/api';
import {createCredentials} from '../services/session/credentials';

export const PASSWORD = 'twelve metres down';

export type TestDiver = Awaited<ReturnType<typeof createDiver>>;

/** Signs up through the API. `name` becomes the display name. */
export async function createDiver(address: string, name = 'Reef Diver') {
  const stem = name.toLowerCase().replace(/\W+/g, '_').slice(0, 20);
  const handle = `${stem}_${randomUUID().slice(0, 6)}`;
  const email = `${handle}@divers.example`;
  const tokens = await createApi({address}).call(signUp, {
    email,
    password: PASSWORD,
  });
  const credentials = createCredentials(address, tokens, () => {});
  const api = createApi({address, credentials});
  const account = await api.call(saveProfile, {handle, displayName: name});
  return {
    id: account.id,
    handle,
    email,
    displayName: name,
    api,
    credentials,
    /** What the app keeps in the keychain. */
    savedSession: {...tokens, account, address, logbookName: account.id},
  };
}
