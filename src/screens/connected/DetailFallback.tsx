import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import DetailSkeleton from '../../components/detail/DetailSkeleton';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import type { Location } from '../../types/location';

interface DetailFallbackProps {
  location: Location;
}

/** Replaces the content of Detail while the visible date has no weather data. */
export default function DetailFallback({
  location,
}: DetailFallbackProps): JSX.Element {
  const { t } = useTranslation();
  const { isLoading, error, retryRequest } = useForecastStatus(location);
  if (isLoading) {
    return <DetailSkeleton />;
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('weather.needsDataTitle')}
      message={`${t(`weather.error.${error ?? 'invalid'}`)} ${t('detail.needsData')}`}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={retryRequest} />
    </EmptyState>
  );
}
