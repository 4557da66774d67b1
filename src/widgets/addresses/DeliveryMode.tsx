import {EXPRESS_MINUTES, NATIONAL_MINIMUM_CENTS} from '@patli/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Truck from 'lucide-react-native/icons/truck';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useZone} from '../../features/api/zonesApi';
import {useFormat} from '../../features/localisation/useFormat';
import {radius} from '../../shared/theme/metrics';
import {Badge} from '../../shared/ui/Badge';
import {Notice} from '../../shared/ui/Notice';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

const LOOKS = {
  express: {tone: 'success', icon: Zap},
  national: {tone: 'info', icon: Truck},
} as const;

export const DeliveryModeNotice = ({postcode}: {postcode: string}): ReactNode => {
  const {t} = useTranslation(['addresses', 'common']);
  const {money} = useFormat();
  const {data: zone, isFetching, refetch} = useZone(postcode);
  if (zone) {
    const terms = {minutes: EXPRESS_MINUTES, minimum: money(NATIONAL_MINIMUM_CENTS)};
    return (
      <Notice
        stacked
        {...LOOKS[zone.zoneType]}
        title={t(`${zone.zoneType}.title`)}
        text={t(`${zone.zoneType}.text`, terms)}
      />
    );
  }
  return isFetching ? (
    <Shimmer>
      <Bone height={60} radius={radius.control} />
    </Shimmer>
  ) : (
    <Notice
      tone="warning"
      icon={CloudOff}
      text={t('zoneUnknown')}
      action={{label: t('common:retry'), onPress: refetch}}
    />
  );
};

export const DeliveryModeBadge = ({postcode}: {postcode: string}): ReactNode => {
  const {t} = useTranslation('addresses');
  const zoneType = useZone(postcode).data?.zoneType;
  return zoneType && <Badge {...LOOKS[zoneType]} label={t(`${zoneType}.title`)} />;
};
