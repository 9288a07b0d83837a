import type { WindUnit } from '../../types/settings';
import type { Translate } from '../../types/translate';
import type { WeatherValues } from '../../types/weather';
import { formatNumber } from './formatNumber';
import { formatSpeedAndDirection } from './formatWindValues';

export function formatTemperature(t: Translate, tempC: number): string {
  return t('detail.temperature.value', { value: formatNumber(t, tempC) });
}

/** Returns "7°". */
export function formatShortTemperature(t: Translate, tempC: number): string {
  return `${formatNumber(t, tempC)}°`;
}

/** Returns "1.4 mm/h" or "Dry". */
export function formatPrecipitation(t: Translate, precipMm: number): string {
  return precipMm > 0
    ? t('detail.precipitation.rate', { amount: formatNumber(t, precipMm, 1) })
    : t('detail.precipitation.dry');
}

/** Returns "7 °C · 6 km/h W · Dry". */
export function formatWeatherSummary(
  t: Translate,
  weather: WeatherValues,
  windUnit: WindUnit,
): string {
  return [
    formatTemperature(t, weather.tempC),
    formatSpeedAndDirection(t, weather, windUnit),
    formatPrecipitation(t, weather.precipMm),
  ].join(' · ');
}
