import {useIsFocused} from '@react-navigation/native';
import {createContext, type ReactNode} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';

type ScreenProps = {
  /** The top of the screen is a gradient or a camera, so the status bar must be light. */
  darkTop?: boolean;
  ground?: ColorName;
  children: ReactNode;
};

/** The enclosing Screen's `darkTop`. */
export const DarkTopContext = createContext(false);

const FocusedStatusBar = ({isLight}: {isLight: boolean}): ReactNode =>
  useIsFocused() && <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />;

/** The root of every route: a header, then content, then an optional ScreenFooter. */
export const Screen = ({darkTop = false, ground = 'canvas', children}: ScreenProps): ReactNode => {
  const {colors, isDark} = useTheme();
  return (
    <View style={[styles.screen, {backgroundColor: colors[ground]}]}>
      <FocusedStatusBar isLight={darkTop || isDark} />
      <DarkTopContext value={darkTop}>{children}</DarkTopContext>
    </View>
  );
};

const styles = StyleSheet.create({screen: {flex: 1}});
