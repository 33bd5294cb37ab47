import type {ScreenTable} from '../navigation/screenTable';

export type ChatParams = {};

export const chatScreens: ScreenTable<ChatParams> = {};
