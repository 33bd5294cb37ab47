import type {ScreenTable} from '../navigation/screenTable';
import {AcceptShareScreen} from './AcceptShareScreen';
import {BuddiesScreen} from './BuddiesScreen';
import {ShareDiveScreen} from './ShareDiveScreen';
import {ShareReviewScreen} from './ShareReviewScreen';

export type BuddiesParams = {
  Buddies: undefined;
  ShareDive: {diveId: string};
  ShareReview: {id: string};
  AcceptShare: {id: string};
};

export const buddiesScreens: ScreenTable<BuddiesParams> = {
  Buddies: {path: 'buddies', screen: () => BuddiesScreen},
  ShareDive: {path: 'buddies/share/:diveId', screen: () => ShareDiveScreen},
  ShareReview: {path: 'shares/:id', screen: () => ShareReviewScreen},
  AcceptShare: {
    path: 'shares/:id/accept',
    screen: () => AcceptShareScreen,
    fullScreen: true,
  },
};
