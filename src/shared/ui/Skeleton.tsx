import {type ReactNode, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {type DimensionValue, type StyleProp, View, type ViewStyle} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {motion} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';

type ShimmerProps = {children: ReactNode; style?: StyleProp<ViewStyle>};

/** Wraps a whole skeleton, so that one animation and one "Loading" serve all of its bones. */
export const Shimmer = ({children, style}: ShimmerProps): ReactNode => {
  const {t} = useTranslation('common');
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: motion.shimmerMs / 2}), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={[style, pulse]}>
      {children}
    </Animated.View>
  );
};

type BoneProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export const Bone = ({width, height = 14, radius = 8, style}: BoneProps): ReactNode => {
  const {colors} = useTheme();
  return (
    <View style={[{width, height, borderRadius: radius, backgroundColor: colors.track}, style]} />
  );
};
