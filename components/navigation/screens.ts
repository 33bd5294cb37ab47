import {accountScreens} from '../account';
import {buddiesScreens} from '../buddies';
import {certificationsScreens} from '../certifications';
import {chatScreens} from '../chat';
import {commentsScreens} from '../comments';
import {feedScreens} from '../feed';
import {gearScreens} from '../gear';
import {logbookScreens} from '../logbook';
import {mediaScreens} from '../media';
import {notificationsScreens} from '../notifications';
import {pagesScreens} from '../pages';
import {peopleScreens} from '../people';
import {profileScreens} from '../profile';
import {sitesScreens} from '../sites';
import {transferScreens} from '../transfer';
import type {ScreenEntry} from './screenTable';
import {TAB_ICONS, type Tab} from './tabs';

/** The tab in which each feature's screens open from a link or a reload. */
const TABLES_BY_TAB: Record<Tab, object[]> = {
  Logbook: [logbookScreens, transferScreens],
  Feed: [feedScreens, mediaScreens, commentsScreens, peopleScreens],
  Sites: [sitesScreens],
  Inbox: [chatScreens, notificationsScreens],
  Profile: [
    profileScreens,
    accountScreens,
    buddiesScreens,
    certificationsScreens,
    gearScreens,
    pagesScreens,
  ],
};

export interface RegisteredScreen extends ScreenEntry<unknown> {
  name: string;
  home: Tab;
}

export const SCREENS = (Object.keys(TAB_ICONS) as Tab[]).flatMap(home =>
  TABLES_BY_TAB[home]
    .flatMap(table => Object.entries(table))
    .map(([name, entry]): RegisteredScreen => ({...entry, name, home})),
);

export const screenNamed = (name: string) =>
  SCREENS.find(screen => screen.name === name);

export const TABS = SCREENS.filter(({name, home}) => name === home);
