import type {ScreenTable} from '../navigation/screenTable';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {EditProfileScreen} from './EditProfileScreen';
import {SettingsScreen} from './SettingsScreen';

export type AccountParams = {
  Settings: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
};

export const accountScreens: ScreenTable<AccountParams> = {
  Settings: {path: 'settings', screen: () => SettingsScreen},
  EditProfile: {path: 'settings/profile', screen: () => EditProfileScreen},
  DeleteAccount: {path: 'settings/delete', screen: () => DeleteAccountScreen},
};
