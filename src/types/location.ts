/** WGS 84 position in degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Location extends Coordinates {
  id: string;
  /** Trimmed, 1 to 40 code points. */
  name: string;
  /** IANA zone name. */
  timeZone: string;
  isDefault: boolean;
  /** ISO datetime in UTC. */
  createdAt: string;
}

/** A validated name and position. */
export type LocationInput = Pick<Location, 'name' | 'lat' | 'lon'>;

/** The reason why the device returned no position. */
export type PositionError = 'denied' | 'blocked' | 'timeout' | 'unavailable';

export type PositionResult = Coordinates | { error: PositionError };
