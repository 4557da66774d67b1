import type {ThemeOptions} from '@mui/material';
import {controlStyles} from './controlStyles';
import {surfaceStyles} from './surfaceStyles';
import {DARK, LIGHT, type Palette as PatliPalette} from './tokens';

declare module '@mui/material/styles' {
  /* eslint-disable @typescript-eslint/consistent-type-definitions -- Only interfaces merge. */
  interface Palette {
    patli: PatliPalette;
  }
  interface PaletteOptions {
    patli?: PatliPalette;
  }
  /* eslint-enable @typescript-eslint/consistent-type-definitions */
}

const themeOf = (patli: PatliPalette): ThemeOptions => {
  const {colors} = patli;
  return {
    palette: {
      patli,
      mode: patli.isDark ? 'dark' : 'light',
      primary: {main: colors.link},
      secondary: {main: colors.club},
      success: {main: colors.success},
      warning: {main: colors.warning},
      error: {main: colors.error},
      info: {main: colors.link},
      divider: colors.field,
      background: {default: colors.canvas, paper: colors.surface},
      text: {primary: colors.text, secondary: colors.secondary, disabled: colors.secondary},
      action: {active: colors.secondary},
    },
    typography: {
      fontFamily: 'Figtree, sans-serif',
      h1: {fontSize: '1.75rem', fontWeight: 700, lineHeight: 1.2},
      h2: {fontSize: '1.125rem', fontWeight: 600, lineHeight: 1.3},
      body1: {fontSize: '0.9375rem', lineHeight: 1.4},
      body2: {fontSize: '0.875rem', lineHeight: 1.35},
      caption: {fontSize: '0.8125rem', lineHeight: 1.35},
      button: {fontSize: '0.9375rem', fontWeight: 600, textTransform: 'none'},
    },
    components: {...controlStyles(patli), ...surfaceStyles(patli)},
  };
};

export const lightTheme = themeOf(LIGHT);
export const darkTheme = themeOf(DARK);
