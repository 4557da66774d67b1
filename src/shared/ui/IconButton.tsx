import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {radius, size} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {Icon} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type IconButtonProps = Omit<TouchableProps, 'children' | 'onPress'> & {
  glyph: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  fill?: ColorName;
  ground?: ColorName;
  iconSize?: number;
};

export const IconButton = ({
  glyph,
  label,
  onPress,
  color,
  fill,
  ground,
  iconSize,
  style,
  ...rest
}: IconButtonProps): ReactNode => {
  const {colors} = useTheme();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.circle, ground && {backgroundColor: colors[ground]}, style]}>
      <Icon glyph={glyph} color={rest.disabled ? 'outline' : color} fill={fill} size={iconSize} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
