import type {ScreenTable} from '../navigation/screenTable';

export type AccountParams = {};

export const accountScreens: ScreenTable<AccountParams> = {};
