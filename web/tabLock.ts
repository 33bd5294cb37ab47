const LOCK = 'dive-log-social';

interface Handlers {
  onGranted(): void;
  onWaiting(takeOver: () => void): void;
}

const untilClosed = () => new Promise<never>(() => {});

/**
 * Lets one tab at a time run the app, because each keeps the device store in
 * memory and two would overwrite each other's edits. A tab gives way by
 * reloading, which ends its work before the lock passes on.
 */
export function claimDevice({onGranted, onWaiting}: Handlers) {
  // Browsers offer locks only on HTTPS and localhost.
  if (!window.isSecureContext) {
    onGranted();
    return;
  }
  const otherTabs = new BroadcastChannel(LOCK);
  const waiting = setTimeout(
    () => onWaiting(() => otherTabs.postMessage('give way')),
    300,
  );
  void navigator.locks.request(LOCK, () => {
    clearTimeout(waiting);
    otherTabs.onmessage = () => window.location.reload();
    onGranted();
    return untilClosed();
  });
}
