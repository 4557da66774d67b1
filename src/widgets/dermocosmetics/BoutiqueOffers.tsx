import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOffers} from '../../features/api/offersApi';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {ProductShelf} from '../product/ProductShelf';

/** It takes no room in a week without any. */
export const BoutiqueOffers = (): ReactNode => {
  const {t} = useTranslation('search', {keyPrefix: 'boutique'});
  const navigation = useNavigation();
  const {products, query} = useOffers({category: 'dermocosmetic', advertisable: true});
  if (!products?.length && !query.isLoading) return null;
  return (
    <View testID="boutique-offers">
      <SectionHeader
        title={t('offers')}
        action={{
          label: t('seeAll'),
          spokenLabel: t('seeAllOffers'),
          onPress: () => navigation.navigate('Offers', {category: 'dermocosmetic'}),
        }}
      />
      <ProductShelf products={products} />
    </View>
  );
};
