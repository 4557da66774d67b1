import {findNextOpening} from '@patli/domain';
import {useNavigation} from '@react-navigation/native';
import Moon from 'lucide-react-native/icons/moon';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {serverNow} from '../../features/api/http/serverClock';
import {useDeliveryKind} from '../../features/destination/useDeliveryPromise';
import {useDestination} from '../../features/destination/useDestination';
import {useFormat} from '../../features/localisation/useFormat';
import {Notice} from '../../shared/ui/Notice';

/** Renders only while the destination's branch takes no ASAP orders. */
export const ClosedBranchNotice = memo(() => {
  const {t} = useTranslation('cart', {keyPrefix: 'destination.closed'});
  const format = useFormat();
  const navigation = useNavigation();
  const schedule = useDestination().zone?.schedule;
  const deliveryKind = useDeliveryKind();
  if (!schedule || deliveryKind !== 'scheduled') return null;

  const opensAt = findNextOpening(schedule, serverNow());
  const title =
    opensAt === null
      ? t('title')
      : t('titleUntil', {
          day: format.day(opensAt, 'weekday', schedule.timeZone),
          time: format.time(opensAt, schedule.timeZone),
        });
  return (
    <Notice
      stacked
      tone="warning"
      icon={Moon}
      title={title}
      text={t('text')}
      action={{label: t('action'), onPress: () => navigation.navigate('Branches')}}
    />
  );
});
