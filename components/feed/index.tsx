import type {ScreenTable} from '../navigation/screenTable';

export type FeedParams = {};

export const feedScreens: ScreenTable<FeedParams> = {};
