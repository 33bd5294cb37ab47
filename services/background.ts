import {followBuddies} from './buddies/list';
import {messageQueue} from './chat/queue';
import {startComments} from './comments';
import {recordMediaOf} from './media/recordMedia';
import {followInbox} from './inbox';
import {logbookOf} from './logbook';
import {followPeople} from './people';
import {publisherOf} from './posts/publisher';
import {reactionsOf} from './reactions';
import type {Workspace} from './workspace';
import {keepCatalogue} from './sites';

/** What must run for a signed-in diver whichever screen is open. */
const BACKGROUND_FEATURES: ((workspace: Workspace) => unknown)[] = [
  logbookOf,
  followPeople,
  followBuddies,
  followInbox,
  reactionsOf,
  messageQueue,
  startComments,
  recordMediaOf,
  publisherOf,
  keepCatalogue,
];

export const startBackgroundFeatures = (workspace: Workspace) =>
  BACKGROUND_FEATURES.forEach(start => start(workspace));
