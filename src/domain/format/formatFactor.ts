import { getSpecies } from '../../data/species';
import type { Factor, FactorRawValues } from '../../types/score';
import type { WindUnit } from '../../types/settings';
import type { FactorWeights, ScoreId } from '../../types/species';
import type { Translate } from '../../types/translate';
import { MS_PER_MINUTE } from '../../utils/calendar';
import { MAX_USUAL_ANOMALY_C } from '../scoring/weatherTerms';
import {
  formatNumber,
  formatPercent,
  formatSignedNumber,
} from './formatNumber';
import { formatClockTime, formatDuration } from './formatTime';
import { formatPrecipitation, formatTemperature } from './formatWeather';
import { formatSpeedAndDirection } from './formatWindValues';

interface FactorFormatOptions {
  scoreId: ScoreId;
  timeZone: string;
  windUnit: WindUnit;
}

function hasEffect(scoreId: ScoreId, key: keyof FactorWeights): boolean {
  return scoreId === 'general' || getSpecies(scoreId).weights[key] > 0;
}

function describeTwilight(
  t: Translate,
  raw: FactorRawValues['twilight'],
): string {
  if (raw === null) {
    return t('detail.twilight.none');
  }
  const offsetMin = Math.round(raw.offsetMin);
  if (offsetMin === 0) {
    return t(`detail.twilight.${raw.event}.at`);
  }
  const direction = offsetMin < 0 ? 'before' : 'after';
  return t(`detail.twilight.${raw.event}.${direction}`, {
    duration: formatDuration(t, Math.abs(offsetMin) * MS_PER_MINUTE),
  });
}

function describePrecipitation(
  t: Translate,
  { precipMm, isDrizzleAfterRain }: FactorRawValues['precipitation'],
): string {
  const rate = formatPrecipitation(t, precipMm);
  return isDrizzleAfterRain
    ? t('detail.precipitation.drizzleAfterRain', { rate })
    : rate;
}

function describePressure(
  t: Translate,
  { pressureHpa, changeHpa }: FactorRawValues['pressure'],
): string {
  const pressure = formatNumber(t, pressureHpa);
  if (changeHpa === null) {
    return t('detail.pressure.noTrend', { pressure });
  }
  const change = formatSignedNumber(t, changeHpa, 1);
  return t('detail.pressure.trend', { pressure, change });
}

function describeTemperature(
  t: Translate,
  { tempC, anomalyC }: FactorRawValues['temperature'],
  scoreId: ScoreId,
): string {
  const temperature = formatTemperature(t, tempC);
  if (!hasEffect(scoreId, 'temperature')) {
    return t('detail.temperature.noEffect', { temperature });
  }
  if (Math.abs(anomalyC) <= MAX_USUAL_ANOMALY_C) {
    return t('detail.temperature.usual', { temperature });
  }
  return t(`detail.temperature.${anomalyC < 0 ? 'cooler' : 'warmer'}`, {
    temperature,
    difference: formatNumber(t, Math.abs(anomalyC)),
  });
}

function describeMoon(
  t: Translate,
  { illumination, isMoonUp, isSunUp }: FactorRawValues['moon'],
  scoreId: ScoreId,
): string {
  if (!hasEffect(scoreId, 'moon')) {
    return t('detail.moon.noEffect');
  }
  if (isSunUp) {
    return t('detail.moon.daytime');
  }
  return t(`detail.moon.${isMoonUp ? 'up' : 'down'}`, {
    illumination: formatPercent(t, illumination),
  });
}

/** Returns the raw value behind a factor's points, such as "14 km/h W" or "18 min after sunset". */
export function formatFactorValue(
  t: Translate,
  { key, raw }: Factor,
  { scoreId, timeZone, windUnit }: FactorFormatOptions,
): string {
  switch (key) {
    case 'twilight':
      return describeTwilight(t, raw);
    case 'wind':
      return formatSpeedAndDirection(t, raw, windUnit);
    case 'precipitation':
      return describePrecipitation(t, raw);
    case 'pressure':
      return describePressure(t, raw);
    case 'temperature':
      return describeTemperature(t, raw, scoreId);
    case 'moon':
      return describeMoon(t, raw, scoreId);
    case 'solunar':
      return t(`detail.solunar.${raw.period ?? 'none'}`);
    case 'season':
      return t(`species.phase.${raw.phase}`);
    case 'limit':
      return t('detail.limit');
    case 'legalNight':
      return t('detail.legalNightEnd', {
        time: formatClockTime(timeZone, raw.end),
      });
  }
}
