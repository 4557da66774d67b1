import SearchX from 'lucide-react-native/icons/search-x';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCatalogue} from '../../features/api/catalogueApi';
import {useTagLabel} from '../../features/catalogue/tags';
import type {ScreenProps} from '../../features/navigation/routes';
import type {CatalogueFilter} from '../../features/search/catalogueFilter';
import {space} from '../../shared/theme/metrics';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Screen} from '../../shared/ui/Screen';
import {ScreenHeader} from '../../shared/ui/ScreenHeader';
import {ProductGrid} from '../../widgets/product/ProductGrid';
import {EmptyAisle} from '../../widgets/search/EmptyAisle';
import {FacetChips} from '../../widgets/search/FacetChips';
import {FilterBar} from '../../widgets/search/FilterBar';
import {ResultsSummary} from '../../widgets/search/ResultsSummary';
import {SearchButton} from '../../widgets/search/SearchButton';

export const CategoryScreen = ({route}: ScreenProps<'Category'>): ReactNode => {
  const {t} = useTranslation(['search', 'catalogue']);
  const labelOf = useTagLabel();
  const {category, ...wayIn} = route.params;
  const [filter, setFilter] = useState<CatalogueFilter>(wayIn);
  const list = useCatalogue({...filter, category});
  const {brand, tag, onOffer} = filter;
  const narrowing = [brand, tag && labelOf(tag)].filter(Boolean).join(' · ');

  const header = (
    <View style={styles.header}>
      <FilterBar filter={filter} onChange={setFilter}>
        <FacetChips category={category} filter={filter} onChange={setFilter} />
      </FilterBar>
      <ResultsSummary list={list} />
    </View>
  );

  const empty =
    narrowing || onOffer ? (
      <EmptyState
        inline
        icon={SearchX}
        hue="blue"
        title={t('none.title')}
        text={t('none.narrowed')}
        action={{label: t('clearFilters'), onPress: () => setFilter({})}}
      />
    ) : (
      <EmptyAisle category={category} />
    );

  return (
    <Screen>
      <ScreenHeader
        title={narrowing || t(`catalogue:categories.${category}`)}
        trailing={<SearchButton />}
      />
      <ProductGrid list={list} header={header} empty={empty} />
    </Screen>
  );
};

const styles = StyleSheet.create({header: {paddingTop: space.gutter}});
