/** The weather of the hour that starts at a record's `time`. */
export interface WeatherValues {
  tempC: number;
  precipMm: number;
  windKmh: number;
  /** The direction that the wind comes from; 0 is north and 90 is east. */
  windDirDeg: number | null;
  gustKmh: number | null;
  /** Sea-level pressure. */
  pressureHpa: number;
  cloudPct: number | null;
  /** WMO weather interpretation code. */
  weatherCode: number | null;
}

export interface WeatherHour extends WeatherValues {
  locationId: string;
  /** ISO datetime in UTC. */
  time: string;
}

export interface ForecastCache {
  locationId: string;
  /** ISO datetime in UTC. */
  fetchedAt: string;
  elevationM: number;
  /** Ascending by `time`. An hour with incomplete data is absent. */
  hours: WeatherHour[];
}

/** The reason why a forecast request returned no usable forecast. */
export type ForecastError = 'offline' | 'timeout' | 'refused' | 'invalid';
