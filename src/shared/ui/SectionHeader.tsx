import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {size, space} from '../theme/metrics';
import {AppText} from './AppText';
import {type Action, TextButton} from './TextButton';

/** Names a section that lies on the canvas. */
export const SectionHeader = ({title, action}: {title: string; action?: Action}): ReactNode => (
  <View style={styles.row}>
    <AppText role="heading" variant="heading" style={styles.title}>
      {title}
    </AppText>
    {action && <TextButton {...action} />}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.gutter,
    paddingHorizontal: space.md,
  },
  title: {flexGrow: 1, maxWidth: '100%'},
});
