import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/common/Notice';
import LightTimesCard from '../../components/today/LightTimesCard';
import WindowCards from '../../components/today/WindowCards';
import { listRemainingWindows } from '../../domain/scoring/listSitWindows';
import { getPolarPeriod } from '../../domain/today/polarPeriod';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOvernightWindow } from '../../store/selectors/overnightWindow';
import type { Location } from '../../types/location';
import type { DayForecast } from '../../types/score';
import { isInRange } from '../../utils/timeRange';
import TomorrowOffer from './TomorrowOffer';

const POLAR_ICONS = {
  polarDay: 'weather-sunny',
  polarNight: 'weather-night',
} as const;

interface TodayWindowsProps {
  location: Location;
  dayForecast: DayForecast;
}

export default function TodayWindows({
  location,
  dayForecast,
}: TodayWindowsProps): JSX.Element {
  const { t } = useTranslation();
  const now = useAppSelector(state => state.clock.now);
  const windUnit = useAppSelector(state => state.settings.units);
  const overnightWindow = useAppSelector(state =>
    selectOvernightWindow(state, location, dayForecast),
  );
  const { timeZone } = location;

  const polarPeriod = getPolarPeriod(dayForecast.astro);
  if (polarPeriod) {
    return (
      <>
        <Notice
          icon={POLAR_ICONS[polarPeriod]}
          message={t(`today.polar.${polarPeriod}`)}
        />
        <LightTimesCard astro={dayForecast.astro} timeZone={timeZone} />
      </>
    );
  }

  const isToday = isInRange(now, dayForecast.range);
  const remainingWindows = listRemainingWindows(
    dayForecast.scores.general,
    now,
  );
  return (
    <>
      <WindowCards
        dayForecast={dayForecast}
        overnightWindow={overnightWindow}
        now={now}
        timeZone={timeZone}
        windUnit={windUnit}
      />
      {isToday && remainingWindows.length === 0 && <TomorrowOffer />}
    </>
  );
}
