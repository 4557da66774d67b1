import type {OrderStatusEvent} from '@patli/domain/api';
import {focusManager} from '@tanstack/react-query';
import {io} from 'socket.io-client';
import type {Unsubscribe} from '../../shared/native/deviceServices';
import {getSessionToken, resolveUrl} from '../api/http/client';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 15_000;

type Handlers = {onConnect: () => void; onStatus: (event: OrderStatusEvent) => void};

export const watchOrders = ({onConnect, onStatus}: Handlers): Unsubscribe => {
  const socket = io(resolveUrl('/'), {
    // Polling would need every request to reach the same server instance.
    transports: ['websocket'],
    forceNew: true,
    auth: send => send({token: getSessionToken()}),
    reconnectionDelay: FIRST_PAUSE_MS,
    reconnectionDelayMax: LONGEST_PAUSE_MS,
  });
  let refusals = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries a lost connection, but not one that the server refused or closed.
  const retryRefusal = (): void => {
    retry = setTimeout(
      () => socket.connect(),
      Math.min(FIRST_PAUSE_MS * 2 ** refusals++, LONGEST_PAUSE_MS),
    );
  };
  socket
    .on('order:status', onStatus)
    .on('connect', () => {
      refusals = 0;
      onConnect();
    })
    .on('disconnect', reason => reason === 'io server disconnect' && retryRefusal())
    .on(
      'connect_error',
      ({message}) => !socket.active && message !== 'no_session' && retryRefusal(),
    );

  const stopWatchingFocus = focusManager.subscribe(isFocused => {
    if (isFocused && socket.active && !socket.connected) socket.disconnect().connect();
  });

  return () => {
    if (retry !== undefined) clearTimeout(retry);
    stopWatchingFocus();
    socket.disconnect();
  };
};
