import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Tags from 'lucide-react-native/icons/tags';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CATEGORY_LOOKS} from '../../features/catalogue/categoryLooks';
import {searchesCleared} from '../../features/redux/recentSearchesSlice';
import {useAppDispatch, useAppSelector} from '../../features/redux/store';
import {space} from '../../shared/theme/metrics';
import {Card, Divider} from '../../shared/ui/Card';
import {Chip} from '../../shared/ui/Chip';
import {ListRow} from '../../shared/ui/ListRow';
import {ScreenScroll} from '../../shared/ui/ScreenScroll';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {CategoryTiles} from '../home/CategoryTiles';
import {SymptomChips} from './SymptomChips';

/** What Search shows before anything is typed. */
export const SearchStart = ({onPick}: {onPick: (query: string) => void}): ReactNode => {
  const {t} = useTranslation(['search', 'catalogue', 'home', 'offers']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const recent = useAppSelector(state => state.recentSearches.queries);
  const {icon, hue} = CATEGORY_LOOKS.personal_care;

  return (
    <ScreenScroll keyboardDismissMode="on-drag" contentContainerStyle={styles.page}>
      {recent.length > 0 && (
        <View testID="recent-searches">
          <SectionHeader
            title={t('recent.title')}
            action={{
              label: t('recent.clear'),
              spokenLabel: t('recent.clearAll'),
              onPress: () => dispatch(searchesCleared()),
            }}
          />
          <View style={styles.recent}>
            {recent.map(query => (
              <Chip key={query} icon={Clock} label={query} onPress={() => onPick(query)} />
            ))}
          </View>
        </View>
      )}
      <SymptomChips />
      <View>
        <SectionHeader title={t('home:categories')} />
        <CategoryTiles />
      </View>
      <Card style={styles.more}>
        <ListRow
          icon={icon}
          hue={hue}
          title={t('catalogue:categories.personal_care')}
          onPress={() => navigation.navigate('Category', {category: 'personal_care'})}
        />
        <Divider />
        <ListRow
          icon={Tags}
          hue="pink"
          title={t('offers:title')}
          onPress={() => navigation.navigate('Offers')}
        />
      </Card>
    </ScreenScroll>
  );
};

const styles = StyleSheet.create({
  page: {paddingTop: space.sm},
  recent: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingHorizontal: space.gutter},
  more: {marginHorizontal: space.gutter, gap: space.sm, paddingVertical: space.gutter},
});
