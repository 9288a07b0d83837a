import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayForecast } from '../../types/score';
import { SPECIES_IDS, type SpeciesId } from '../../types/species';
import Card from '../common/Card';
import SpeciesPortrait from '../common/SpeciesPortrait';
import { CELL_GAP } from './compareLayout';
import ScoreRow from './ScoreRow';
import WeekdayRow from './WeekdayRow';

const PORTRAIT_SIZE = 38;

interface SpeciesGridProps {
  dates: readonly string[];
  dayForecasts: readonly DayForecast[];
  onPressCell: (speciesId: SpeciesId, date: string) => void;
}

export default function SpeciesGrid({
  dates,
  dayForecasts,
  onPressCell,
}: SpeciesGridProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <WeekdayRow dates={dates} />
      </View>
      {SPECIES_IDS.map(speciesId => (
        <View key={speciesId} style={styles.row}>
          <SpeciesPortrait speciesId={speciesId} size={PORTRAIT_SIZE} />
          <View style={styles.scores}>
            <ScoreRow
              name={t(`species.name.${speciesId}`)}
              dates={dates}
              dayScores={dayForecasts.map(({ scores }) => scores[speciesId])}
              onPressDate={date => onPressCell(speciesId, date)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: CELL_GAP, padding: 12, paddingLeft: 8 },
  header: { marginLeft: PORTRAIT_SIZE + CELL_GAP, marginBottom: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: CELL_GAP },
  scores: { flex: 1 },
});
