import { useRef, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import Button from '../components/common/Button';
import HeroSkeleton from '../components/today/HeroSkeleton';
import MissingScoreHero from '../components/today/MissingScoreHero';
import ScoreHero from '../components/today/ScoreHero';
import SkyLayout from '../components/today/SkyLayout';
import SpeciesList from '../components/today/SpeciesList';
import { getSkyState } from '../domain/astro/sky';
import { formatRelativeDate } from '../domain/format/formatDate';
import { formatWindowReasons } from '../domain/format/formatWindow';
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

export default function TodayScreen(): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { location, date, today } = useVisibleDay();
  const { isLoading } = useForecastStatus(location);
  const dayForecast = useAppSelector(state =>
    selectDayForecast(state, location, date),
  );
  const skyState = useAppSelector(state =>
    getSkyState(location, state.clock.now),
  );
  const refreshControl = useRefreshControl();
  const scrollRef = useRef<ScrollView>(null);
  const general = dayForecast?.scores.general;
  return (
    <SkyLayout
      skyState={skyState}
      refreshControl={refreshControl}
      scrollRef={scrollRef}
      hero={
        <>
          <TabHeader subtitle={formatRelativeDate(t, date, today)} />
          {general && (
            <ScoreHero
              score={general.score}
              statusText={
                general.eveningWindow
                  ? formatWindowReasons(t, general.eveningWindow)
                  : ''
              }
              onPress={() =>
                navigation.navigate('Detail', { scoreId: 'general' })
              }
            />
          )}
          {!general && (isLoading ? <HeroSkeleton /> : <MissingScoreHero />)}
        </>
      }
    >
      {date !== today && (
        <Button
          variant="outline"
          label={t('today.backToToday')}
          onPress={() => dispatch(updateSelection({ date: null }))}
        />
      )}
      {general && <StaleForecastNotice />}
      <SpeciesList
        date={date}
        lat={location.lat}
        scores={dayForecast?.scores}
        isLoading={isLoading && !general}
        onSelect={scoreId => navigation.navigate('Detail', { scoreId })}
      />
      <ScoreFooter />
    </SkyLayout>
  );
}
