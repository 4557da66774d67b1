import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../theme/metrics';
import type {Hue} from '../theme/palette';
import {useTheme} from '../theme/ThemeProvider';
import {useAnnouncement} from './announcements';
import {AppText} from './AppText';
import {Button} from './Button';
import {Illustration} from './Illustration';
import {type Action, TextButton} from './TextButton';

type EmptyStateProps = {
  icon: LucideIcon;
  hue: Hue;
  title: string;
  text: string;
  action?: Action & {icon?: LucideIcon; loading?: boolean};
  secondaryAction?: Action;
  /** Set it inside something that already scrolls. Otherwise it fills the screen and scrolls. */
  inline?: boolean;
};

/** A picture, a sentence and a way forward. */
export const EmptyState = ({
  icon,
  hue,
  title,
  text,
  action,
  secondaryAction,
  inline,
}: EmptyStateProps): ReactNode => {
  useAnnouncement(title);
  const {isLargeText} = useTheme();
  const content = (
    <View style={[styles.content, isLargeText && styles.compactContent]}>
      <Illustration glyph={icon} hue={hue} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {text}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
  if (inline) return content;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {content}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  page: {flexGrow: 1, justifyContent: 'center'},
  content: {width: '100%', maxWidth: 360, alignSelf: 'center', gap: space.sm, padding: space.xl},
  compactContent: {padding: space.md},
  action: {marginTop: space.gutter},
});
