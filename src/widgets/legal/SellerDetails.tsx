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
    <Shimmer style={styles.bones}>
      {details.map(detail => (
        <Bone key={detail} width="70%" height={38} />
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

const styles = StyleSheet.create({bones: {gap: space.gutter}});
