import {useSyncExternalStore} from 'react';
import type {Action} from '../../shared/ui/TextButton';

export type Toast = {text: string; tone?: 'info' | 'success' | 'error'; action?: Action};

const READING_MS = 3500;
const ACTING_MS = 7000;

const listeners = new Set<() => void>();
let current: Toast | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

const publish = (toast: Toast | null): void => {
  if (timer !== undefined) clearTimeout(timer);
  current = toast;
  listeners.forEach(listener => listener());
};

export const hideToast = (): void => publish(null);

/** One toast shows at a time; a new one takes its place. */
export const showToast = (toast: Toast): void => {
  publish(toast);
  timer = setTimeout(hideToast, toast.action || toast.tone === 'error' ? ACTING_MS : READING_MS);
};

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const useCurrentToast = (): Toast | null => useSyncExternalStore(subscribe, () => current);
