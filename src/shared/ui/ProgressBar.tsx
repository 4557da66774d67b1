import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {motion, radius} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';

type ProgressBarProps = {label: string; value: number; max: number; color?: ColorName};

export const ProgressBar = ({
  label,
  value,
  max,
  color = 'selected',
}: ProgressBarProps): ReactNode => {
  const {colors} = useTheme();
  const percent = Math.floor(Math.min(value / max, 1) * 100);
  const growth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%`, {duration: motion.standardMs}),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: colors.track}]}>
      <Animated.View style={[styles.bar, {backgroundColor: colors[color]}, growth]} />
    </View>
  );
};

const styles = StyleSheet.create({bar: {height: 8, borderRadius: radius.pill, overflow: 'hidden'}});
