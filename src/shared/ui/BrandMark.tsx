import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {AppText} from './AppText';

type BrandProps = {size?: number; color?: ColorName};

/** A tilted capsule whose upper half is a leaf. */
export const BrandMark = ({size = 30, color = 'onFill'}: BrandProps): ReactNode => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G transform="rotate(45 24 24)" fill={colors[color]}>
          <Path d="M14 24C11.5 14.5 17 6.5 24 1c7 5.5 12.5 13.5 10 23H24.9V21.4L30 15.4L24.7 19.1L24 7.5L23.5 14.7L19.2 11.7L23.4 16.9L23.1 24z" />
          <Path d="M14 26.5h20V35a10 10 0 0 1-20 0z" opacity={0.7} />
        </G>
      </Svg>
    </View>
  );
};

export const Wordmark = ({size = 30, color = 'onFill'}: BrandProps): ReactNode => (
  <View accessible role="img" aria-label="Patli" style={styles.row}>
    <BrandMark size={size} color={color} />
    <AppText weight="bold" color={color} style={{fontSize: size * 0.87, lineHeight: size * 1.1}}>
      patli
    </AppText>
  </View>
);

const styles = StyleSheet.create({row: {flexDirection: 'row', alignItems: 'center', gap: 6}});
