import {openFiles} from '../platform/keptFiles';
import {keychain} from '../platform/keychain';
import {network} from '../platform/network';
import {DEFAULT_SERVER_ADDRESS} from '../platform/serverAddress';
import {openStorage} from '../platform/storage';
import {startBackgroundFeatures} from './background';
import {Session} from './session';

/** The one place where the services meet the real device. */
export const session = new Session({
  openStorage,
  openFiles,
  network,
  secret: keychain,
  defaultAddress: DEFAULT_SERVER_ADDRESS,
  now: Date.now,
  onWorkspace: startBackgroundFeatures,
});
