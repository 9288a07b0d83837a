import type { SeasonalPhase, Species } from '../../types/species';
import { formatIsoDate } from '../../utils/calendar';

const LEAP_YEAR = 2000;

/** Returns the MMDD of `date`, six months later south of the equator. A 31 April becomes 1 May. */
function getSeasonalMMDD(date: string, lat: number): string {
  const utcDate = new Date(date);
  const monthIndex = (utcDate.getUTCMonth() + (lat < 0 ? 6 : 0)) % 12;
  const seasonalDate = formatIsoDate(
    Date.UTC(LEAP_YEAR, monthIndex, utcDate.getUTCDate()),
  );
  return seasonalDate.slice('YYYY-'.length).replace('-', '');
}

function isInPhase(mmdd: string, { fromMMDD, toMMDD }: SeasonalPhase): boolean {
  return fromMMDD <= toMMDD
    ? mmdd >= fromMMDD && mmdd <= toMMDD
    : mmdd >= fromMMDD || mmdd <= toMMDD;
}

export function getSeasonalPhase(
  species: Species,
  date: string,
  lat: number,
): SeasonalPhase {
  const mmdd = getSeasonalMMDD(date, lat);
  const phase = species.phases.find(candidate => isInPhase(mmdd, candidate));
  if (!phase) {
    throw new Error(`Species "${species.id}" has no phase for date "${date}"`);
  }
  return phase;
}
