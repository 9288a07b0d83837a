import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { isWindowSafe } from '../../domain/scoring/hazards';
import { summarizeSitWeather } from '../../domain/today/sitWeather';
import { listRemainingWindows } from '../../domain/scoring/listSitWindows';
import type { DayForecast } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import AppText from '../common/AppText';
import WindowCard from './WindowCard';
import WindowDetails from './WindowDetails';
import WindowRow from './WindowRow';

interface WindowCardsProps {
  dayForecast: DayForecast;
  now: number;
  timeZone: string;
  windUnit: WindUnit;
}

/** The general morning and evening windows. The next safe one is highlighted. */
export default function WindowCards({
  dayForecast,
  now,
  timeZone,
  windUnit,
}: WindowCardsProps): JSX.Element {
  const { t } = useTranslation();
  const { general } = dayForecast.scores;
  const nextSafeWindow = listRemainingWindows(general, now).find(isWindowSafe);

  function renderCard(kind: 'morning' | 'evening'): JSX.Element {
    const window = general[`${kind}Window`];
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
    <WindowRow
      morning={renderCard('morning')}
      evening={renderCard('evening')}
    />
  );
}
