import type {Facet} from '../../models/logbook/facets';
import type {ScreenTable} from '../navigation/screenTable';
import {BrowseScreen} from './browse/BrowseScreen';
import {GroupScreen} from './browse/GroupScreen';
import {DiveScreen} from './detail/DiveScreen';
import {DiveEditorScreen} from './editor/DiveEditorScreen';
import {LogbookScreen} from './list/LogbookScreen';
import {StatisticsScreen} from './statistics/StatisticsScreen';
import type {DiveFilter} from './useDives';

export type LogbookParams = {
  Logbook: undefined;
  Browse: undefined;
  DiveGroup: {facet: Facet; value: string};
  Statistics: undefined;
  /** The filter names the list that swiping moves through. */
  Dive: {id: string; commentId?: string} & DiveFilter;
  DiveEditor:
    | {id?: string; likeId?: string; siteId?: string; siteName?: string}
    | undefined;
};

export const logbookScreens: ScreenTable<LogbookParams> = {
  Logbook: {path: 'logbook', screen: () => LogbookScreen},
  Browse: {path: 'logbook/browse', screen: () => BrowseScreen},
  DiveGroup: {path: 'logbook/by/:facet', screen: () => GroupScreen},
  Statistics: {path: 'logbook/statistics', screen: () => StatisticsScreen},
  Dive: {path: 'logbook/dives/:id', screen: () => DiveScreen},
  DiveEditor: {
    path: 'logbook/editor',
    screen: () => DiveEditorScreen,
    fullScreen: true,
  },
};
