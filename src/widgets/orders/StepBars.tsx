import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyles} from '../../shared/theme/createStyles';
import {radius} from '../../shared/theme/metrics';

/** Pictures progress that the text beside it already states. */
export const StepBars = ({done, total}: {done: number; total: number}): ReactNode => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({length: total}, (_, index) => (
        <View key={index} style={[styles.bar, index < done && styles.done]} />
      ))}
    </View>
  );
};

const useStyles = createStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: 6},
  bar: {flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.track},
  done: {backgroundColor: colors.selected},
}));
