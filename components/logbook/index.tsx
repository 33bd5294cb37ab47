import type {ScreenTable} from '../navigation/screenTable';

export type LogbookParams = {};

export const logbookScreens: ScreenTable<LogbookParams> = {};
