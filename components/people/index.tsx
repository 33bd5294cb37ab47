import type {ScreenTable} from '../navigation/screenTable';

export type PeopleParams = {};

export const peopleScreens: ScreenTable<PeopleParams> = {};
