import type {ScreenTable} from '../navigation/screenTable';
import {ExportScreen} from './ExportScreen';
import {ImportScreen} from './ImportScreen';

export type TransferParams = {
  Import: undefined;
  /** One dive, a key from `exportSelection`, or else the whole logbook. */
  Export: {diveId?: string; selection?: string} | undefined;
};

export const transferScreens: ScreenTable<TransferParams> = {
  Import: {path: 'import', screen: () => ImportScreen},
  Export: {path: 'export', screen: () => ExportScreen},
};
