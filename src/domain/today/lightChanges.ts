import type { AdjacentAstroDays, AstroDay } from '../../types/astro';
import type { LegalNights } from '../../types/score';
import type { TimeRange } from '../../types/time';

/** A start or an end of shooting light (civil twilight), or the boundary of legal night that shortens it. */
export interface LightChange {
  period: 'dawn' | 'dusk';
  cause: 'shootingLight' | 'legalNight';
  time: number;
}

function getDawnChange(
  { civilDawn }: AstroDay,
  legalNight: TimeRange | null,
): LightChange | null {
  if (legalNight && (civilDawn === null || legalNight.end > civilDawn)) {
    return { period: 'dawn', cause: 'legalNight', time: legalNight.end };
  }
  return civilDawn === null
    ? null
    : { period: 'dawn', cause: 'shootingLight', time: civilDawn };
}

function getDuskChange(
  { civilDusk }: AstroDay,
  legalNight: TimeRange | null,
): LightChange | null {
  if (legalNight && (civilDusk === null || legalNight.start < civilDusk)) {
    return { period: 'dusk', cause: 'legalNight', time: legalNight.start };
  }
  return civilDusk === null
    ? null
    : { period: 'dusk', cause: 'shootingLight', time: civilDusk };
}

/** Includes the adjacent dates, because far north dusk can follow midnight and dawn can precede it. */
export function findNextLightChange(
  { previous, current, next }: AdjacentAstroDays,
  { morning, evening }: LegalNights,
  now: number,
): LightChange | null {
  const changes = [
    getDuskChange(previous, morning),
    getDawnChange(current, morning),
    getDuskChange(current, evening),
    getDawnChange(next, evening),
  ];
  return changes.find(change => change !== null && change.time > now) ?? null;
}
