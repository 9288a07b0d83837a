import { useCallback, useState } from 'react';
import {
  findInitialHour,
  findNearestIndex,
} from '../../domain/chart/hourSelection';
import type { DayForecast, HourlyWeather, ScoreHour } from '../../types/score';
import type { ScoreId } from '../../types/species';

export interface HourSelection {
  index: number;
  hour: ScoreHour;
  weather: HourlyWeather;
  /** Ignores an index that is out of range. */
  selectIndex: (hourIndex: number) => void;
}

/** Stores a time, not an index, so the selection holds when a new forecast adds or removes hours. */
export function useHourSelection(
  dayForecast: DayForecast,
  scoreId: ScoreId,
  now: number,
): HourSelection {
  const { hours } = dayForecast.scores[scoreId];
  const [selectedTime, setSelectedTime] = useState(
    () => findInitialHour(hours, now).time,
  );

  const selectIndex = useCallback(
    (hourIndex: number) => {
      const time = hours[hourIndex]?.time;
      if (time !== undefined) {
        setSelectedTime(time);
      }
    },
    [hours],
  );

  const hourTimes = hours.map(({ time }) => time);
  const index = findNearestIndex(hourTimes, selectedTime);
  const hour = hours[index];
  const weather = dayForecast.weatherHours[index];
  if (!hour || !weather) {
    throw new Error(`dayForecast has no hour at index ${index}`);
  }
  return { index, hour, weather, selectIndex };
}
