import {NavigationContext} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {use, useEffect, useReducer, useSyncExternalStore} from 'react';

// Differences this small are the network's delay, not the phone's clock.
const TOLERANCE_MS = 1500;
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const listeners = new Set<() => void>();
let offsetMs = 0;

export const serverNow = (): number => Date.now() + offsetMs;

export const setServerTime = (instant: number): void => {
  if (Math.abs(instant - serverNow()) > TOLERANCE_MS) {
    offsetMs = instant - Date.now();
    listeners.forEach(listener => listener());
  }
};

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** The first instant after `now` at which what is on screen changes, if there is one. */
type NextChange = (now: number) => number | null;

export const every =
  (intervalMs: number): NextChange =>
  now =>
    (Math.floor(now / intervalMs) + 1) * intervalMs;

/** The server's time. Renders again at `nextChange`, or when the screen is next seen after it. */
export const useServerNow = (nextChange: NextChange): number => {
  const navigation = use(NavigationContext);
  const [, render] = useReducer((count: number) => count + 1, 0);
  const offset = useSyncExternalStore(subscribe, () => offsetMs);
  const now = serverNow();
  const next = nextChange(now);
  const due = next !== null && next > now ? next : null;

  useEffect(() => {
    if (due === null) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stop = (): void => {
      if (timer !== undefined) clearTimeout(timer);
    };
    const check = (): void => {
      stop();
      if (navigation?.isFocused() === false) return;
      const left = due - serverNow();
      if (left <= 0) render();
      else timer = setTimeout(check, Math.min(left, LONGEST_TIMER_MS));
    };
    const stops = [stop, focusManager.subscribe(check), navigation?.addListener('focus', check)];
    check();
    return () => stops.forEach(end => end?.());
  }, [due, offset, navigation]);

  return now;
};
