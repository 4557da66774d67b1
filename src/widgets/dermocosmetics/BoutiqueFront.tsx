import type {Product} from '@patli/domain/api';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFacets} from '../../features/api/catalogueApi';
import {space} from '../../shared/theme/metrics';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {BoutiqueOffers} from './BoutiqueOffers';
import {BoutiqueWindow} from './BoutiqueWindow';
import {BrandShelf} from './BrandShelf';
import {BrandShelfSkeleton} from './BrandShelfSkeleton';
import {SkinTagTiles} from './SkinTagTiles';

/** The ways into dermocosmetics, which stand above the whole range. */
export const BoutiqueFront = memo(({products}: {products: readonly Product[] | undefined}) => {
  const {t} = useTranslation('search', {keyPrefix: 'boutique'});
  const navigation = useNavigation();
  const facets = useFacets('dermocosmetic');
  const {brands = [], tags} = facets.data ?? {};
  const browse = (wayIn?: {brand?: string; tag?: string}): void =>
    navigation.navigate('Category', {category: 'dermocosmetic', ...wayIn});

  return (
    <View style={styles.front}>
      <BoutiqueWindow products={products} />
      <SkinTagTiles group="skinTypes" tags={tags} onChoose={tag => browse({tag})} />
      {facets.isLoading ? (
        <BrandShelfSkeleton />
      ) : (
        <BrandShelf brands={brands} onChoose={brand => browse({brand})} />
      )}
      <SkinTagTiles group="concerns" tags={tags} onChoose={tag => browse({tag})} />
      <BoutiqueOffers />
      <SectionHeader title={t('range')} action={{label: t('filter'), onPress: browse}} />
    </View>
  );
});

const styles = StyleSheet.create({front: {gap: space.sm, paddingTop: space.gutter}});
