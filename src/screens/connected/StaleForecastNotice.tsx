import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import { formatFetchTime } from '../../domain/format/formatTime';
import { useDelayedFlag } from '../../hooks/useDelayedFlag';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useVisibleDay } from '../../hooks/useVisibleDay';

/** A usual response is faster, so the notice does not shift the page on each app open. */
const SLOW_REFRESH_MS = 1500;

/** Says how old the scores are when the visible location's refresh is slow or has failed. */
export default function StaleForecastNotice(): JSX.Element | null {
  const { t } = useTranslation();
  const { location, today } = useVisibleDay();
  const { error, fetchedAt, isLoading, retryRequest } =
    useForecastStatus(location);
  const isRefreshSlow = useDelayedFlag(isLoading && !error, SLOW_REFRESH_MS);
  if (!fetchedAt) {
    return null;
  }
  const fetchTimeText = t('weather.scoresAsOf', {
    time: formatFetchTime(t, location.timeZone, fetchedAt, today),
  });
  if (isRefreshSlow) {
    return (
      <Notice
        icon="cloud-sync-outline"
        message={`${t('weather.updating')} ${fetchTimeText}`}
      />
    );
  }
  if (!error) {
    return null;
  }
  return (
    <Notice
      icon="cloud-off-outline"
      message={`${t(`weather.error.${error}`)} ${fetchTimeText}`}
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
