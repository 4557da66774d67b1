import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';
import {size} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export type Action = {label: string; onPress: () => void; spokenLabel?: string};

type TextButtonProps = Action & {
  color?: ColorName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const TextButton = ({
  label,
  onPress,
  spokenLabel,
  color = 'link',
  disabled,
  style,
}: TextButtonProps): ReactNode => (
  <Touchable
    aria-label={spokenLabel}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.target, style]}>
    <AppText weight="semibold" align="center" color={disabled ? 'secondary' : color}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  target: {
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
