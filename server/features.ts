import {accountsFeature} from './accounts';
import type {Feature} from './context';
import {exportFeature} from './export';
import {limitsFeature} from './limits';
import {syncFeature} from './sync';

export const FEATURES: Feature[] = [
  limitsFeature,
  accountsFeature,
  syncFeature,
  exportFeature,
];
