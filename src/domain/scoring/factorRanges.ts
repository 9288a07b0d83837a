/** The lowest and highest points of each factor over all species. A test compares them with computed scores. */
export const FACTOR_RANGES = [
  { key: 'twilight', min: 0, max: 25 },
  { key: 'wind', min: -20, max: 10 },
  { key: 'precipitation', min: -15, max: 5 },
  { key: 'pressure', min: -10, max: 10 },
  { key: 'temperature', min: -5, max: 5 },
  { key: 'moon', min: -5, max: 5 },
  { key: 'solunar', min: 0, max: 5 },
  { key: 'season', min: -15, max: 12 },
] as const;
