import type {ReactNode} from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** Rows and cards shrink less than small controls. */
  wide?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Whatever can be tapped. It is a button unless given another role. */
export const Touchable = ({wide, role = 'button', style, ...rest}: TouchableProps): ReactNode => {
  const isStill = useReducedMotion();
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not present it as a control.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      {...rest}
      style={({pressed}) => [
        style,
        pressed && styles.dimmed,
        pressed && !isStill && (wide ? styles.nudged : styles.shrunk),
      ]}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: {opacity: 0.82},
  shrunk: {transform: [{scale: 0.92}]},
  nudged: {transform: [{scale: 0.98}]},
});
