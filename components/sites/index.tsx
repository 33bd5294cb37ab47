import type {ScreenTable} from '../navigation/screenTable';

export type SitesParams = {
  Sites: undefined;
  Site: {id: string};
  AddSite: {name?: string} | undefined;
};

export const sitesScreens: ScreenTable<SitesParams> = {
  Sites: {path: 'sites', screen: () => require('./SitesScreen').SitesScreen},
  Site: {path: 'sites/:id', screen: () => require('./SiteScreen').SiteScreen},
  AddSite: {
    path: 'add-site',
    screen: () => require('./AddSiteScreen').AddSiteScreen,
  },
};
