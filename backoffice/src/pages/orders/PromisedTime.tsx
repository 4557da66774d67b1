import {Box} from '@mui/material';
import {isOpenStatus, MINUTE_MS} from '@patli/domain';
import type {AdminOrder} from '@patli/domain/api';
import {type ReactNode, useEffect, useState} from 'react';
import {serverNow} from '../../api/http';
import {useFormat} from '../../i18n/useFormat';
import {useText} from '../../i18n/useText';
import {Lines} from '../../ui/Lines';
import {promiseOf} from './orderFacts';

const TICK_INTERVAL_MS = 15_000;
const MAX_COUNTDOWN_MINUTES = 90;

const useServerTime = (): number => {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
};

/** The promised time over its date or, for an open order that is near it, over a countdown. */
export const PromisedTime = ({order}: {order: AdminOrder}): ReactNode => {
  const t = useText();
  const now = useServerTime();
  const promise = promiseOf(order, useFormat());
  if (!promise) return '—';

  const formatCountdown = (): string | undefined => {
    if (!order.promisedAt || !isOpenStatus(order.status)) return undefined;
    const remainingMs = Date.parse(order.promisedAt) - now;
    const minutes = Math.max(1, Math.round(Math.abs(remainingMs) / MINUTE_MS));
    if (minutes > MAX_COUNTDOWN_MINUTES) return undefined;
    return t(remainingMs < 0 ? 'orders.minutesAgo' : 'orders.inMinutes', {minutes});
  };

  return (
    <Box sx={{color: order.isLate ? 'error.main' : undefined}}>
      <Lines noWrap main={promise.time} detail={formatCountdown() ?? promise.day} />
    </Box>
  );
};
