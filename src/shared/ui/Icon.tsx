import type {LucideIcon} from 'lucide-react-native';
import {memo} from 'react';
import {size as sizes} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';

type IconProps = {glyph: LucideIcon; color?: ColorName; fill?: ColorName; size?: number};

export const Icon = memo(({glyph: Glyph, color = 'text', fill, size = sizes.icon}: IconProps) => {
  const {colors} = useTheme();
  return (
    <Glyph aria-hidden color={colors[color]} fill={fill ? colors[fill] : 'none'} size={size} />
  );
});
