import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {AccountParams} from '../account';
import type {BuddiesParams} from '../buddies';
import type {CertificationsParams} from '../certifications';
import type {ChatParams} from '../chat';
import type {CommentsParams} from '../comments';
import type {FeedParams} from '../feed';
import type {GearParams} from '../gear';
import type {LogbookParams} from '../logbook';
import type {MediaParams} from '../media';
import type {NotificationsParams} from '../notifications';
import type {PagesParams} from '../pages';
import type {PeopleParams} from '../people';
import type {ProfileParams} from '../profile';
import type {SitesParams} from '../sites';
import type {TransferParams} from '../transfer';

export type ScreenParams = AccountParams &
  BuddiesParams &
  CertificationsParams &
  ChatParams &
  CommentsParams &
  FeedParams &
  GearParams &
  LogbookParams &
  MediaParams &
  NotificationsParams &
  PagesParams &
  PeopleParams &
  ProfileParams &
  SitesParams &
  TransferParams;
export type ScreenName = keyof ScreenParams;

export interface ScreenProps<Name extends ScreenName> {
  route: {key: string; params: ScreenParams[Name]};
}

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<ScreenParams>>();
