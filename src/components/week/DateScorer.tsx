import type { JSX } from 'react';
import type { DayScore } from '../../types/score';

interface DateScorerProps {
  dates: readonly string[];
  scoreDate: (date: string) => DayScore | undefined;
  renderScores: (dayScores: readonly DayScore[]) => JSX.Element;
  /** The results of the enclosing scorers. */
  dayScores?: readonly DayScore[];
}

/**
 * Scores the first of `dates` and nests itself for the others. React yields only between components,
 * so scoring blocks the JavaScript thread for one date at a time.
 */
export default function DateScorer({
  dates,
  scoreDate,
  renderScores,
  dayScores = [],
}: DateScorerProps): JSX.Element {
  const [date, ...remainingDates] = dates;
  if (date === undefined) {
    return renderScores(dayScores);
  }
  const dayScore = scoreDate(date);
  return (
    <DateScorer
      dates={remainingDates}
      scoreDate={scoreDate}
      renderScores={renderScores}
      dayScores={dayScore ? [...dayScores, dayScore] : dayScores}
    />
  );
}
