import {createContext, type ReactNode, use, useMemo} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {DARK, LIGHT, type Palette} from './palette';

/** Enlarges text beyond the phone's own text size. */
export const TextScaleContext = createContext(1);

export type Theme = Palette & {
  /** The text size multiplier. It already includes the system's `fontScale`. */
  textScale: number;
  /** Text is so large for this screen that side-by-side parts should stack. */
  isLargeText: boolean;
};

const ThemeContext = createContext<Theme>({...LIGHT, textScale: 1, isLargeText: false});

const NARROWEST_ROW = 270;

export const ThemeProvider = ({children}: {children: ReactNode}): ReactNode => {
  const palette = useColorScheme() === 'dark' ? DARK : LIGHT;
  const {width, fontScale} = useWindowDimensions();
  const textScale = fontScale * use(TextScaleContext);
  const isLargeText = width / textScale < NARROWEST_ROW;
  const theme = useMemo(
    () => ({...palette, textScale, isLargeText}),
    [palette, textScale, isLargeText],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = (): Theme => use(ThemeContext);
