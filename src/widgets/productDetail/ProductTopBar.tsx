import type {Product} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles} from '../../shared/theme/createStyles';
import {size, space} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {BackButton} from '../../shared/ui/TitleBar';
import {HeartButton} from '../product/HeartButton';

type ProductTopBarProps = {product: Product | undefined; offset: SharedValue<number>};

const FADE_OVER = [40, 110];
const LONGEST_TITLE = 36;

/** A name is shown whole or not at all, since its end is usually the strength. */
const titleOf = ({name, brand}: Product): string => (name.length > LONGEST_TITLE ? brand : name);

/** Back and the heart float over the gallery, and gain a bar as it scrolls away. */
export const ProductTopBar = ({product, offset}: ProductTopBarProps): ReactNode => {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + space.xs;
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get(), FADE_OVER, [0, 1], 'clamp'),
  }));
  return (
    <View style={[styles.bar, {paddingTop}]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.ground, {paddingTop}, fade]}>
        <AppText variant="item" align="center" numberOfLines={2} maxFontSizeMultiplier={1.1}>
          {product && titleOf(product)}
        </AppText>
      </Animated.View>
      <BackButton ground="surface" />
      {product && <HeartButton product={product} ground="surface" />}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
    pointerEvents: 'box-none',
  },
  ground: {
    justifyContent: 'center',
    paddingHorizontal: size.target + space.md,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.field,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
