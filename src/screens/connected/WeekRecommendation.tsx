import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import Button from '../../components/common/Button';
import BestOfWeekCard from '../../components/week/BestOfWeekCard';
import BestOfWeekMessage from '../../components/week/BestOfWeekMessage';
import NamedSkeleton from '../../components/week/NamedSkeleton';
import { WEEK_DAY_COUNT } from '../../domain/access';
import { useAppSelector } from '../../hooks/useAppStore';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useOpenDay } from '../../hooks/useOpenDay';
import { useVisibleDay } from '../../hooks/useVisibleDay';
import {
  selectBestOfWeek,
  selectWeekForecasts,
} from '../../store/selectors/week';
import { radii } from '../../theme/layout';

/** Best of the week for a premium user, or the reason why there is none. */
export default function WeekRecommendation(): JSX.Element {
  const { t } = useTranslation();
  const openDay = useOpenDay();
  const { location, today } = useVisibleDay();
  const { error, isLoading, retryRequest } = useForecastStatus(location);
  const dayForecasts = useAppSelector(selectWeekForecasts, shallowEqual);
  const bestOfWeek = useAppSelector(selectBestOfWeek, shallowEqual);
  const isWeekIncomplete = dayForecasts.length < WEEK_DAY_COUNT;

  if (isWeekIncomplete && isLoading && !error) {
    return (
      <NamedSkeleton name={t('week.best.label')}>
        <View style={styles.skeleton} />
      </NamedSkeleton>
    );
  }
  if (bestOfWeek) {
    return (
      <BestOfWeekCard
        bestOfWeek={bestOfWeek}
        timeZone={location.timeZone}
        today={today}
        isWeekIncomplete={isWeekIncomplete}
        onPress={() => openDay({ date: bestOfWeek.dayScore.date })}
      />
    );
  }
  if (isWeekIncomplete) {
    return (
      <BestOfWeekMessage
        title={t('weather.needsDataTitle')}
        message={t(`weather.error.${error ?? 'invalid'}`)}
      >
        <Button
          label={t('common.retry')}
          icon="refresh"
          isBusy={isLoading}
          onPress={retryRequest}
        />
      </BestOfWeekMessage>
    );
  }
  const isPolarWeek = dayForecasts.every(
    ({ astro }) => astro.missingSunEventReasons.horizon !== null,
  );
  return (
    <BestOfWeekMessage
      title={t('week.noWindow.title')}
      message={t(isPolarWeek ? 'week.noWindow.polar' : 'week.noWindow.weather')}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 129, borderRadius: radii.card },
});
