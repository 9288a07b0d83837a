import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEK_DAY_COUNT } from '../../domain/access';
import {
  CELL_GAP,
  CELL_HEIGHT,
  CELL_RADIUS,
  gridStyles,
} from './compareLayout';
import NamedSkeleton from './NamedSkeleton';

interface SkeletonCellsProps {
  /** The name of the content that is loading. */
  name: string;
  rowCount: number;
}

export default function SkeletonCells({
  name,
  rowCount,
}: SkeletonCellsProps): JSX.Element {
  const cells = Array.from({ length: WEEK_DAY_COUNT }, (_, index) => (
    <View key={index} style={styles.cell} />
  ));
  return (
    <NamedSkeleton name={name}>
      <View style={styles.rows}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={gridStyles.row}>
            {cells}
          </View>
        ))}
      </View>
    </NamedSkeleton>
  );
}

const styles = StyleSheet.create({
  rows: { gap: CELL_GAP },
  cell: { flex: 1, height: CELL_HEIGHT, borderRadius: CELL_RADIUS },
});
