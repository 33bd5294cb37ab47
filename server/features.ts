import {accountsFeature} from './accounts';
import {buddiesFeature} from './buddies';
import type {Feature} from './context';
import {exportFeature} from './export';
import {limitsFeature} from './limits';
import {moderationFeature} from './moderation';
import {notificationsFeature} from './notifications';
import {peopleFeature} from './people';
import {reactionsFeature} from './reactions';
import {syncFeature} from './sync';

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
];
