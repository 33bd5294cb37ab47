import type {Clock} from '../models/time';
import {createApi} from '../services/api';
import {createCredentials} from '../services/session/credentials';
import {Records} from '../services/store';
import {Attachments} from '../services/store/attachments';
import {Sync} from '../services/sync';
import type {TestDiver} from './divers';
import {memoryStorage} from './memoryStorage';

/** The real store and sync, going online only when a test says so. */
export function syncingDevice(
  diver: TestDiver,
  {
    address = diver.api.address,
    now = Date.now as Clock,
    storage = memoryStorage(),
  } = {},
) {
  const credentials = createCredentials(address, diver.savedSession, () => {
    throw new Error('The session ended');
  });
  const api = createApi({address, credentials});
  const records = new Records(storage, now);
  return {
    storage,
    records,
    dives: records.of('dive'),
    attachments: new Attachments(records, api),
    async sync() {
      const sync = new Sync(records, api, now);
      await sync.run().finally(() => sync.stop());
    },
  };
}
