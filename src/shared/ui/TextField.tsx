import {useBottomSheetInternal} from '@gorhom/bottom-sheet';
import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {type ReactNode, type Ref, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, TextInput, type TextInputProps, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {radius, size, space} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {FONTS, TEXT_VARIANTS} from '../theme/typography';
import {AppText} from './AppText';
import {FieldMessage} from './FieldMessage';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Leaves the label to screen readers, as in a search box. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: LucideIcon;
  prefix?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

const TYPE = TEXT_VARIANTS.label;

export const TextField = ({
  label,
  hideLabel,
  error,
  hint,
  icon,
  prefix,
  trailing,
  style,
  secureTextEntry,
  ...input
}: TextFieldProps): ReactNode => {
  const {t} = useTranslation('common');
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  // A sheet rises above the keyboard only when it knows that the focus is inside it.
  const sheetKeyboard = useBottomSheetInternal(true)?.animatedKeyboardState;
  const {returnKeyType} = input;
  const keypadAction =
    returnKeyType === 'next' || returnKeyType === 'search' ? returnKeyType : 'done';

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <AppText aria-hidden variant="meta" weight="medium" color="secondary" style={styles.label}>
          {label}
        </AppText>
      )}
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon glyph={icon} color="secondary" size={20} />}
        {prefix ? <AppText variant="label">{prefix}</AppText> : null}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          secureTextEntry={secureTextEntry && !isRevealed}
          // iOS's number pads have no return key. React Native adds a button, in English by default.
          inputAccessoryViewButtonLabel={t(`keypad.${keypadAction}`)}
          {...input}
          onFocus={event => {
            const {target} = event.nativeEvent;
            sheetKeyboard?.set(state => ({...state, target}));
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={event => {
            const {target} = event.nativeEvent;
            sheetKeyboard?.set(state =>
              state.target === target ? {...state, target: undefined} : state,
            );
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            glyph={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            color="secondary"
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
};

const useStyles = createStyles(({colors, textScale}) => ({
  field: {gap: space.xs},
  label: {paddingHorizontal: space.xs},
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  focused: {borderColor: colors.accent, backgroundColor: colors.surface},
  invalid: {borderColor: colors.error},
  input: {
    flex: 1,
    minHeight: size.target,
    paddingLeft: 0,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: TYPE.size * Math.min(textScale, TYPE.maxScale),
  },
  multiline: {minHeight: 76, paddingVertical: space.gutter, textAlignVertical: 'top'},
}));
