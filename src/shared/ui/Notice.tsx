import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {radius, size, space} from '../theme/metrics';
import {type Tone, TONES} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {useAnnouncement} from './announcements';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {type Action, TextButton} from './TextButton';

type NoticeProps = {
  tone: Tone;
  icon: LucideIcon;
  /** Bold words that lead the text. */
  title?: string;
  text?: string;
  /** Puts the text under the title. */
  stacked?: boolean;
  /** Set it in a footer, which does not scroll. It caps the text scale at `PINNED_MAX_SCALE`. */
  pinned?: boolean;
  action?: Action;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const PINNED_MAX_SCALE = 1.25;

/** A tinted pill that states one fact and, where there is one, its fix. */
export const Notice = ({
  tone,
  icon,
  title,
  text,
  stacked,
  pinned,
  action,
  trailing,
  style,
}: NoticeProps): ReactNode => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {ink, tint} = TONES[tone];
  useAnnouncement(tone === 'error' ? [title, text].filter(Boolean).join('\n') : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, {backgroundColor: colors[tint]}, style]}>
      <View style={[styles.message, action && styles.messageWithAction]}>
        <Icon glyph={icon} color={ink} size={20} />
        <AppText
          color={ink}
          maxFontSizeMultiplier={pinned ? PINNED_MAX_SCALE : undefined}
          style={styles.text}>
          {title ? <AppText weight="semibold">{title}</AppText> : null}
          {title && text ? (stacked ? '\n' : ' ') : null}
          {text}
        </AppText>
      </View>
      {action && <TextButton {...action} color={ink} />}
      {trailing}
    </View>
  );
};

const useStyles = createStyles(({isLargeText}) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.control,
  },
  message: {
    minHeight: size.target,
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  messageWithAction: {flexBasis: isLargeText ? '100%' : 0},
  text: {flex: 1},
}));
