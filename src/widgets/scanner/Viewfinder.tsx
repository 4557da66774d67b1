import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {createStyles} from '../../shared/theme/createStyles';
import {radius, space} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeProvider';
import {useAnnouncement} from '../../shared/ui/announcements';
import {AppText} from '../../shared/ui/AppText';
import {Spinner} from '../../shared/ui/Spinner';

const WIDEST = 320;
const ARM = 16;
const STROKE = 4;
/** As a hexadecimal alpha. White text keeps its contrast over a white wall. */
export const SHADE = 'A8';

/** The four corners of a rounded rectangle, clockwise, each with a straight arm at both ends. */
const corners = (width: number, height: number): string[] => {
  const r = radius.control;
  const [near, right, bottom] = [STROKE / 2, width - STROKE / 2, height - STROKE / 2];
  const arc = `a${r} ${r} 0 0 1`;
  return [
    `${near} ${near + r + ARM}v${-ARM}${arc} ${r} ${-r}h${ARM}`,
    `${right - r - ARM} ${near}h${ARM}${arc} ${r} ${r}v${ARM}`,
    `${right} ${bottom - r - ARM}v${ARM}${arc} ${-r} ${r}h${-ARM}`,
    `${near + r + ARM} ${bottom}h${-ARM}${arc} ${-r} ${-r}v${-ARM}`,
  ];
};

/** Shades the camera's picture around a window of a barcode's shape. */
export const Viewfinder = ({isLookingUp}: {isLookingUp: boolean}): ReactNode => {
  const {t} = useTranslation('search', {keyPrefix: 'scanner'});
  const styles = useStyles();
  const {colors} = useTheme();
  const width = Math.min(useWindowDimensions().width - 3 * space.xl, WIDEST);
  const height = Math.round(width * 0.6);
  const outline = corners(width, height);
  const status = t(isLookingUp ? 'lookingUp' : 'aim');
  useAnnouncement(status);

  return (
    <View style={styles.overlay}>
      <View style={styles.shade} />
      <View aria-hidden style={styles.row}>
        <View style={styles.shade} />
        <Svg width={width} height={height}>
          <Path
            d={`M0 0H${width}V${height}H0zM${outline.join('L')}z`}
            fill={colors.night + SHADE}
            fillRule="evenodd"
          />
          <Path
            d={`M${outline.join('M')}`}
            fill="none"
            stroke={isLookingUp ? colors.accent : colors.onFill}
            strokeWidth={STROKE}
            strokeLinecap="round"
          />
          <Path
            d={`M${space.xl} ${height / 2}H${width - space.xl}`}
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.shade} />
      </View>
      <View style={[styles.shade, styles.below]}>
        <AppText variant="item" weight="medium" color="onFill" align="center">
          {status}
        </AppText>
        <View style={styles.wait}>{isLookingUp && <Spinner color="onFill" />}</View>
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  // Taps and pinches must reach the camera beneath, to focus and zoom.
  overlay: {flexGrow: 1, pointerEvents: 'none'},
  shade: {flexGrow: 1, backgroundColor: colors.night + SHADE},
  row: {flexDirection: 'row'},
  below: {gap: space.sm, padding: space.lg},
  wait: {height: space.xl},
}));
