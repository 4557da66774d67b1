import {formatPhone} from '@patli/domain';
import type {ShopDetails} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSettings} from '../../features/api/settingsApi';
import {space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';
import {QueryState} from '../status/QueryState';

export type SellerDetail = Exclude<keyof ShopDetails, 'consultationUrl'>;

export const SellerDetails = ({details}: {details: SellerDetail[]}): ReactNode => {
  const {t} = useTranslation('legal');
  const query = useSettings();

  const skeleton = (
    <Shimmer style={styles.skeleton}>
      {details.map(detail => (
        <View key={detail} style={styles.skeletonRow}>
          <Bone width="30%" height={12} />
          <Bone width="75%" height={16} />
        </View>
      ))}
    </Shimmer>
  );

  return (
    <QueryState inline query={query} skeleton={skeleton}>
      {settings => {
        const values = {...settings, supportPhone: formatPhone(settings.supportPhone ?? '')};
        const published = details.filter(detail => values[detail]);
        if (published.length === 0) return <AppText color="secondary">{t('noDetails')}</AppText>;
        return published.map(detail => (
          <View key={detail}>
            <AppText variant="meta" color="secondary">
              {t(`details.${detail}`)}
            </AppText>
            <AppText selectable variant="item" weight="medium">
              {values[detail]}
            </AppText>
          </View>
        ));
      }}
    </QueryState>
  );
};

const styles = StyleSheet.create({skeleton: {gap: space.md}, skeletonRow: {gap: 6}});
