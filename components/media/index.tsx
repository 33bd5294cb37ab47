import type {ScreenTable} from '../navigation/screenTable';

export type MediaParams = {};

export const mediaScreens: ScreenTable<MediaParams> = {};
