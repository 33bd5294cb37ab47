import type {ScreenTable} from '../navigation/screenTable';

export type CertificationsParams = {};

export const certificationsScreens: ScreenTable<CertificationsParams> = {};
