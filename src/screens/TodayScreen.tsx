import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import DeferredContent from '../components/common/DeferredContent';
import BackToTodayButton from '../components/today/BackToTodayButton';
import HeroSkeleton from '../components/today/HeroSkeleton';
import MissingScoreHero from '../components/today/MissingScoreHero';
import SkyLayout from '../components/today/SkyLayout';
import SpeciesList from '../components/today/SpeciesList';
import WindowCardsSkeleton from '../components/today/WindowCardsSkeleton';
import { getSkyState } from '../domain/astro/sky';
import { formatRelativeDate } from '../domain/format/formatDate';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useForecastStatus } from '../hooks/useForecastStatus';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useVisibleDay } from '../hooks/useVisibleDay';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { selectDayForecast } from '../store/selectors/scores';
import { updateSelection } from '../store/slices/selection';
import ScoreFooter from './connected/ScoreFooter';
import StaleForecastNotice from './connected/StaleForecastNotice';
import TabHeader from './connected/TabHeader';
import TodayHero from './connected/TodayHero';
import TodayMissingWeather from './connected/TodayMissingWeather';
import TodayPrompts from './connected/TodayPrompts';
import TodayWind from './connected/TodayWind';
import TodayWindows from './connected/TodayWindows';

export default function TodayScreen(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { location, date, today } = useVisibleDay();
  const { isLoading, error } = useForecastStatus(location);
  const dayForecast = useAppSelector(state =>
    selectDayForecast(state, location, date),
  );
  const skyState = useAppSelector(state =>
    getSkyState(location, state.clock.now),
  );
  const refreshControl = useRefreshControl();

  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [location.id, date]);

  // A retry keeps the error and the light times on screen.
  const isFirstLoad = !dayForecast && isLoading && !error;
  const isWeatherMissing = !dayForecast && !isFirstLoad;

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
      <SpeciesList
        date={date}
        lat={location.lat}
        scores={dayForecast?.scores}
        isLoading={isFirstLoad}
        onSelect={scoreId => navigation.navigate('Detail', { scoreId })}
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
