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

/** The reason why the device returned no position. */
export type PositionError = 'denied' | 'blocked' | 'timeout' | 'unavailable';

export type PositionResult = Coordinates | { error: PositionError };
