import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import LightTimesCard from '../../components/today/LightTimesCard';
import { computeAstroDay } from '../../domain/astro/computeAstroDay';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useVisibleDay } from '../../hooks/useVisibleDay';

/** Replaces the windows of a date without weather data: the cause, a retry and the light times. */
export default function TodayMissingWeather(): JSX.Element {
  const { t } = useTranslation();
  const { location, date } = useVisibleDay();
  const { error, isLoading, retryRequest } = useForecastStatus(location);
  const cause = t(
    error ? `weather.error.${error}` : 'today.missingData.notCovered',
  );
  return (
    <>
      <Notice
        icon="cloud-off-outline"
        message={`${cause} ${t('today.missingData.nextStep')}`}
      />
      <Button
        label={t('common.retry')}
        variant="outline"
        icon="refresh"
        isBusy={isLoading}
        onPress={retryRequest}
      />
      <LightTimesCard
        astro={computeAstroDay(location, date)}
        timeZone={location.timeZone}
      />
    </>
  );
}
