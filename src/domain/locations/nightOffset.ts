const OFFSET_MIN_BY_ZONE: Readonly<Record<string, number>> = {
  'Europe/Berlin': 90,
  'Europe/Busingen': 90,
  'Europe/Copenhagen': 0,
};

/** The rule in Sweden, Vienna, Upper Austria and several Swiss cantons. */
const OTHER_ZONES_OFFSET_MIN = 60;

export function getSuggestedNightOffsetMin(timeZone: string): number {
  return OFFSET_MIN_BY_ZONE[timeZone] ?? OTHER_ZONES_OFFSET_MIN;
}
