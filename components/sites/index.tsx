import type {ScreenTable} from '../navigation/screenTable';

export type SitesParams = {};

export const sitesScreens: ScreenTable<SitesParams> = {};
