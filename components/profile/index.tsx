import type {ScreenTable} from '../navigation/screenTable';
import {ProfileScreen} from './ProfileScreen';

export type ProfileParams = {Profile: undefined};

export const profileScreens: ScreenTable<ProfileParams> = {
  Profile: {path: 'profile', screen: () => ProfileScreen},
};
