/** For badges and backdrops, always as a thin wash. */
export const HUES = {
  red: '#F52121',
  orange: '#FF8000',
  yellow: '#FFCC00',
  green: '#74B700',
  teal: '#00BE9E',
  blue: '#238EEB',
  indigo: '#4638FF',
  violet: '#8454D4',
  pink: '#D848CE',
} as const;
export type Hue = keyof typeof HUES;

const fills = {
  accent: '#238EEB',
  selected: '#1F74C4',
  offerFill: '#B0179F',
  clubFill: '#8454D4',
  errorFill: '#C81616',
  bolt: '#FFCC00',
  /** Text and icons on any fill or gradient. */
  onFill: '#FFFFFF',
  /** Small text on the header's gradient sits on this. */
  heroPanel: '#1D1A4966',
  night: '#100E26',
  transparent: '#00000000',
};

const lightColors = {
  ...fills,
  canvas: '#F7F6FB',
  surface: '#FFFFFF',
  field: '#F1F0F9',
  track: '#E8E7F2',
  text: '#1D1A49',
  secondary: '#646289',
  quiet: '#8684A8',
  outline: '#C7C6D9',
  scrim: '#1D1A4966',
  onToast: '#86C2FA',
  link: '#0F68B8',
  linkTint: '#E4F1FD',
  offer: '#B0179F',
  offerTint: '#FBECFA',
  club: '#6B3BC0',
  clubTint: '#F3EDFD',
  success: '#437000',
  successTint: '#F0F7E4',
  warning: '#A84F00',
  warningTint: '#FFF2E3',
  error: '#C81616',
  errorTint: '#FEECEC',
};
export type ColorName = keyof typeof lightColors;

export type Palette = {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** What is drawn on each hue's wash. */
  inks: Record<Hue, string>;
  gradients: Record<'button' | 'hero', readonly string[]>;
};

const button = ['#8454D4', '#1F74C4', '#8454D4'];

export const LIGHT: Palette = {
  isDark: false,
  colors: lightColors,
  inks: {
    red: '#C81616',
    orange: '#A84F00',
    yellow: '#806400',
    green: '#437000',
    teal: '#00705D',
    blue: '#0F68B8',
    indigo: '#3A2ED6',
    violet: '#6B3BC0',
    pink: '#B0179F',
  },
  gradients: {button, hero: ['#7A3FD8', '#3F86E6', '#A995F7']},
};

export const DARK: Palette = {
  isDark: true,
  colors: {
    ...fills,
    canvas: '#100E26',
    surface: '#1B1938',
    field: '#282550',
    track: '#343160',
    text: '#F3F2FC',
    secondary: '#B4B2D4',
    quiet: '#9391B8',
    outline: '#55527F',
    scrim: '#000000A0',
    onToast: '#0F68B8',
    link: '#86C2FA',
    linkTint: '#1C3059',
    offer: '#F59BEA',
    offerTint: '#3D2153',
    club: '#C6ABFA',
    clubTint: '#31255B',
    success: '#A8D95F',
    successTint: '#26342B',
    warning: '#FFB86B',
    warningTint: '#402A2E',
    error: '#FF9A9A',
    errorTint: '#431B35',
  },
  inks: {
    red: '#FF9A9A',
    orange: '#FFB86B',
    yellow: '#FFDF5E',
    green: '#A8D95F',
    teal: '#5FE3CC',
    blue: '#86C2FA',
    indigo: '#B1ABFF',
    violet: '#C6ABFA',
    pink: '#F59BEA',
  },
  gradients: {button, hero: ['#4E259C', '#24579F', '#5E4DB0']},
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error' | 'club' | 'offer';

export const TONES: Record<Tone, {ink: ColorName; tint: ColorName}> = {
  neutral: {ink: 'secondary', tint: 'field'},
  info: {ink: 'link', tint: 'linkTint'},
  success: {ink: 'success', tint: 'successTint'},
  warning: {ink: 'warning', tint: 'warningTint'},
  error: {ink: 'error', tint: 'errorTint'},
  club: {ink: 'club', tint: 'clubTint'},
  offer: {ink: 'offer', tint: 'offerTint'},
};
