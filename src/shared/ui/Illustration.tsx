import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {type Hue, HUES} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {IconBadge} from './IconBadge';

/** An icon in a scatter of capsules and leaves: the picture of an empty, failed or finished state. */
export const Illustration = ({glyph, hue}: {glyph: LucideIcon; hue: Hue}): ReactNode => {
  const {colors, isLargeText} = useTheme();
  // At large text sizes the full drawing would push the state's action off the screen.
  if (isLargeText) {
    return (
      <View style={styles.compact}>
        <IconBadge glyph={glyph} hue={hue} />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.scene}>
      <Svg width={220} height={168} style={styles.scatter}>
        <Circle cx={110} cy={80} r={76} fill={HUES[hue]} opacity={0.07} />
        <Ellipse cx={110} cy={152} rx={46} ry={6} fill={colors.text} opacity={0.06} />
        <Rect x={58} y={28} width={104} height={104} rx={35} fill={colors.surface} />
        <G transform="translate(30 46) rotate(-40)">
          <Rect x={-17} y={-8} width={34} height={16} rx={8} fill={HUES.violet} opacity={0.3} />
          <Path d="M0 -8h9a8 8 0 0 1 0 16h-9z" fill={HUES.violet} />
        </G>
        <Path d="M178 128c-3-17 8-27 26-26 1 18-9 29-26 26z" fill={HUES.teal} opacity={0.75} />
        <Path d="M176 130l17-17" stroke={colors.surface} strokeWidth={2} strokeLinecap="round" />
        <Path d="M188 26v16m-8-8h16" stroke={HUES.blue} strokeWidth={5} strokeLinecap="round" />
        <Circle cx={32} cy={118} r={6} fill={HUES.yellow} />
        <Circle cx={208} cy={70} r={3.5} fill={HUES.pink} opacity={0.7} />
      </Svg>
      <IconBadge glyph={glyph} hue={hue} size={104} />
    </View>
  );
};

const styles = StyleSheet.create({
  scene: {width: 220, height: 168, alignSelf: 'center', alignItems: 'center', paddingTop: 28},
  compact: {alignSelf: 'center'},
  scatter: {position: 'absolute', top: 0, left: 0},
});
