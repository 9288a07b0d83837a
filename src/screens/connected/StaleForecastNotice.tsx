import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import { formatFetchTime } from '../../domain/format/formatTime';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useVisibleDay } from '../../hooks/useVisibleDay';

/** Says how old the scores are when the visible location's refresh has failed. */
export default function StaleForecastNotice(): JSX.Element | null {
  const { t } = useTranslation();
  const { location, today } = useVisibleDay();
  const { error, fetchedAt, isLoading, retryRequest } =
    useForecastStatus(location);
  if (!error || !fetchedAt) {
    return null;
  }
  const time = formatFetchTime(t, location.timeZone, fetchedAt, today);
  return (
    <Notice
      icon="cloud-off-outline"
      message={`${t(`weather.error.${error}`)} ${t('weather.scoresAsOf', { time })}`}
    >
      <IconButton
        icon="refresh"
        label={t('common.retry')}
        color="accent"
        background="transparent"
        isDisabled={isLoading}
        onPress={retryRequest}
      />
    </Notice>
  );
}
