import type {ReactNode} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStyles} from '../theme/createStyles';
import {motion, radius, size, space} from '../theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

type SegmentedControlProps<Value> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode => {
  const styles = useStyles();
  const share = 100 / options.length;
  const offset = share * options.findIndex(option => option.value === value);
  const slide = useAnimatedStyle(() => ({
    left: withTiming(`${offset}%`, {duration: motion.tabsMs}),
  }));
  return (
    <View style={styles.track}>
      <View role="tablist" style={styles.segments}>
        <Animated.View style={[styles.thumb, {width: `${share}%`}, slide]} />
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.segment}>
              <AppText
                align="center"
                maxFontSizeMultiplier={options.length > 2 ? 1.2 : 1.6}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'secondary'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  track: {padding: 3, borderRadius: radius.card, backgroundColor: colors.field},
  segments: {flexDirection: 'row'},
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  segment: {flex: 1, minHeight: size.target, justifyContent: 'center', padding: space.xs},
}));
