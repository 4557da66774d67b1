import {useNavigation} from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOffers} from '../../features/api/offersApi';
import {openTab} from '../../features/navigation/navigationRef';
import {ListRow} from '../../shared/ui/ListRow';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {ListShelf} from '../product/ListShelf';

export const OffersCarousel = (): ReactNode => {
  const {t} = useTranslation(['home', 'offers']);
  const navigation = useNavigation();
  // Prescription medicines may be listed but not advertised.
  const list = useOffers({advertisable: true});
  const {total = 0, totalIsCapped} = useOffers().firstPage ?? {};
  const seeAll = {
    label: total > 1 && !totalIsCapped ? t('seeAllOf', {total}) : t('seeAll'),
    onPress: () => navigation.navigate('Offers'),
  };

  const withoutCards =
    total > 0
      ? {title: t('offersInside'), onPress: seeAll.onPress}
      : {
          title: t('offers:none.title'),
          caption: t('offers:none.action'),
          onPress: () => openTab('Search'),
        };

  return (
    <View testID="offers-carousel">
      <SectionHeader
        title={t('offers:title')}
        action={total > 0 || list.products?.length ? seeAll : undefined}
      />
      <ListShelf list={list} empty={<ListRow icon={Tags} hue="pink" {...withoutCards} />} />
    </View>
  );
};
