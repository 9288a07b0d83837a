import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { isWindowSafe } from '../../domain/scoring/hazards';
import { listRemainingWindows } from '../../domain/scoring/listSitWindows';
import { summarizeSitWeather } from '../../domain/today/sitWeather';
import type { DayForecast, SitWindow } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';
import WindowCard from './WindowCard';
import WindowDetails from './WindowDetails';
import WindowRow from './WindowRow';

interface WindowCardsProps {
  dayForecast: DayForecast;
  /** The previous date's evening window while it has not ended. */
  overnightWindow: SitWindow | null;
  now: number;
  timeZone: string;
  windUnit: WindUnit;
}

/** The general morning and evening windows. The next safe one is highlighted. */
export default function WindowCards({
  dayForecast,
  overnightWindow,
  now,
  timeZone,
  windUnit,
}: WindowCardsProps): JSX.Element {
  const { t } = useTranslation();
  const { general } = dayForecast.scores;
  const nextSafeWindow = [
    overnightWindow,
    ...listRemainingWindows(general, now),
  ].find(window => window !== null && isWindowSafe(window));

  function renderCard(
    kind: 'morning' | 'evening',
    window: SitWindow | null,
  ): JSX.Element {
    const isHighlighted = window === nextSafeWindow;
    return (
      <WindowCard
        kind={kind}
        score={window?.score}
        isHighlighted={isHighlighted}
      >
        {window ? (
          <WindowDetails
            window={window}
            weather={summarizeSitWeather(dayForecast.allWeatherHours, window)}
            isHighlighted={isHighlighted}
            now={now}
            timeZone={timeZone}
            windUnit={windUnit}
          />
        ) : (
          <>
            <AppText variant="subtitle" color="textSubtle">
              {t('sit.noWindow')}
            </AppText>
            <AppText variant="secondary" color="textCaption">
              {t('today.window.none')}
            </AppText>
          </>
        )}
      </WindowCard>
    );
  }

  return (
    <>
      {overnightWindow && renderCard('evening', overnightWindow)}
      <WindowRow
        morning={renderCard('morning', general.morningWindow)}
        evening={renderCard('evening', general.eveningWindow)}
      />
    </>
  );
}
