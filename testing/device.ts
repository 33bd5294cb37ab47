import {startBackgroundFeatures} from '../services/background';
import {Emitter} from '../services/emitter';
import {Session} from '../services/session';
import type {TestDiver} from './divers';
import {memoryFiles} from './memoryFiles';
import {memoryDisk} from './memoryStorage';

/** The app's real services on a device whose native edge is in memory. */
export function createDevice(
  address: string,
  {now = Date.now, disk = memoryDisk()} = {},
) {
  const keychain = disk('keychain');
  const connection = new Emitter<[connected: boolean]>();
  const session = new Session({
    now,
    openStorage: disk,
    openFiles: name => memoryFiles(disk(name)),
    defaultAddress: address,
    onWorkspace: startBackgroundFeatures,
    secret: {
      read: () => keychain.getItem('secret'),
      write: secret => keychain.setItem('secret', secret),
      clear: () => keychain.clear(),
    },
    network: {
      watch(listener) {
        listener(true);
        return connection.on(listener);
      },
    },
  });
  const workspace = () => {
    const state = session.state.getState();
    return state.status === 'signedIn' ? state.workspace : undefined;
  };
  return {
    session,
    disk,
    connection,
    get workspace() {
      return workspace()!;
    },
    close: async () => workspace()?.close(),
  };
}

/**
 * A device on which the diver is signed in; close it after the test. Pass an
 * earlier device's `disk` for a restart, and `address` to go through a proxy.
 */
export async function openDevice(
  diver: TestDiver,
  {
    address = diver.api.address,
    ...options
  }: Parameters<typeof createDevice>[1] & {address?: string} = {},
) {
  const device = createDevice(address, options);
  await device
    .disk('keychain')
    .setItem('secret', JSON.stringify({...diver.savedSession, address}));
  await device.session.restore();
  await device.workspace.records.ready();
  return device;
}
