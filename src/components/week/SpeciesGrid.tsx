import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIncrementalCount } from '../../hooks/useIncrementalCount';
import { SPECIES_IDS } from '../../types/species';
import Card from '../common/Card';
import { CELL_GAP, CELL_HEIGHT, PORTRAIT_SIZE } from './compareLayout';
import SpeciesScoreRow, { type SpeciesScoreRowProps } from './SpeciesScoreRow';
import SpeciesSkeleton from './SpeciesSkeleton';
import WeekdayRow from './WeekdayRow';

/** The first commit of Compare holds only the first location's row. */
const INITIAL_ROW_COUNT = 0;

interface SpeciesGridProps extends Omit<SpeciesScoreRowProps, 'speciesId'> {
  name: string;
  isLoading: boolean;
}

/** Mounts its rows one at a time, into a height that is reserved for all of them. */
export default function SpeciesGrid({
  name,
  isLoading,
  ...rowProps
}: SpeciesGridProps): JSX.Element {
  const rowCount = useIncrementalCount(
    INITIAL_ROW_COUNT,
    isLoading ? 0 : SPECIES_IDS.length,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <WeekdayRow columns={rowProps.columns} />
      </View>
      <View style={styles.rows}>
        {isLoading ? (
          <SpeciesSkeleton name={name} />
        ) : (
          SPECIES_IDS.slice(0, rowCount).map(speciesId => (
            <SpeciesScoreRow
              key={speciesId}
              speciesId={speciesId}
              {...rowProps}
            />
          ))
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingLeft: 8 },
  header: { marginLeft: PORTRAIT_SIZE + CELL_GAP, marginBottom: 2 },
  rows: { height: SPECIES_IDS.length * (CELL_GAP + CELL_HEIGHT) },
});
