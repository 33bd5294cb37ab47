import type {ScreenTable} from '../navigation/screenTable';

export type TransferParams = {};

export const transferScreens: ScreenTable<TransferParams> = {};
