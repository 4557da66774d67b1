import {useEffect} from 'react';
import {io} from 'socket.io-client';
import {readToken, useIsExpired} from '../session/sessionStore';
import {reload} from './queries';

/** Reloads whatever shows orders when one changes, and after any gap in the connection. */
export const useLiveOrders = (): void => {
  const isExpired = useIsExpired();
  useEffect(() => {
    if (isExpired) return;
    const refresh = (): Promise<void> => reload('orders');
    const socket = io({auth: {token: readToken()}, transports: ['websocket']});
    socket.on('connect', refresh).on('queue:changed', refresh);
    return () => void socket.disconnect();
  }, [isExpired]);
};
