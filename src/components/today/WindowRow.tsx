import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../common/useIsCompactLayout';

interface WindowRowProps {
  morning: ReactNode;
  evening: ReactNode;
}

/** Two columns of equal width, or one column on a narrow screen and with large text. */
export default function WindowRow({
  morning,
  evening,
}: WindowRowProps): JSX.Element {
  const hasColumns = !useIsCompactLayout();
  return (
    <View style={[styles.container, hasColumns && styles.row]}>
      <View style={hasColumns && styles.column}>{morning}</View>
      <View style={hasColumns && styles.column}>{evening}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10 },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
