import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../components/common/AppText';
import DayNotice from '../components/common/DayNotice';
import DeferredContent from '../components/common/DeferredContent';
import ListCard from '../components/common/ListCard';
import ScreenLayout from '../components/common/ScreenLayout';
import Section from '../components/common/Section';
import MoonCard from '../components/sunMoon/MoonCard';
import SkyChart from '../components/sunMoon/SkyChart';
import SolunarCards from '../components/sunMoon/SolunarCards';
import SolunarNotice from '../components/sunMoon/SolunarNotice';
import SunTable from '../components/sunMoon/SunTable';
import { computeAdjacentAstroDays } from '../domain/astro/computeAstroDay';
import { formatCoordinates } from '../domain/locations/formatCoordinates';
import { getLegalNights } from '../domain/scoring/legalNight';
import { formatDaylight } from '../domain/sunMoon/daylight';
import { listDayNotices } from '../domain/sunMoon/dayNotices';
import { listSunRows } from '../domain/sunMoon/sunRows';
import { useAppSelector } from '../hooks/useAppStore';
import { useVisibleDay } from '../hooks/useVisibleDay';
import CurrentSkyMarkers from './connected/CurrentSkyMarkers';
import DateStepper from './connected/DateStepper';
import TabHeader from './connected/TabHeader';

export default function SunMoonScreen(): JSX.Element {
  const { t } = useTranslation();
  const { location, date } = useVisibleDay();
  const nightOffsetMin = useAppSelector(state => state.settings.nightOffsetMin);
  const days = useMemo(
    () => computeAdjacentAstroDays(location, date),
    [location, date],
  );
  const day = days.current;
  const legalNights = getLegalNights(days, nightOffsetMin);

  return (
    <ScreenLayout
      hasTabBar
      header={<TabHeader subtitle={formatCoordinates(t, location)} />}
    >
      <DateStepper />
      {listDayNotices(day).map(kind => (
        <DayNotice key={kind} kind={kind} day={day} />
      ))}
      <ListCard>
        <SkyChart
          location={location}
          days={days}
          legalNights={legalNights}
          renderOverlay={viewport => (
            <CurrentSkyMarkers
              viewport={viewport}
              days={days}
              legalNights={legalNights}
            />
          )}
        />
        <SunTable
          caption={formatDaylight(t, day)}
          rows={listSunRows(t, location.timeZone, day, legalNights)}
        />
      </ListCard>
      <Section title={t('sunMoon.moon.title')}>
        <MoonCard location={location} day={day} />
      </Section>
      <DeferredContent>
        <Section title={t('sunMoon.solunar.title')}>
          <SolunarCards timeZone={location.timeZone} day={day} />
        </Section>
        <SolunarNotice />
        <AppText variant="caption" color="textCaption" align="center">
          {t('sunMoon.offlineNote')}
        </AppText>
      </DeferredContent>
    </ScreenLayout>
  );
}
