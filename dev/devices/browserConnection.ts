import type {DeviceServices} from '../../src/shared/native/deviceServices';

export const watchBrowserConnection: DeviceServices['watchConnection'] = handler => {
  const watch = new AbortController();
  const report = (): void => handler(navigator.onLine);
  window.addEventListener('online', report, {signal: watch.signal});
  window.addEventListener('offline', report, {signal: watch.signal});
  report();
  return () => watch.abort();
};
