import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/common/Section';
import SegmentedControl from '../../components/common/SegmentedControl';
import WindCard from '../../components/today/WindCard';
import { listRemainingWindows } from '../../domain/scoring/listSitWindows';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOvernightWindow } from '../../store/selectors/overnightWindow';
import type { Location } from '../../types/location';
import type { DayForecast, SitKind } from '../../types/score';

interface TodayWindProps {
  location: Location;
  dayForecast: DayForecast;
}

/** The wind for the next sit, with a choice while both are ahead. It renders nothing after the last one. */
export default function TodayWind({
  location,
  dayForecast,
}: TodayWindProps): JSX.Element | null {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<SitKind | null>(null);
  const now = useAppSelector(state => state.clock.now);
  const windUnit = useAppSelector(state => state.settings.units);
  const overnightWindow = useAppSelector(state =>
    selectOvernightWindow(state, location, dayForecast),
  );
  const windows = overnightWindow
    ? [overnightWindow]
    : listRemainingWindows(dayForecast.scores.general, now);
  const window =
    windows.find(({ kind }) => kind === selectedKind) ?? windows[0];
  if (!window) {
    return null;
  }
  return (
    <Section title={t(`today.wind.title.${window.kind}`)}>
      {windows.length > 1 && (
        <SegmentedControl
          label={t('today.wind.chooseSit')}
          segments={windows.map(({ kind }) => ({
            value: kind,
            label: t(`sit.title.${kind}`),
          }))}
          selectedValue={window.kind}
          onChange={setSelectedKind}
        />
      )}
      <WindCard
        window={window}
        allHours={dayForecast.allWeatherHours}
        location={location}
        windUnit={windUnit}
      />
    </Section>
  );
}
