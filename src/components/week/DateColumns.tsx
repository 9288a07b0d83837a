import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CELL_GAP } from './compareLayout';

interface DateColumnsProps {
  dates: readonly string[];
  renderColumn: (date: string) => ReactNode;
}

/** One row of Compare, with a column of equal width for each date. */
export default function DateColumns({
  dates,
  renderColumn,
}: DateColumnsProps): JSX.Element {
  return (
    <View style={styles.row}>
      {dates.map(date => (
        <View key={date} style={styles.column}>
          {renderColumn(date)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CELL_GAP },
  column: { flex: 1 },
});
