import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayForecast } from '../../types/score';
import type { SpeciesId } from '../../types/species';
import SpeciesPortrait from '../common/SpeciesPortrait';
import { CELL_GAP, PORTRAIT_SIZE } from './compareLayout';
import ScoreRow from './ScoreRow';
import type { DateColumn } from './useDateColumns';

export interface SpeciesScoreRowProps {
  speciesId: SpeciesId;
  columns: readonly DateColumn[];
  dayForecasts: readonly DayForecast[];
  onPressCell: (speciesId: SpeciesId, date: string) => void;
}

export default memo(function SpeciesScoreRow({
  speciesId,
  columns,
  dayForecasts,
  onPressCell,
}: SpeciesScoreRowProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <SpeciesPortrait speciesId={speciesId} size={PORTRAIT_SIZE} />
      <View style={styles.scores}>
        <ScoreRow
          name={t(`species.name.${speciesId}`)}
          columns={columns}
          dayScores={dayForecasts.map(({ scores }) => scores[speciesId])}
          onPressDate={date => onPressCell(speciesId, date)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: CELL_GAP,
    paddingTop: CELL_GAP,
  },
  scores: { flex: 1 },
});
