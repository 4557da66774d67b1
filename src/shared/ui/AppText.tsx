import {createContext, type ReactNode, type Ref, use} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';
import type {ColorName} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {FONTS, type FontWeight, TEXT_VARIANTS, type TextVariant} from '../theme/typography';

type AppTextProps = Omit<TextProps, 'allowFontScaling'> & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  struck?: boolean;
  ref?: Ref<Text>;
};

const InsideTextContext = createContext(false);

/** All text. Inside another AppText it inherits whatever it does not set. */
export const AppText = ({
  variant,
  color,
  weight,
  align,
  struck,
  maxFontSizeMultiplier,
  style,
  children,
  ...rest
}: AppTextProps): ReactNode => {
  const {colors, textScale} = useTheme();
  const inherits = use(InsideTextContext);
  const type = variant || !inherits ? TEXT_VARIANTS[variant ?? 'body'] : null;

  const look: TextStyle = {};
  if (type) {
    // Scaled here, because Android applies maxFontSizeMultiplier to fontSize but not to lineHeight.
    const scale = Math.min(textScale, maxFontSizeMultiplier ?? type.maxScale);
    look.fontFamily = FONTS[type.weight];
    look.fontSize = type.size * scale;
    look.lineHeight = type.line * scale;
  }
  if (weight) look.fontFamily = FONTS[weight];
  if (color || !inherits) look.color = colors[color ?? 'text'];
  if (align) look.textAlign = align;
  if (struck) look.textDecorationLine = 'line-through';

  return (
    <Text {...rest} allowFontScaling={false} style={[look, style]}>
      {typeof children === 'object' ? (
        <InsideTextContext value>{children}</InsideTextContext>
      ) : (
        children
      )}
    </Text>
  );
};
