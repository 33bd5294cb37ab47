import {
  CommonActions,
  StackActions,
  createNavigationContainerRef,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import type {ScreenName, ScreenParams} from './routes';
import {TABS_ROUTE, isTab, tabRoute} from './tabs';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Opens a screen from outside any screen, such as from a notification. */
export function openScreen<Name extends ScreenName>(
  name: Name,
  ...[params]: undefined extends ScreenParams[Name]
    ? [ScreenParams[Name]?]
    : [ScreenParams[Name]]
) {
  if (navigationRef.isReady()) {
    navigationRef.dispatch(CommonActions.navigate(name, params as object));
  }
}

/**
 * A stack hands an action it cannot serve only to its parents. This takes such
 * an action back down: to another tab's first screen, or out of a full-screen
 * view into the tab below it.
 */
export function rerouteAction({type, payload}: NavigationAction) {
  const {name, params} = (payload ?? {}) as {name?: string; params?: object};
  const tabs = navigationRef.getRootState()?.routes[0]?.state;
  if (!name || !['NAVIGATE', 'PUSH', 'REPLACE', 'POP_TO'].includes(type)) {
    return;
  }
  const current = tabs?.routes[tabs.index ?? 0]?.name ?? tabRoute('Logbook');
  navigationRef.dispatch(
    StackActions.popTo(TABS_ROUTE, {
      screen: isTab(name) ? tabRoute(name) : current,
      params: {screen: name, params, pop: isTab(name), initial: false},
    }),
  );
}
