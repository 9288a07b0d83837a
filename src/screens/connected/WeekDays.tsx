import { memo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import Button from '../../components/common/Button';
import BestOfWeekMessage from '../../components/week/BestOfWeekMessage';
import LoadingDayCard from '../../components/week/LoadingDayCard';
import ScoredDayCard from '../../components/week/ScoredDayCard';
import UnscoredDayCard from '../../components/week/UnscoredDayCard';
import { useAppSelector } from '../../hooks/useAppStore';
import { useForecastStatus } from '../../hooks/useForecastStatus';
import { useOpenDay } from '../../hooks/useOpenDay';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectAccess } from '../../store/selectors/access';
import {
  selectToday,
  selectVisibleLocation,
} from '../../store/selectors/selection';
import {
  selectBestOfWeek,
  selectWeekDates,
  selectWeekForecasts,
} from '../../store/selectors/week';
import WeekRecommendation from './WeekRecommendation';

/** Best of the week and the seven day cards. For a free user it is the locked preview. */
export default memo(function WeekDays(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openDay = useOpenDay();
  const { dayCount, isPremium } = useAppSelector(selectAccess);
  const today = useAppSelector(selectToday);
  const dates = useAppSelector(selectWeekDates);
  const dayForecasts = useAppSelector(selectWeekForecasts, shallowEqual);
  const bestOfWeek = useAppSelector(selectBestOfWeek, shallowEqual);
  const { isLoading } = useForecastStatus(
    useAppSelector(selectVisibleLocation),
  );

  function openPaywall(): void {
    navigation.navigate('Paywall');
  }

  function renderDayCard(date: string, index: number): JSX.Element {
    const props = { date, today, onPress: () => openDay({ date }) };
    if (index >= dayCount) {
      return (
        <UnscoredDayCard
          key={date}
          {...props}
          reason="locked"
          onPress={openPaywall}
        />
      );
    }
    const dayForecast = dayForecasts.find(candidate => candidate.date === date);
    if (dayForecast) {
      return (
        <ScoredDayCard
          key={date}
          {...props}
          dayForecast={dayForecast}
          isBestOfWeek={isPremium && date === bestOfWeek?.dayScore.date}
        />
      );
    }
    return isLoading ? (
      <LoadingDayCard key={date} {...props} />
    ) : (
      <UnscoredDayCard key={date} {...props} reason="needsData" />
    );
  }

  return (
    <View style={styles.list}>
      {isPremium ? (
        <WeekRecommendation />
      ) : (
        <BestOfWeekMessage
          title={t('week.locked.title')}
          message={t('week.locked.message')}
        >
          <Button label={t('week.locked.upgrade')} onPress={openPaywall} />
        </BestOfWeekMessage>
      )}
      {dates.map(renderDayCard)}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { gap: 8 },
});
