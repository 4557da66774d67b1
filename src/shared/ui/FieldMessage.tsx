import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme/metrics';
import {useAnnouncement} from './announcements';
import {AppText} from './AppText';

/** The line under a control: its error or, without one, its hint. */
export const FieldMessage = ({error, hint}: {error?: string; hint?: string}): ReactNode => {
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      variant="meta"
      color={error ? 'error' : 'secondary'}
      style={styles.message}>
      {error || hint}
    </AppText>
  );
};

const styles = StyleSheet.create({message: {paddingHorizontal: space.xs}});
