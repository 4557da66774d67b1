import type {ReactNode} from 'react';
import {Platform, type StyleProp, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Path} from 'react-native-svg';
import {createStyles} from '../theme/createStyles';
import {radius, space} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {Backdrop, Gradient} from './Gradient';
import {TitleBar, type TitleBarProps} from './TitleBar';
import {Touchable} from './Touchable';

const CURVE = 18;
/** Covers the gap that opens above the header while an iOS list bounces. */
const OVERSCROLL_HEIGHT = 480;

type HeroHeaderProps = Partial<TitleBarProps> & {children?: ReactNode};

/** The gradient header with a curved edge. Its Screen takes `darkTop`. */
export const HeroHeader = ({title, children, ...bar}: HeroHeaderProps): ReactNode => {
  const styles = useStyles();
  const {colors, gradients} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.hero, {paddingTop: top}]}>
      {Platform.OS === 'ios' && (
        <View style={styles.overscroll}>
          <Gradient colors={gradients.hero.slice(0, 2)} direction="horizontal" />
        </View>
      )}
      <Gradient colors={gradients.hero} />
      <View style={styles.curve}>
        <Backdrop>
          <Path d="M0 0Q50 186 100 0V100H0z" fill={colors.canvas} />
        </Backdrop>
      </View>
      {title !== undefined && <TitleBar {...bar} title={title} color="onFill" />}
      <View style={styles.content}>{children}</View>
    </View>
  );
};

type HeroPanelProps = {onPress?: () => void; style?: StyleProp<ViewStyle>; children: ReactNode};

/** A dark row that gives small text on the gradient enough contrast. */
export const HeroPanel = ({onPress, style, children}: HeroPanelProps): ReactNode => {
  const look = [useStyles().panel, style];
  return onPress ? (
    <Touchable wide onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  ) : (
    <View style={look}>{children}</View>
  );
};

const useStyles = createStyles(({colors, gradients}) => ({
  hero: {paddingBottom: CURVE + 14, backgroundColor: gradients.hero[0]},
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
  },
  curve: {position: 'absolute', left: 0, right: 0, bottom: -1, height: CURVE + 1},
  content: {gap: 10, paddingHorizontal: space.md},
  panel: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.control,
    backgroundColor: colors.heroPanel,
  },
}));
