import type {ScreenTable} from '../navigation/screenTable';

export type PagesParams = {
  Pages: undefined;
  Page: {id: string};
  PageEditor: {id?: string} | undefined;
  PageSettings: {id: string};
};

export const pagesScreens: ScreenTable<PagesParams> = {
  Pages: {path: 'pages', screen: () => require('./PagesScreen').PagesScreen},
  Page: {path: 'pages/:id', screen: () => require('./PageScreen').PageScreen},
  PageEditor: {
    path: 'page-editor',
    screen: () => require('./PageEditorScreen').PageEditorScreen,
  },
  PageSettings: {
    path: 'pages/:id/settings',
    screen: () => require('./PageSettingsScreen').PageSettingsScreen,
  },
};
