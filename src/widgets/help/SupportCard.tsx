import {formatPhone} from '@patli/domain';
import Headset from 'lucide-react-native/icons/headset';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, size, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {IconBadge} from '../../shared/ui/IconBadge';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

const BADGE = 64;

export const SupportCard = ({phone, onCall}: {phone: string; onCall: () => void}): ReactNode => {
  const {t} = useTranslation('help', {keyPrefix: 'support'});
  const {isLargeText} = useTheme();
  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && <IconBadge glyph={Headset} hue="green" shape="drop" size={BADGE} />}
        <View style={styles.words}>
          <AppText role="heading" variant="heading">
            {t('title')}
          </AppText>
          <AppText color="secondary">{t('text')}</AppText>
        </View>
      </View>
      <Button icon={Phone} label={t('call')} detail={formatPhone(phone)} onPress={onCall} />
    </Card>
  );
};

export const SupportCardSkeleton = (): ReactNode => (
  <Shimmer>
    <Card>
      <View style={styles.row}>
        <Bone width={BADGE} height={BADGE} radius={radius.pill} />
        <View style={[styles.words, styles.bones]}>
          <Bone width="60%" height={18} />
          <Bone width="90%" />
        </View>
      </View>
      <Bone height={size.control} radius={radius.control} />
    </Card>
  </Shimmer>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, gap: 2},
  bones: {gap: space.sm},
});
