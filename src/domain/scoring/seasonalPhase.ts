import type { SeasonalPhase, Species } from '../../types/species';

const LEAP_DAY_MMDD = '0229';

/** Returns the MMDD of `date`, six months later south of the equator. */
function getSeasonalMMDD(date: string, lat: number): string {
  const [, month = '', day = ''] = date.split('-');
  if (lat >= 0) {
    return month + day;
  }
  const shiftedMonth = ((Number(month) + 5) % 12) + 1;
  const mmdd = String(shiftedMonth).padStart(2, '0') + day;
  // 30 and 31 August have no counterpart in February.
  return shiftedMonth === 2 && mmdd > LEAP_DAY_MMDD ? LEAP_DAY_MMDD : mmdd;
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
