import {memo, type ReactNode, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

type GradientProps = {
  colors: readonly string[];
  opacities?: readonly number[];
  direction?: 'diagonal' | 'horizontal';
};

/** A drawing stretched behind its parent's content. The parent clips it. */
export const Backdrop = ({children}: {children: ReactNode}): ReactNode => (
  <View aria-hidden style={styles.behind}>
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      {children}
    </Svg>
  </View>
);

export const Gradient = memo(({colors, opacities, direction = 'diagonal'}: GradientProps) => {
  const id = useId();
  return (
    <Backdrop>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={1} y2={direction === 'diagonal' ? 1 : 0}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${id})`} />
    </Backdrop>
  );
});

const styles = StyleSheet.create({
  behind: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});
