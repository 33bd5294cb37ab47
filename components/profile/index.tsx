import type {ScreenTable} from '../navigation/screenTable';

export type ProfileParams = {};

export const profileScreens: ScreenTable<ProfileParams> = {};
