import type {OrderNotification} from '@patli/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {nanoid} from '@reduxjs/toolkit';
import axios from 'axios';
import type {PushService} from '../../src/shared/native/deviceServices';

const TOKEN_KEY = 'patli.dev.pushToken';
const RETRY_MS = 2000;

type Inbox = {items: OrderNotification[]; cursor: number};

/** Receives what the dev server's push sender holds for this installation, by long polling. */
export const createPollingPush = (
  apiUrl: string,
  displayLocal: PushService['displayLocal'],
): PushService => {
  const handlers = new Set<(notification: OrderNotification) => void>();
  let registration: AbortController | undefined;

  const read = async (token: string, signal: AbortSignal, after?: number): Promise<Inbox> =>
    (await axios.get<Inbox>(`${apiUrl}/dev/push`, {params: {token, after}, signal})).data;

  const poll = async (token: string, signal: AbortSignal, cursor: number): Promise<void> => {
    while (!signal.aborted) {
      const inbox = await read(token, signal, cursor).catch(() => null);
      if (!inbox) {
        await new Promise<void>(resolve => setTimeout(resolve, RETRY_MS));
        continue;
      }
      cursor = inbox.cursor;
      inbox.items.forEach(item => handlers.forEach(handler => handler(item)));
    }
  };

  return {
    getToken: async () => {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${nanoid()}`;
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },
    register: async token => {
      registration?.abort();
      registration = new AbortController();
      const {signal} = registration;
      const {cursor} = await read(token, signal);
      void poll(token, signal, cursor);
    },
    onMessage: handler => {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    displayLocal,
  };
};
