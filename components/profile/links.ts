import type {ParseKeys} from 'i18next';
import type {IconName} from '../../assets/icons';
import type {ScreenName, ScreenParams} from '../navigation';

type PlainScreen = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

/** The rows of the Profile tab, in order. */
export const PROFILE_LINKS = [
  {screen: 'Statistics', icon: 'statistics', title: 'logbook.statistics.title'},
  {screen: 'Gear', icon: 'mask', title: 'gear.title'},
  {screen: 'Certifications', icon: 'card', title: 'certifications.title'},
  {screen: 'Buddies', icon: 'people', title: 'buddies.title'},
  {screen: 'Import', icon: 'download', title: 'transfer.import.title'},
  {screen: 'Export', icon: 'share', title: 'transfer.export.title'},
  {screen: 'FindDivers', icon: 'search', title: 'people.search.title'},
  {screen: 'Pages', icon: 'shop', title: 'pages.title'},
  {screen: 'Settings', icon: 'settings', title: 'account.settings.title'},
] as const satisfies {screen: PlainScreen; icon: IconName; title: ParseKeys}[];
