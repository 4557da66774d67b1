import {CATEGORIES} from '@patli/domain';
import {useNavigation} from '@react-navigation/native';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useCatalogue} from '../../features/api/catalogueApi';
import {searchRemembered} from '../../features/redux/recentSearchesSlice';
import {useAppDispatch} from '../../features/redux/store';
import type {FilterProps} from '../../features/search/catalogueFilter';
import {space} from '../../shared/theme/metrics';
import {Chip} from '../../shared/ui/Chip';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ProductGrid} from '../product/ProductGrid';
import {FilterBar} from './FilterBar';
import {ResultsSummary} from './ResultsSummary';

export const SearchResults = memo(({query, filter, onChange}: FilterProps & {query: string}) => {
  const {t} = useTranslation(['search', 'catalogue']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const list = useCatalogue({...filter, q: query});
  const hasFound = Boolean(list.products?.length);
  const isNarrowed = Boolean(filter.category ?? filter.onOffer);
  // With nothing to filter, the way to the scanner gets the room.
  const isHopeless = list.products?.length === 0 && !isNarrowed;

  // Only a search whose results were used is kept, not each pause on the way to it.
  const remember = useCallback(() => {
    if (hasFound) dispatch(searchRemembered(query));
  }, [dispatch, hasFound, query]);
  useEffect(() => navigation.addListener('blur', remember), [navigation, remember]);

  const header = (
    <View style={styles.header}>
      <FilterBar filter={filter} onChange={onChange}>
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`catalogue:categories.${category}`)}
            selected={category === filter.category}
            onPress={() =>
              onChange({...filter, category: category === filter.category ? undefined : category})
            }
          />
        ))}
      </FilterBar>
      <ResultsSummary list={list} typed={query} />
    </View>
  );

  const empty = (
    <EmptyState
      inline
      icon={SearchX}
      hue="blue"
      title={t('none.title')}
      text={t(isNarrowed ? 'none.narrowed' : 'none.text')}
      action={{label: t('scan'), icon: ScanBarcode, onPress: () => navigation.navigate('Scanner')}}
      secondaryAction={
        isNarrowed ? {label: t('clearFilters'), onPress: () => onChange({})} : undefined
      }
    />
  );

  return (
    <View onTouchEnd={remember} style={styles.results}>
      <ProductGrid list={list} header={isHopeless ? undefined : header} empty={empty} />
    </View>
  );
});

const styles = StyleSheet.create({results: {flex: 1}, header: {paddingTop: space.gutter}});
