import {
  CommonActions,
  findFocusedRoute,
  getStateFromPath,
} from '@react-navigation/native';
import {linking} from './linking';
import {navigationRef} from './navigationRef';

/** Opens an address of the app on top of the screen that is showing. */
export function openPath(path: string) {
  const state = getStateFromPath(path, linking.config);
  const route = state && findFocusedRoute(state);
  if (route && navigationRef.isReady()) {
    navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
  }
}
