import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { CELL_HEIGHT, CELL_RADIUS } from '../../components/week/compareLayout';
import LocationRowLayout from '../../components/week/LocationRowLayout';
import RetryRow from '../../components/week/RetryRow';
import ScoreRow from '../../components/week/ScoreRow';
import SkeletonBlock from '../../components/week/SkeletonBlock';
import { formatFetchTime } from '../../domain/format/formatTime';
import { useDeferredDayScores } from '../../hooks/useDeferredDayScores';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useOpenDay } from '../../hooks/useOpenDay';
import type { Location } from '../../types/location';

interface CompareLocationRowProps {
  location: Location;
  dates: readonly string[];
}

export default memo(function CompareLocationRow({
  location,
  dates,
}: CompareLocationRowProps): JSX.Element {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const { accessibleDates, dayScores } = useDeferredDayScores(location);
  const { error, fetchedAt, isLoading, retryRequest } =
    useForecastStatus(location);
  const { id: locationId, name, timeZone } = location;
  const [today] = accessibleDates;
  const hasScores = dayScores.length > 0;
  const staleNote =
    hasScores && error && fetchedAt && today
      ? t('week.compare.asOf', {
          time: formatFetchTime(t, timeZone, fetchedAt, today),
        })
      : null;

  function renderScores(): JSX.Element {
    if (hasScores) {
      return (
        <ScoreRow
          name={name}
          dates={dates}
          accessibleDates={accessibleDates}
          dayScores={dayScores}
          onPressDate={date => openDay({ date, locationId })}
        />
      );
    }
    return error && !isLoading ? (
      <RetryRow locationName={name} onRetry={retryRequest} />
    ) : (
      <SkeletonBlock
        name={name}
        height={CELL_HEIGHT}
        borderRadius={CELL_RADIUS}
      />
    );
  }

  return (
    <LocationRowLayout name={name} staleNote={staleNote}>
      {renderScores()}
    </LocationRowLayout>
  );
});
