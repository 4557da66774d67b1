import {CATEGORIES, type Category} from '@patli/domain';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CATEGORY_LOOKS} from '../../features/catalogue/categoryLooks';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {AppText} from '../../shared/ui/AppText';
import {IconBadge} from '../../shared/ui/IconBadge';
import {Touchable} from '../../shared/ui/Touchable';

const TILES = CATEGORIES.filter(category => category !== 'personal_care');

/** Holds the longest one-word name at normal text size. */
const NARROWEST_TILE = 106;

export const CategoryTiles = (): ReactNode => {
  const {t} = useTranslation('catalogue');
  const styles = useStyles();
  const navigation = useNavigation();
  const open = (category: Category): void =>
    category === 'dermocosmetic'
      ? navigation.navigate('Dermocosmetics')
      : navigation.navigate('Category', {category});
  const minWidth = NARROWEST_TILE * Math.min(useTheme().textScale, 2);
  return (
    <View style={styles.tiles}>
      {TILES.map(category => {
        const {icon, ...look} = CATEGORY_LOOKS[category];
        return (
          <Touchable
            key={category}
            onPress={() => open(category)}
            style={[styles.tile, {minWidth}]}>
            <IconBadge glyph={icon} {...look} />
            <AppText variant="meta" weight="medium" style={styles.name}>
              {t(`categories.${category}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStyles(({colors, isLargeText}) => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, paddingHorizontal: space.gutter},
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '30%',
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    columnGap: space.gutter,
    rowGap: space.xs,
    paddingVertical: 11,
    paddingHorizontal: isLargeText ? space.gutter : 0,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  name: {flexShrink: 1, textAlign: isLargeText ? 'left' : 'center'},
}));
