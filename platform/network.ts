import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../models/platform';

// NetInfo would probe a third party. Our own requests tell what is reachable.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network: NetworkMonitor = {
  watch: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
