import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPECIES_IDS } from '../../types/species';
import SpeciesPortrait from '../common/SpeciesPortrait';
import { CELL_GAP, PORTRAIT_SIZE } from './compareLayout';
import SkeletonCells from './SkeletonCells';

interface SpeciesSkeletonProps {
  /** The name of the grid. */
  name: string;
}

export default function SpeciesSkeleton({
  name,
}: SpeciesSkeletonProps): JSX.Element {
  return (
    <View style={styles.grid}>
      <View style={styles.portraits}>
        {SPECIES_IDS.map(speciesId => (
          <SpeciesPortrait
            key={speciesId}
            speciesId={speciesId}
            size={PORTRAIT_SIZE}
          />
        ))}
      </View>
      <View style={styles.cells}>
        <SkeletonCells name={name} rowCount={SPECIES_IDS.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: CELL_GAP, paddingTop: CELL_GAP },
  portraits: { justifyContent: 'space-around', gap: CELL_GAP },
  cells: { flex: 1 },
});
