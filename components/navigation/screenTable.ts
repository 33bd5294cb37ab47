import type {ComponentType} from 'react';

export interface ScreenEntry<Params> {
  /**
   * The address, such as `dives/:id`; other parameters go in its query, so
   * keep them to strings.
   */
  path: string;
  /** Called at first use, so that a phone starts without running every screen. */
  screen(): ComponentType<{route: {key: string; params: Params}}>;
  /** Slides up over the tab bar: viewers and editors. */
  fullScreen?: boolean;
  /** For a tab's first screen: the count on the tab. */
  useBadge?(): number;
}

/** A feature's screens by route name. Every tab's stack can show all of them. */
export type ScreenTable<Params> = {
  [Name in keyof Params]: ScreenEntry<Params[Name]>;
};
