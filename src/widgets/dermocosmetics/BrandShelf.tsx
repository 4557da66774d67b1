import type {Facets} from '@patli/domain/api';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useCatalogue} from '../../features/api/catalogueApi';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import type {Hue} from '../../shared/theme/palette';
import {AppText} from '../../shared/ui/AppText';
import {SectionHeader} from '../../shared/ui/SectionHeader';
import {Touchable} from '../../shared/ui/Touchable';
import {Wash} from '../../shared/ui/Wash';
import {CARD} from '../product/cardLayout';
import {BrandSheet} from '../search/BrandSheet';
import {PackGroup} from './PackGroup';

/** One for each of the largest brands. The others are behind "See all". */
const WASHES: Hue[] = ['blue', 'teal', 'orange', 'violet', 'pink', 'green'];

type BrandCardProps = Facets['brands'][number] & {hue: Hue; onPress: () => void};

const BrandCard = ({name, count, hue, onPress}: BrandCardProps): ReactNode => {
  const {t} = useTranslation('offers');
  const styles = useStyles();
  // The brand's own page asks for the same list, and so opens at once.
  const {products} = useCatalogue({category: 'dermocosmetic', brand: name});
  return (
    <Touchable wide onPress={() => onPress()} style={styles.card}>
      <Wash hue={hue} style={styles.picture}>
        <PackGroup products={products} height={100} />
      </Wash>
      <AppText variant="label" weight="bold" align="center">
        {name}
      </AppText>
      <AppText variant="meta" color="secondary" align="center">
        {t('products', {count})}
      </AppText>
    </Touchable>
  );
};

type BrandShelfProps = {brands: Facets['brands']; onChoose: (brand: string | undefined) => void};

export const BrandShelf = ({brands, onChoose}: BrandShelfProps): ReactNode => {
  const {t} = useTranslation('search');
  const styles = useStyles();
  const [isListing, setListing] = useState(false);
  if (brands.length === 0) return null;

  const seeAll = {
    label: t('boutique.seeAll'),
    spokenLabel: t('boutique.seeAllBrands'),
    onPress: () => setListing(true),
  };
  return (
    <View testID="brand-shelf">
      <SectionHeader
        title={t('boutique.brands')}
        action={brands.length > WASHES.length ? seeAll : undefined}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}>
        {WASHES.map((hue, index) => {
          const brand = brands[index];
          return (
            brand && (
              <BrandCard
                key={brand.name}
                {...brand}
                hue={hue}
                onPress={() => onChoose(brand.name)}
              />
            )
          );
        })}
      </ScrollView>
      <BrandSheet
        visible={isListing}
        brands={brands}
        onChoose={onChoose}
        onClose={() => setListing(false)}
      />
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {gap: CARD.gap, paddingHorizontal: space.gutter},
  card: {
    maxWidth: 240,
    padding: CARD.padding,
    paddingBottom: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  picture: {
    alignItems: 'center',
    marginBottom: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.picture,
  },
}));
