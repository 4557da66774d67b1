import {StyleSheet} from 'react-native';
import {type Theme, useTheme} from './ThemeProvider';

/** Makes a hook for a stylesheet that depends on the theme. Each theme's sheet is built once. */
export const createStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): (() => Styles) => {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let sheet = sheets.get(theme);
    if (!sheet) sheets.set(theme, (sheet = StyleSheet.create(build(theme))));
    return sheet;
  };
};
