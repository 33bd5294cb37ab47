import type {ScreenTable} from '../navigation/screenTable';
import {BlockedScreen} from './BlockedScreen';
import {DiverScreen} from './DiverScreen';
import {FindDiversScreen} from './FindDiversScreen';

export type PeopleParams = {
  FindDivers: undefined;
  /** A diver's id or handle. */
  Diver: {id: string};
  Blocked: undefined;
};

export const peopleScreens: ScreenTable<PeopleParams> = {
  FindDivers: {path: 'divers', screen: () => FindDiversScreen},
  Diver: {path: 'divers/:id', screen: () => DiverScreen},
  Blocked: {path: 'settings/blocked', screen: () => BlockedScreen},
};
