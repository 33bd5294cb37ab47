import type {ScreenTable} from '../navigation/screenTable';

export type BuddiesParams = {};

export const buddiesScreens: ScreenTable<BuddiesParams> = {};
