import type {IconName} from '../../assets/icons';

/** Each tab is named for its first screen. */
export const TAB_ICONS = {
  Logbook: 'logbook',
  Feed: 'feed',
  Sites: 'pin',
  Inbox: 'inbox',
  Profile: 'person',
} satisfies Record<string, IconName>;
export type Tab = keyof typeof TAB_ICONS;

export const TABS_ROUTE = 'Tabs';

export const isTab = (name: string): name is Tab => name in TAB_ICONS;
export const tabRoute = (tab: Tab) => `${tab}Tab`;
