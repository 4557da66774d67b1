import type {OrderStatusEvent} from '@patli/domain/api';
import {focusManager} from '@tanstack/react-query';
import {io} from 'socket.io-client';
import type {Unsubscribe} from '../../shared/native/deviceServices';
import {getSessionToken, resolveUrl} from '../api/http/client';

const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 15_000;

type Handlers = {
  onConnect: () => void;
  onConnectError: () => void;
  onStatus: (event: OrderStatusEvent) => void;
};

export const watchOrders = ({onConnect, onConnectError, onStatus}: Handlers): Unsubscribe => {
  const socket = io(resolveUrl('/'), {
    // Polling would need every request to reach the same server instance.
    transports: ['websocket'],
    forceNew: true,
    auth: send => send({token: getSessionToken()}),
    reconnectionDelay: MIN_BACKOFF_MS,
    reconnectionDelayMax: MAX_BACKOFF_MS,
  });
  let rejectionCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection, but not one that the server refused or closed.
  const scheduleReconnect = (): void => {
    reconnectTimer = setTimeout(
      () => socket.connect(),
      Math.min(MIN_BACKOFF_MS * 2 ** rejectionCount++, MAX_BACKOFF_MS),
    );
  };
  socket
    .on('order:status', onStatus)
    .on('connect', () => {
      rejectionCount = 0;
      onConnect();
    })
    .on('disconnect', reason => reason === 'io server disconnect' && scheduleReconnect())
    .on('connect_error', ({message}) => {
      onConnectError();
      if (!socket.active && message !== 'no_session') scheduleReconnect();
    });

  const stopWatchingFocus = focusManager.subscribe(isFocused => {
    if (isFocused && socket.active && !socket.connected) socket.disconnect().connect();
  });

  return () => {
    if (reconnectTimer !== undefined) clearTimeout(reconnectTimer);
    stopWatchingFocus();
    socket.disconnect();
  };
};
