import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import DateScorer from '../../components/week/DateScorer';
import LocationRowLayout from '../../components/week/LocationRowLayout';
import RetryRow from '../../components/week/RetryRow';
import ScoreRow from '../../components/week/ScoreRow';
import SkeletonCells from '../../components/week/SkeletonCells';
import type { DateColumn } from '../../components/week/useDateColumns';
import { formatFetchTime } from '../../domain/format/formatTime';
import { useDeferredScoring } from '../../hooks/useDeferredScoring';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useOpenDay } from '../../hooks/useOpenDay';
import type { Location } from '../../types/location';
import type { DayScore } from '../../types/score';

interface CompareLocationRowProps {
  location: Location;
  columns: readonly DateColumn[];
}

export default memo(function CompareLocationRow({
  location,
  columns,
}: CompareLocationRowProps): JSX.Element {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const { accessibleDates, scoreDate } = useDeferredScoring(location);
  const { error, fetchedAt, isLoading, retryRequest } =
    useForecastStatus(location);
  const { id: locationId, name, timeZone } = location;
  const [today] = accessibleDates;
  const staleNote =
    error && fetchedAt && today
      ? t('week.compare.asOf', {
          time: formatFetchTime(t, timeZone, fetchedAt, today),
        })
      : undefined;

  function renderScores(dayScores: readonly DayScore[]): JSX.Element {
    if (dayScores.length > 0) {
      return (
        <LocationRowLayout name={name} staleNote={staleNote}>
          <ScoreRow
            name={name}
            columns={columns}
            accessibleDates={accessibleDates}
            dayScores={dayScores}
            onPressDate={date => openDay({ date, locationId })}
          />
        </LocationRowLayout>
      );
    }
    return (
      <LocationRowLayout name={name}>
        {error && !isLoading ? (
          <RetryRow locationName={name} onRetry={retryRequest} />
        ) : (
          <SkeletonCells name={name} rowCount={1} />
        )}
      </LocationRowLayout>
    );
  }

  return (
    <DateScorer
      dates={accessibleDates}
      scoreDate={scoreDate}
      renderScores={renderScores}
    />
  );
});
