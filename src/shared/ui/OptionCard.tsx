import type {LucideIcon} from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {radius, space} from '../theme/metrics';
import {useTheme} from '../theme/ThemeProvider';
import {Captioned} from './Captioned';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

type OptionCardProps = {
  title: string;
  caption?: string;
  icon?: LucideIcon;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Shown inside the card while it is selected. */
  children?: ReactNode;
};

/** One of several choices. */
export const OptionCard = ({
  title,
  caption,
  icon,
  selected,
  disabled,
  onPress,
  children,
}: OptionCardProps): ReactNode => {
  const styles = useStyles();
  const {isLargeText} = useTheme();
  return (
    <View style={[styles.card, selected && styles.selected, disabled && styles.disabled]}>
      <Touchable
        wide
        role="radio"
        aria-checked={selected}
        disabled={disabled}
        onPress={() => onPress()}
        style={styles.row}>
        {icon && !isLargeText && <Icon glyph={icon} color={disabled ? 'quiet' : 'link'} />}
        <Captioned title={title} caption={caption} color={disabled ? 'secondary' : 'text'} />
        {!disabled && (
          <Icon
            glyph={selected ? CircleCheck : Circle}
            color={selected ? 'link' : 'quiet'}
            size={24}
          />
        )}
      </Touchable>
      {selected && children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  card: {
    borderWidth: 2,
    borderColor: colors.track,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.accent},
  disabled: {borderColor: colors.field, backgroundColor: colors.canvas},
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gutter,
    paddingHorizontal: space.md,
    paddingVertical: 11,
  },
  extra: {gap: space.gutter, padding: space.gutter, paddingTop: 0},
}));
