import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import DeferredContent from '../components/common/DeferredContent';
import BackToTodayButton from '../components/today/BackToTodayButton';
import HeroSkeleton from '../components/today/HeroSkeleton';
import MissingScoreHero from '../components/today/MissingScoreHero';
import SkyLayout from '../components/today/SkyLayout';
import WindowCardsSkeleton from '../components/today/WindowCardsSkeleton';
import { getSkyState } from '../domain/astro/sky';
import { formatRelativeDate } from '../domain/format/formatDate';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useVisibleDay } from '../hooks/useVisibleDay';
import {
  selectForecastError,
  selectIsForecastLoading,
} from '../store/selectors/forecasts';
import { selectDayForecast } from '../store/selectors/scores';
import { updateSelection } from '../store/slices/selection';
import ScoreFooter from './connected/ScoreFooter';
import StaleForecastNotice from './connected/StaleForecastNotice';
import TabHeader from './connected/TabHeader';
import TodayHero from './connected/TodayHero';
import TodayMissingWeather from './connected/TodayMissingWeather';
import TodayPrompts from './connected/TodayPrompts';
import TodaySpecies from './connected/TodaySpecies';
import TodayWind from './connected/TodayWind';
import TodayWindows from './connected/TodayWindows';

export default function TodayScreen(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { location, date, today } = useVisibleDay();
  const dayForecast = useAppSelector(state =>
    selectDayForecast(state, location, date),
  );
  // False during a retry, which keeps the error and the light times on screen.
  const isFirstLoad = useAppSelector(
    state =>
      !dayForecast &&
      selectIsForecastLoading(state, location) &&
      !selectForecastError(state, location),
  );
  const isWeatherMissing = !dayForecast && !isFirstLoad;
  const skyState = useAppSelector(state =>
    getSkyState(location, state.clock.now),
  );
  const refreshControl = useRefreshControl();

  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [location.id, date]);

  return (
    <SkyLayout
      skyState={skyState}
      refreshControl={refreshControl}
      scrollRef={scrollRef}
      hero={
        <>
          <TabHeader subtitle={formatRelativeDate(t, date, today)} />
          {date !== today && (
            <BackToTodayButton
              onPress={() => dispatch(updateSelection({ date: null }))}
            />
          )}
          {isFirstLoad && <HeroSkeleton />}
          {isWeatherMissing && <MissingScoreHero />}
          {dayForecast && (
            <TodayHero location={location} dayForecast={dayForecast} />
          )}
        </>
      }
    >
      {isFirstLoad && <WindowCardsSkeleton />}
      {isWeatherMissing && <TodayMissingWeather />}
      {dayForecast && (
        <>
          <StaleForecastNotice />
          <TodayWindows location={location} dayForecast={dayForecast} />
        </>
      )}
      <TodayPrompts />
      <TodaySpecies
        date={date}
        lat={location.lat}
        scores={dayForecast?.scores}
        isLoading={isFirstLoad}
      />
      <DeferredContent>
        {dayForecast && (
          <TodayWind key={date} location={location} dayForecast={dayForecast} />
        )}
        <ScoreFooter />
      </DeferredContent>
    </SkyLayout>
  );
}
