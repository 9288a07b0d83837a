import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import ScoreHero from '../../components/today/ScoreHero';
import { formatStatusLine } from '../../domain/today/formatStatusLine';
import { getStatusLine } from '../../domain/today/statusLine';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectOvernightWindow } from '../../store/selectors/overnightWindow';
import type { Location } from '../../types/location';
import type { DayForecast } from '../../types/score';

interface TodayHeroProps {
  location: Location;
  dayForecast: DayForecast;
}

export default function TodayHero({
  location,
  dayForecast,
}: TodayHeroProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useAppSelector(state => state.clock.now);
  const overnightWindow = useAppSelector(state =>
    selectOvernightWindow(state, location, dayForecast),
  );
  const status = getStatusLine(location, dayForecast, now, overnightWindow);
  return (
    <ScoreHero
      score={dayForecast.scores.general.score}
      statusText={formatStatusLine(t, location.timeZone, status, now)}
      hasHazard={status.kind === 'hazard'}
      onPress={() => navigation.navigate('Detail', { scoreId: 'general' })}
    />
  );
}
