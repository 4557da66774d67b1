import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Tags from 'lucide-react-native/icons/tags';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../features/api/http/connection';
import {useOffers} from '../../features/api/offersApi';
import {describeError} from '../../features/localisation/describeError';
import {openTab} from '../../features/navigation/navigationRef';
import {space} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {Notice} from '../../shared/ui/Notice';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {ProductShelf} from '../product/ProductShelf';

export const OffersCarousel = (): ReactNode => {
  const {t} = useTranslation(['home', 'offers', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // Prescription medicines may be listed but not advertised.
  const {products, query} = useOffers({advertisable: true});
  const {total = 0, totalIsCapped} = useOffers().firstPage ?? {};
  const seeAll = {
    label: total > 1 && !totalIsCapped ? t('seeAllOf', {total}) : t('seeAll'),
    onPress: () => navigation.navigate('Offers'),
  };

  const renderOffers = (): ReactNode => {
    if (products?.length === 0) {
      const row =
        total > 0
          ? {title: t('offersInside'), onPress: seeAll.onPress}
          : {
              title: t('offers:none.title'),
              caption: t('offers:none.action'),
              onPress: () => openTab('Search'),
            };
      return (
        <Card style={styles.inset}>
          <ListRow icon={Tags} hue="pink" {...row} />
        </Card>
      );
    }
    if (!products && !isOnline) {
      return (
        <Notice tone="neutral" icon={WifiOff} text={t('common:offlineText')} style={styles.inset} />
      );
    }
    if (!products && query.error && !query.isFetching) {
      return (
        <Notice
          tone="error"
          icon={CircleAlert}
          text={describeError(query.error)}
          action={{label: t('common:retry'), onPress: query.refetch}}
          style={styles.inset}
        />
      );
    }
    return <ProductShelf products={products} />;
  };

  return (
    <View testID="offers-carousel">
      <SectionHeader
        title={t('offers:title')}
        action={total > 0 || products?.length ? seeAll : undefined}
      />
      {renderOffers()}
    </View>
  );
};

const styles = StyleSheet.create({inset: {marginHorizontal: space.gutter}});
