import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import DeferredContent from '../components/common/DeferredContent';
import ScreenLayout from '../components/common/ScreenLayout';
import StackHeader from '../components/common/StackHeader';
import DayNotes from '../components/detail/DayNotes';
import DaySummary from '../components/detail/DaySummary';
import MethodNotes from '../components/detail/MethodNotes';
import TimeAxisNotes from '../components/detail/TimeAxisNotes';
import { formatDate } from '../domain/format/formatDate';
import { useAppSelector } from '../hooks/useAppStore';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useVisibleDay } from '../hooks/useVisibleDay';
import { useZonedSubtitle } from '../hooks/useZonedSubtitle';
import type { RootScreenProps } from '../navigation/routes';
import { selectDayForecast } from '../store/selectors/scores';
import DetailFallback from './connected/DetailFallback';
import HourlyScores from './connected/HourlyScores';
import ScoreFooter from './connected/ScoreFooter';
import StaleForecastNotice from './connected/StaleForecastNotice';
import VisibleNightSit from './connected/VisibleNightSit';

export default function DetailScreen({
  navigation,
  route,
}: RootScreenProps<'Detail'>): JSX.Element {
  const { scoreId } = route.params;
  const { t } = useTranslation();
  const { location, date } = useVisibleDay();
  const { timeZone } = location;
  const dayForecast = useAppSelector(state =>
    selectDayForecast(state, location, date),
  );
  const refreshControl = useRefreshControl();
  const title =
    scoreId === 'general'
      ? t('detail.generalTitle')
      : t(`species.name.${scoreId}`);
  const subtitle = useZonedSubtitle(
    `${location.name} · ${formatDate(t, date, 'weekdayDayMonth')}`,
  );

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={title}
          subtitle={subtitle}
          onBack={() => navigation.goBack()}
        />
      }
      refreshControl={refreshControl}
    >
      {dayForecast ? (
        <>
          <StaleForecastNotice />
          <DaySummary
            dayForecast={dayForecast}
            scoreId={scoreId}
            location={location}
          />
          <DayNotes
            dayForecast={dayForecast}
            scoreId={scoreId}
            timeZone={timeZone}
          />
          {/* The key resets the selected hour, for example when the date changes at midnight. */}
          <HourlyScores
            key={`${location.id} ${date} ${scoreId}`}
            dayForecast={dayForecast}
            scoreId={scoreId}
            timeZone={timeZone}
          >
            <TimeAxisNotes dayForecast={dayForecast} timeZone={timeZone} />
            {scoreId !== 'general' && (
              <VisibleNightSit speciesId={scoreId} astro={dayForecast.astro} />
            )}
          </HourlyScores>
          <DeferredContent>
            <MethodNotes scoreId={scoreId} />
            <ScoreFooter />
          </DeferredContent>
        </>
      ) : (
        <DetailFallback location={location} />
      )}
    </ScreenLayout>
  );
}
