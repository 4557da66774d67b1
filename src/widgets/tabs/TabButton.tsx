import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import Search from 'lucide-react-native/icons/search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Tab} from '../../features/navigation/routes';
import {selectCartCount} from '../../features/redux/cartSlice';
import {useAppSelector} from '../../features/redux/store';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Touchable} from '../../shared/ui/Touchable';

const GLYPHS = {Home: House, Search, Cart: ShoppingBag, Favourites: Heart, Account: UserRound};
const LARGEST_COUNT = 99;

type TabButtonProps = {tab: Tab; isSelected: boolean; onPress: () => void};

export const TabButton = ({tab, isSelected, onPress}: TabButtonProps): ReactNode => {
  const {t} = useTranslation();
  const styles = useStyles();
  const count = useAppSelector(state => (tab === 'Cart' ? selectCartCount(state) : 0));
  const label = t(`tabs.${tab}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={count > 0 ? `${label}, ${t('items', {count})}` : label}
      onPress={onPress}
      style={styles.tab}>
      <View style={styles.icon}>
        <Icon
          glyph={GLYPHS[tab]}
          size={24}
          color={isSelected ? 'link' : 'quiet'}
          fill={isSelected && tab !== 'Home' && tab !== 'Cart' ? 'linkTint' : undefined}
        />
        {count > 0 && (
          <View style={styles.count}>
            <AppText
              variant="caption"
              weight="bold"
              color="onFill"
              maxFontSizeMultiplier={1}
              numberOfLines={1}>
              {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? 'link' : 'secondary'}
        maxFontSizeMultiplier={1.05}
        numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStyles(({colors}) => ({
  tab: {flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: 2},
  // In a column, Yoga limits an absolute child to its parent's width, which truncates "99+".
  icon: {flexDirection: 'row'},
  count: {
    position: 'absolute',
    top: -5,
    left: 15,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.offerFill,
  },
}));
