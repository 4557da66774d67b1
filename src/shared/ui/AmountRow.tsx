import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/metrics';
import type {ColorName} from '../theme/palette';
import {AppText} from './AppText';

type AmountRowProps = {label: string; value: string; color?: ColorName; strong?: boolean};

/** One line of a bill. */
export const AmountRow = memo(({label, value, color, strong}: AmountRowProps) => {
  const variant = strong ? 'heading' : 'body';
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText
        variant={variant}
        weight={strong ? 'bold' : 'regular'}
        color={color}
        style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} weight={strong ? 'bold' : 'medium'} color={color}>
        {value}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.gutter,
  },
  label: {flexGrow: 1, maxWidth: '100%'},
});
