import type {ScreenTable} from '../navigation/screenTable';

export type PagesParams = {};

export const pagesScreens: ScreenTable<PagesParams> = {};
