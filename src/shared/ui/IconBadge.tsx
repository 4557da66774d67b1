import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Hue} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {Wash} from './Wash';

// Corner radii clockwise from the top left, as shares of the badge's size.
const SHAPES = {
  square: [0.34, 0.34, 0.34, 0.34],
  circle: [0.5, 0.5, 0.5, 0.5],
  leaf: [0.42, 0.14, 0.42, 0.14],
  drop: [0.5, 0.5, 0.14, 0.5],
  petal: [0.14, 0.42, 0.14, 0.42],
} as const;
export type BadgeShape = keyof typeof SHAPES;

type IconBadgeProps = {glyph: LucideIcon; hue: Hue; shape?: BadgeShape; size?: number};

export const IconBadge = ({
  glyph: Glyph,
  hue,
  shape = 'square',
  size = 48,
}: IconBadgeProps): ReactNode => {
  const {inks} = useTheme();
  const [topLeft, topRight, bottomRight, bottomLeft] = SHAPES[shape];
  const outline = {
    width: size,
    height: size,
    borderTopLeftRadius: topLeft * size,
    borderTopRightRadius: topRight * size,
    borderBottomRightRadius: bottomRight * size,
    borderBottomLeftRadius: bottomLeft * size,
  };
  return (
    <Wash aria-hidden hue={hue} style={outline}>
      <View style={styles.centre}>
        <Glyph color={inks[hue]} size={Math.round(size / 2)} strokeWidth={size > 72 ? 1.6 : 2} />
      </View>
    </Wash>
  );
};

const styles = StyleSheet.create({
  centre: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
