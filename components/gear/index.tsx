import type {ScreenTable} from '../navigation/screenTable';

export type GearParams = {};

export const gearScreens: ScreenTable<GearParams> = {};
