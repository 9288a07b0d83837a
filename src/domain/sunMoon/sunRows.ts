import type { AstroDay, SunLevel } from '../../types/astro';
import type { LegalNights } from '../../types/score';
import type { Translate } from '../../types/translate';
import { formatEventTime, type EventText } from './eventText';

const SUN_LEVELS: readonly SunLevel[] = ['horizon', 'civil', 'nautical'];
const EVENT_FIELDS = {
  horizon: { dawn: 'sunrise', dusk: 'sunset' },
  civil: { dawn: 'civilDawn', dusk: 'civilDusk' },
  nautical: { dawn: 'nauticalDawn', dusk: 'nauticalDusk' },
} as const;
const HIGHER_LEVELS = { civil: 'horizon', nautical: 'civil' } as const;

type SunEventKind = 'dawn' | 'dusk';

export interface SunRow extends Record<SunEventKind, EventText> {
  id: SunLevel | 'legalNight';
  subtitle?: string;
}

function getSunEventTime(
  day: AstroDay,
  level: SunLevel,
  kind: SunEventKind,
): number | null {
  return day[EVENT_FIELDS[level][kind]];
}

function formatMissingEvent(
  t: Translate,
  day: AstroDay,
  level: SunLevel,
  kind: SunEventKind,
): string {
  const staysBelow = day.missingSunEventReasons[level] === 'staysBelow';
  if (level === 'horizon') {
    return t(`sunMoon.missing.${staysBelow ? 'sunDown' : 'sunUp'}`);
  }
  if (staysBelow) {
    return t('sunMoon.missing.darker');
  }
  const higherLevel = HIGHER_LEVELS[level];
  const staysAboveHigherLevel =
    getSunEventTime(day, higherLevel, kind) === null &&
    day.missingSunEventReasons[higherLevel] === 'staysAbove';
  return t(
    `sunMoon.missing.${staysAboveHigherLevel ? 'brighter' : 'allNight'}`,
  );
}

/** Returns the rows for sunrise and sunset, both twilights and legal night. */
export function listSunRows(
  t: Translate,
  timeZone: string,
  day: AstroDay,
  { morning, evening }: LegalNights,
): SunRow[] {
  function formatSunEvent(level: SunLevel, kind: SunEventKind): EventText {
    const timestamp = getSunEventTime(day, level, kind);
    return timestamp === null
      ? { note: formatMissingEvent(t, day, level, kind) }
      : formatEventTime(t, timeZone, timestamp, day.range);
  }

  function formatNightBoundary(timestamp: number | undefined): EventText {
    return timestamp === undefined
      ? { note: t('sunMoon.missing.legalNight') }
      : formatEventTime(t, timeZone, timestamp, day.range);
  }

  return [
    ...SUN_LEVELS.map(level => ({
      id: level,
      subtitle: level === 'civil' ? t('sunMoon.shootingLight') : undefined,
      dawn: formatSunEvent(level, 'dawn'),
      dusk: formatSunEvent(level, 'dusk'),
    })),
    {
      id: 'legalNight',
      subtitle:
        morning && evening
          ? t('sunMoon.endsAndStarts')
          : t('sunMoon.checkRules'),
      dawn: formatNightBoundary(morning?.end),
      dusk: formatNightBoundary(evening?.start),
    },
  ];
}
