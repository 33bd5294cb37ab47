import type {ScreenTable} from '../navigation/screenTable';
import {DivePreviewScreen} from './dives/DivePreviewScreen';
import {SharedDiveScreen} from './dives/SharedDiveScreen';
import {UnsentCommentsScreen} from './UnsentComments';

export type CommentsParams = {
  /** Any dive by its id, the diver's own included. */
  SharedDive: {id: string; commentId?: string};
  DivePreview: {id: string};
  UnsentComments: undefined;
};

export const commentsScreens: ScreenTable<CommentsParams> = {
  SharedDive: {path: 'dives/:id', screen: () => SharedDiveScreen},
  DivePreview: {path: 'dives/:id/preview', screen: () => DivePreviewScreen},
  UnsentComments: {path: 'comments/unsent', screen: () => UnsentCommentsScreen},
};
