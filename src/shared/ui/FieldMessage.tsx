import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme/metrics';
import {AppText} from './AppText';

/** The line under a control: its error or, without one, its hint. */
export const FieldMessage = ({error, hint}: {error?: string; hint?: string}): ReactNode =>
  error || hint ? (
    <AppText
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="meta"
      color={error ? 'error' : 'secondary'}
      style={styles.message}>
      {error || hint}
    </AppText>
  ) : null;

const styles = StyleSheet.create({message: {paddingHorizontal: space.xs}});
