import {type ReactNode, useCallback} from 'react';
import {type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet} from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {space} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {Gradient} from './Gradient';

type ScrollTracking = {
  offset: SharedValue<number>;
  scrollProps: {
    onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
    scrollEventThrottle: number;
  };
};

/** Follows a list's position without re-rendering. Spread `scrollProps` on the list. */
export const useScrollTracking = (): ScrollTracking => {
  const offset = useSharedValue(0);
  const onScroll = useCallback(
    (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      offset.set(event.nativeEvent.contentOffset.y),
    [offset],
  );
  return {offset, scrollProps: {onScroll, scrollEventThrottle: 16}};
};

/** Keeps the status bar readable once a HeroHeader has scrolled away. Goes after the list. */
export const StatusBarShade = ({offset}: Pick<ScrollTracking, 'offset'>): ReactNode => {
  const {gradients} = useTheme();
  const {top} = useSafeAreaInsets();
  const fade = useAnimatedStyle(() => ({opacity: Math.min(Math.abs(offset.get()) / space.md, 1)}));
  return (
    <Animated.View style={[styles.shade, {height: top}, fade]}>
      <Gradient colors={gradients.hero.slice(0, 2)} direction="horizontal" />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  shade: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
});
