import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../shared/theme/metrics';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {CARD} from '../product/cardLayout';

const CARD_COUNT = 3;

export const BrandShelfSkeleton = (): ReactNode => {
  const {t} = useTranslation('search');
  return (
    <View>
      <SectionHeader title={t('boutique.brands')} />
      <Shimmer style={styles.row}>
        {Array.from({length: CARD_COUNT}, (_, index) => (
          <Bone key={index} width={146} height={175} radius={radius.card} />
        ))}
      </Shimmer>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: CARD.gap, paddingHorizontal: space.gutter, overflow: 'hidden'},
});
