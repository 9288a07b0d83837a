/** The half-open interval [start, end), in epoch milliseconds. */
export interface TimeRange {
  start: number;
  end: number;
}
