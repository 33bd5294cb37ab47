import type {ScreenTable} from '../navigation/screenTable';
import {AddSiteScreen} from './AddSiteScreen';
import {SiteScreen} from './SiteScreen';
import {SitesScreen} from './SitesScreen';

export type SitesParams = {
  Sites: undefined;
  Site: {id: string};
  AddSite: {name?: string} | undefined;
};

export const sitesScreens: ScreenTable<SitesParams> = {
  Sites: {path: 'sites', screen: () => SitesScreen},
  Site: {path: 'sites/:id', screen: () => SiteScreen},
  AddSite: {path: 'add-site', screen: () => AddSiteScreen},
};
