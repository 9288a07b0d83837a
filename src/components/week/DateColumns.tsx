import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CELL_GAP } from './compareLayout';
import type { DateColumn } from './useDateColumns';

interface DateColumnsProps {
  columns: readonly DateColumn[];
  renderColumn: (column: DateColumn, index: number) => ReactNode;
}

/** One row of Compare, with a column of equal width for each date. */
export default function DateColumns({
  columns,
  renderColumn,
}: DateColumnsProps): JSX.Element {
  return (
    <View style={styles.row}>
      {columns.map((column, index) => (
        <View key={column.date} style={styles.column}>
          {renderColumn(column, index)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1 },
});
