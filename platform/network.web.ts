import type {NetworkMonitor} from '../models/platform';

export const network: NetworkMonitor = {
  watch(listener) {
    const stop = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, {signal: stop.signal});
    window.addEventListener('offline', report, {signal: stop.signal});
    report();
    return () => stop.abort();
  },
};
