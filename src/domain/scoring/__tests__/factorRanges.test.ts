import { buildForecast, buildLocation } from '../../../../test/builders';
import type { Factor } from '../../../types/score';
import type { WeatherHour } from '../../../types/weather';
import { MS_PER_HOUR } from '../../../utils/calendar';
import { computeDayForecast } from '../computeDayForecast';
import { FACTOR_RANGES } from '../factorRanges';

const BEST_WEATHER = {
  windKmh: 0,
  precipMm: 0.2,
  pressureHpa: 1030,
  tempC: -30,
};
const WORST_WEATHER = { windKmh: 90, precipMm: 9, pressureHpa: 990, tempC: 40 };

function getAlternatingWeather(timestamp: number): Partial<WeatherHour> {
  return (timestamp / MS_PER_HOUR) % 2 === 0 ? BEST_WEATHER : WORST_WEATHER;
}

function listFactors(date: string): Factor[] {
  const forecast = buildForecast({
    date,
    getHourOverrides: getAlternatingWeather,
  });
  const dayForecast = computeDayForecast({
    location: buildLocation(),
    date,
    forecast,
    nightOffsetMin: 90,
  });
  return Object.values(dayForecast?.scores ?? {})
    .flatMap(({ hours }) => hours)
    .flatMap(({ factors }) => factors);
}

// A full moon in the rut of fallow deer, and a date in the badger's winter rest
const FACTORS = ['2027-10-15', '2027-12-21'].flatMap(listFactors);

test.each(FACTOR_RANGES)(
  '$key scores from $min to $max points in extreme conditions',
  ({ key, min, max }) => {
    const points = FACTORS.filter(factor => factor.key === key).map(
      factor => factor.points,
    );

    expect([Math.min(...points), Math.max(...points)]).toEqual([min, max]);
  },
);
