import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../shared/theme/metrics';
import {CARD} from './cardLayout';

type GridRowProps = {columnCount: number; renderCell: (columnIndex: number) => ReactNode};

export const GridRow = ({columnCount, renderCell}: GridRowProps): ReactNode => (
  <View style={styles.row}>
    {Array.from({length: columnCount}, (_, columnIndex) => (
      <View key={columnIndex} style={styles.cell}>
        {renderCell(columnIndex)}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: CARD.gap,
    paddingHorizontal: space.gutter,
    paddingBottom: CARD.gap,
  },
  cell: {flex: 1},
});
