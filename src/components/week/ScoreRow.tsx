import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../domain/format/formatDate';
import { findTopDate } from '../../domain/week/highestScore';
import type { DayScore } from '../../types/score';
import DateColumns from './DateColumns';
import ScoreCell from './ScoreCell';

interface ScoreRowProps {
  /** The name of the row's location or species. */
  name: string;
  dates: readonly string[];
  /** The week of a location in another zone can start on another date. Any other column stays empty. */
  accessibleDates?: readonly string[];
  dayScores: readonly DayScore[];
  onPressDate: (date: string) => void;
}

export default function ScoreRow({
  name,
  dates,
  accessibleDates = dates,
  dayScores,
  onPressDate,
}: ScoreRowProps): JSX.Element {
  const { t } = useTranslation();
  const topDate = findTopDate(
    dayScores.filter(({ date }) => dates.includes(date)),
  );

  function renderCell(date: string): JSX.Element | null {
    if (!accessibleDates.includes(date)) {
      return null;
    }
    return (
      <ScoreCell
        name={`${name}, ${formatDate(t, date, 'weekday')}`}
        dayScore={dayScores.find(dayScore => dayScore.date === date)}
        isHighest={date === topDate}
        onPress={() => onPressDate(date)}
      />
    );
  }

  return <DateColumns dates={dates} renderColumn={renderCell} />;
}
