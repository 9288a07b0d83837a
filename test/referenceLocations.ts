import { buildLocation } from './builders';

/** Has no nautical dusk or dawn around 21 June. */
export const FLENSBURG = buildLocation({ lat: 54.78, lon: 9.44 });

/** The sun sets after midnight around 21 June. */
export const REYKJAVIK = buildLocation({
  lat: 64.15,
  lon: -21.94,
  timeZone: 'Atlantic/Reykjavik',
});

/** Has polar day in June and polar night in December. */
export const TROMSO = buildLocation({
  lat: 69.65,
  lon: 18.96,
  timeZone: 'Europe/Oslo',
});
