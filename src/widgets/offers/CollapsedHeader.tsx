import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {interpolate, type SharedValue, useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {Gradient} from '../../shared/ui/Gradient';
import {TitleBar} from '../../shared/ui/TitleBar';

const FADE_START_OFFSET = 40;
const FADE_END_OFFSET = 72;

type CollapsedHeaderProps = {title: string; offset: SharedValue<number>};

/** Keeps `title` and Back in view once the list's HeroHeader has scrolled away. */
export const CollapsedHeader = ({title, offset}: CollapsedHeaderProps): ReactNode => {
  const {gradients} = useTheme();
  const {top} = useSafeAreaInsets();
  const fade = useAnimatedStyle(() => ({
    display: offset.get() > FADE_START_OFFSET ? 'flex' : 'none',
    opacity: interpolate(offset.get(), [FADE_START_OFFSET, FADE_END_OFFSET], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View style={[styles.header, {paddingTop: top}, fade]}>
      <Gradient colors={gradients.hero.slice(0, 2)} direction="horizontal" />
      <TitleBar title={title} color="onFill" />
    </Animated.View>
  );
};

const styles = StyleSheet.create({header: {position: 'absolute', top: 0, left: 0, right: 0}});
