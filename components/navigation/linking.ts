import {
  findFocusedRoute,
  getPathFromState,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import {SCREENS, TABS, screenNamed, type RegisteredScreen} from './screens';
import {TABS_ROUTE, tabRoute} from './tabs';

type Options = LinkingOptions<{
  [TABS_ROUTE]: NavigatorScreenParams<ParamListBase>;
}>;

const pathsOf = (screens: RegisteredScreen[]) =>
  Object.fromEntries(screens.map(({name, path}) => [name, path]));

const tabStacks = TABS.map(({home}) => [
  tabRoute(home),
  {
    initialRouteName: home,
    screens: pathsOf(
      SCREENS.filter(each => each.home === home && !each.fullScreen),
    ),
  },
]);

/** A screen has one address, whichever tab shows it, and opens in its home tab. */
export const linking: Options = {
  prefixes: ['divelogsocial://'],
  config: {
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: {screens: Object.fromEntries(tabStacks)},
      ...pathsOf(SCREENS.filter(each => each.fullScreen)),
    },
  },
  getPathFromState(state) {
    const route = findFocusedRoute(state);
    // A tab that has not navigated yet stands for its first screen.
    const screen =
      screenNamed(route?.name ?? '') ??
      TABS.find(({home}) => tabRoute(home) === route?.name);
    if (!route || !screen) {
      return '/';
    }
    const params = screen.name === route.name ? route.params : undefined;
    return getPathFromState<ParamListBase>(
      {routes: [{name: screen.name, params}]},
      {screens: pathsOf([screen])},
    );
  },
};
