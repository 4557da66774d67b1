import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Whereabouts} from '../../features/branches/useWhereabouts';
import {space} from '../../shared/theme/metrics';
import {Notice} from '../../shared/ui/Notice';

type OriginNoticeProps = {whereabouts: Whereabouts; onChange: () => void};

/** Says where the distances are measured from. */
export const OriginNotice = ({
  whereabouts: {area, status},
  onChange,
}: OriginNoticeProps): ReactNode => {
  const {t} = useTranslation('branches', {keyPrefix: 'origin'});
  const look = {
    stacked: true,
    tone: 'info',
    action: {label: t('change'), spokenLabel: t('changeSpoken'), onPress: onChange},
    style: styles.notice,
  } as const;
  if (area)
    return (
      <Notice {...look} icon={MapPin} title={t('nearPostcode', area)} text={t('approximate')} />
    );
  if (status === 'found') return <Notice {...look} icon={LocateFixed} title={t('nearYou')} />;
  if (status === 'locating') return <Notice {...look} icon={LocateFixed} text={t('locating')} />;
  return (
    <Notice
      {...look}
      icon={LocateOff}
      text={t('missing')}
      action={{label: t('choose'), onPress: onChange}}
    />
  );
};

const styles = StyleSheet.create({notice: {marginHorizontal: space.gutter, marginTop: space.sm}});
