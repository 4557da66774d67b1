import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSettings} from '../../features/api/settingsApi';
import {callTo} from '../../features/contact/handOffs';
import type {Action} from '../../shared/ui/TextButton';
import {useHandOff} from '../contact/useHandOff';

/** `callAction` dials the support line, and is undefined when the shop has none. */
export const useSupportCall = (): {callAction?: Action; fallbackSheet: ReactNode} => {
  const {t} = useTranslation('orders');
  const supportPhone = useSettings().data?.supportPhone;
  const {handOff, fallbackSheet} = useHandOff();
  const callAction = supportPhone
    ? {label: t('callSupport'), onPress: () => handOff(callTo(supportPhone))}
    : undefined;
  return {callAction, fallbackSheet};
};
