import {onlineManager} from '@tanstack/react-query';
import axios from 'axios';
import {useSyncExternalStore} from 'react';
import type {DeviceServices, Unsubscribe} from '../../../shared/native/deviceServices';

const PROBE_TIMEOUT_MS = 10_000;
const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 8000;

let healthUrl: string | null = null;
let hasNetwork = true;
let isProbing = false;
let failedProbes = 0;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

const cancelNextProbe = (): void => {
  if (nextProbe !== undefined) clearTimeout(nextProbe);
};

export const noteServerReached = (): void => {
  cancelNextProbe();
  failedProbes = 0;
  onlineManager.setOnline(hasNetwork);
};

/** One lost request is not an outage: the app goes offline only if the server stays silent. */
export const checkServer = async (): Promise<void> => {
  if (!healthUrl || !hasNetwork || isProbing) return;
  cancelNextProbe();
  isProbing = true;
  try {
    await axios.get(healthUrl, {timeout: PROBE_TIMEOUT_MS, validateStatus: null});
    noteServerReached();
  } catch {
    if (!healthUrl) return;
    onlineManager.setOnline(false);
    const pause = Math.min(FIRST_PAUSE_MS * 2 ** failedProbes++, LONGEST_PAUSE_MS);
    nextProbe = setTimeout(checkServer, pause);
  } finally {
    isProbing = false;
  }
};

export const watchServer = (
  device: Pick<DeviceServices, 'watchConnection'>,
  apiUrl: string,
): Unsubscribe => {
  healthUrl = `${apiUrl}/health`;
  const stopWatching = device.watchConnection(isConnected => {
    hasNetwork = isConnected;
    if (isConnected && failedProbes > 0) void checkServer();
    else onlineManager.setOnline(isConnected);
  });
  return () => {
    healthUrl = null;
    cancelNextProbe();
    stopWatching();
  };
};

export const useIsOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
