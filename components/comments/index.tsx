import type {ScreenTable} from '../navigation/screenTable';

export type CommentsParams = {};

export const commentsScreens: ScreenTable<CommentsParams> = {};
