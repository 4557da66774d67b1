import type {Product} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {HUES} from '../../shared/theme/palette';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {Gradient} from '../../shared/ui/Gradient';
import {useCardLayout} from '../product/cardLayout';
import {PackGroup} from './PackGroup';

const BLUSH = [HUES.orange, HUES.pink, HUES.violet];
const STRENGTHS = [0.12, 0.2, 0.38];

export const BoutiqueWindow = ({
  products,
}: {
  products: readonly Product[] | undefined;
}): ReactNode => {
  const {t} = useTranslation('search', {keyPrefix: 'boutique'});
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const {isLargeText} = useTheme();
  const {isStacked} = useCardLayout();
  const oneOfEachBrand = products?.filter(
    (product, index) => products.findIndex(({brand}) => brand === product.brand) === index,
  );
  return (
    <View style={styles.window}>
      <Gradient colors={BLUSH} opacities={STRENGTHS} />
      <View style={styles.halo} />
      <View style={styles.words}>
        <AppText variant={isStacked ? 'heading' : 'title'} weight="bold">
          {t('headline')}
        </AppText>
        {!isLargeText && <AppText variant="meta">{t('tagline')}</AppText>}
      </View>
      <PackGroup products={oneOfEachBrand} height={Math.min(width * 0.36, 160)} />
    </View>
  );
};

const useStyles = createStyles(({colors, isLargeText}) => ({
  window: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'flex-end' : 'center',
    marginHorizontal: space.gutter,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: isLargeText ? space.lg : space.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  halo: {
    position: 'absolute',
    right: -24,
    bottom: -72,
    width: 220,
    height: 220,
    borderRadius: radius.pill,
    opacity: 0.4,
    backgroundColor: colors.surface,
  },
  words: {...(isLargeText ? {alignSelf: 'stretch'} : {flex: 1}), gap: 6},
}));
