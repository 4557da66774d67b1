import {useSyncExternalStore} from 'react';

const TOKEN_KEY = 'patli.backOffice.token';

const listeners = new Set<() => void>();
let isExpired = false;

const subscribe = (listener: () => void): (() => void) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const setExpired = (value: boolean): void => {
  isExpired = value;
  listeners.forEach(listener => listener());
};

export const useIsExpired = (): boolean => useSyncExternalStore(subscribe, () => isExpired);

export const readToken = (): string | null => localStorage.getItem(TOKEN_KEY);
export const saveToken = (token: string): void => localStorage.setItem(TOKEN_KEY, token);
export const forgetToken = (): void => localStorage.removeItem(TOKEN_KEY);
