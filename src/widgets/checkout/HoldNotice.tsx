import {SLOT_HOLD_MS} from '@patli/domain';
import type {SlotHold} from '@patli/domain/api';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {every, useServerNow} from '../../features/api/http/serverClock';
import {Notice} from '../../shared/ui/Notice';

const nextSecond = every(1000);

export const HoldNotice = ({hold}: {hold: SlotHold}): ReactNode => {
  const {t} = useTranslation('checkout');
  const end = Date.parse(hold.expiresAt);
  const now = useServerNow(at => (at < end ? nextSecond(at) : null));
  if (now >= end) return <Notice tone="warning" icon={TimerOff} text={t('slots.lapsed')} />;
  const seconds = Math.ceil(Math.min(end - now, SLOT_HOLD_MS) / 1000);
  const left = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')} min`;
  return <Notice tone="info" icon={Timer} text={t('slots.held', {left})} />;
};
