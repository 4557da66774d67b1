import {CATEGORIES} from '@patli/domain';
import type {OffersQuery} from '@patli/domain/api';
import Tags from 'lucide-react-native/icons/tags';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useOffers} from '../../features/api/offersApi';
import {openTab} from '../../features/navigation/navigationRef';
import type {ScreenProps} from '../../features/navigation/routes';
import {space} from '../../shared/theme/metrics';
import {Chip, ChipRow} from '../../shared/ui/Chip';
import {EmptyState} from '../../shared/ui/EmptyState';
import {HeroHeader} from '../../shared/ui/HeroHeader';
import {Screen} from '../../shared/ui/Screen';
import {StatusBarShade, useScrollTracking} from '../../shared/ui/StatusBarShade';
import {CollapsedHeader} from '../../widgets/offers/CollapsedHeader';
import {OffersPeriodPanel} from '../../widgets/offers/OffersPeriodPanel';
import {ProductGrid} from '../../widgets/product/ProductGrid';
import {SortButton} from '../../widgets/product/SortButton';

const SORTS = ['saving', 'price_asc', 'price_desc'] as const;

export const OffersScreen = ({navigation, route}: ScreenProps<'Offers'>): ReactNode => {
  const {t} = useTranslation(['offers', 'catalogue']);
  const {category, membersOnly} = route.params ?? {};
  // The category that the screen opened with follows "All", so its chip needs no scrolling.
  const [categoryOptions] = useState(() => [...new Set([undefined, category, ...CATEGORIES])]);
  const [sort, setSort] = useState<OffersQuery['sort']>('saving');
  const list = useOffers({category, sort, membersOnly});
  const {offset, scrollProps} = useScrollTracking();
  const title = t(membersOnly ? 'clubTitle' : 'title');
  const hasChoices = category !== undefined || list.products?.length !== 0;
  const absence = category ? 'noneHere' : 'none';

  const header = (
    <View style={styles.header}>
      <HeroHeader large title={title}>
        <OffersPeriodPanel membersOnly={membersOnly} />
      </HeroHeader>
      {hasChoices && (
        <ChipRow>
          <SortButton
            options={SORTS.map(value => ({value, label: t(`sort.${value}`)}))}
            value={sort}
            onChange={setSort}
          />
          {categoryOptions.map(option => (
            <Chip
              key={option ?? 'all'}
              role="radio"
              label={option ? t(`catalogue:categories.${option}`) : t('all')}
              selected={option === category}
              onPress={() => navigation.setParams({category: option})}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  const empty = (
    <EmptyState
      inline
      icon={Tags}
      hue="pink"
      title={t(`${absence}.title`)}
      text={t(`${absence}.text`)}
      action={{
        label: t(`${absence}.action`),
        onPress: () => (category ? navigation.setParams({category: undefined}) : openTab('Search')),
      }}
    />
  );

  return (
    <Screen darkTop>
      <ProductGrid {...scrollProps} list={list} header={header} empty={empty} />
      <StatusBarShade offset={offset} />
      <CollapsedHeader title={title} offset={offset} />
    </Screen>
  );
};

const styles = StyleSheet.create({header: {gap: space.sm, paddingBottom: space.gutter}});
