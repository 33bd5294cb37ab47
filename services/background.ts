import {startComments} from './comments';
import type {Workspace} from './workspace';

/** What must run for a signed-in diver whichever screen is open. */
const BACKGROUND_FEATURES: ((workspace: Workspace) => unknown)[] = [
  startComments,
];

export const startBackgroundFeatures = (workspace: Workspace) =>
  BACKGROUND_FEATURES.forEach(start => start(workspace));
