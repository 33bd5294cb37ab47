import type {Workspace} from '../workspace';
import {diveActivityOf} from './activity';
import {threadCacheOf} from './cache';
import {followDiveChanges} from './diveChanges';
import {commentQueue} from './queue';

export function startComments(workspace: Workspace) {
  threadCacheOf(workspace);
  diveActivityOf(workspace);
  commentQueue(workspace);
  followDiveChanges(workspace);
}
