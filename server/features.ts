import {accountsFeature} from './accounts';
import {backupFeature} from './backup';
import {buddiesFeature} from './buddies';
import {chatFeature} from './chat';
import {commentsFeature} from './comments';
import type {Feature} from './context';
import {divesFeature} from './dives';
import {exportFeature} from './export';
import {limitsFeature} from './limits';
import {mediaFeature} from './media';
import {moderationFeature} from './moderation';
import {notificationsFeature} from './notifications';
import {peopleFeature} from './people';
import {postsFeature} from './posts';
import {reactionsFeature} from './reactions';
import {syncFeature} from './sync';
import {pagesFeature} from './pages';
import {sitesFeature} from './sites';

export const FEATURES: Feature[] = [
  limitsFeature,
  accountsFeature,
  syncFeature,
  peopleFeature,
  buddiesFeature,
  notificationsFeature,
  reactionsFeature,
  moderationFeature,
  exportFeature,
  divesFeature,
  commentsFeature,
  chatFeature,
  pagesFeature,
  postsFeature,
  mediaFeature,
  sitesFeature,
  backupFeature,
];
