import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatScoreLabel } from '../../domain/format/formatScore';
import { hasUnsafeWindow } from '../../domain/week/hasUnsafeWindow';
import { findTopDate } from '../../domain/week/highestScore';
import type { DayScore } from '../../types/score';
import { gridStyles } from './compareLayout';
import ScoreCell from './ScoreCell';
import type { DateColumn } from './useDateColumns';

interface ScoreRowProps {
  /** The name of the row's location or species. */
  name: string;
  columns: readonly DateColumn[];
  /** The week of a location in another zone can start on another date. Any other column stays empty. */
  accessibleDates?: readonly string[];
  dayScores: readonly DayScore[];
  onPressDate: (date: string) => void;
}

export default function ScoreRow({
  name,
  columns,
  accessibleDates,
  dayScores,
  onPressDate,
}: ScoreRowProps): JSX.Element {
  const { t } = useTranslation();
  const columnDates = columns.map(({ date }) => date);
  const topDate = findTopDate(
    dayScores.filter(({ date }) => columnDates.includes(date)),
  );

  function renderCell({ date, weekday }: DateColumn): JSX.Element {
    if (accessibleDates && !accessibleDates.includes(date)) {
      return <View key={date} style={gridStyles.column} />;
    }
    const dayScore = dayScores.find(candidate => candidate.date === date);
    const score = dayScore?.score ?? null;
    const isHighest = date === topDate;
    const isUnsafe = dayScore !== undefined && hasUnsafeWindow(dayScore);
    const labelParts = [
      name,
      weekday,
      formatScoreLabel(t, score),
      isHighest && t('week.compare.highest'),
      isUnsafe && t('week.compare.unsafe'),
    ];
    return (
      <ScoreCell
        key={date}
        label={labelParts.filter(Boolean).join(', ')}
        score={score}
        isHighest={isHighest}
        isUnsafe={isUnsafe}
        onPress={() => onPressDate(date)}
      />
    );
  }

  return <View style={gridStyles.row}>{columns.map(renderCell)}</View>;
}
