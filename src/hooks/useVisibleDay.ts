import {
  selectToday,
  selectVisibleDate,
  selectVisibleLocation,
} from '../store/selectors/selection';
import type { Location } from '../types/location';
import { useAppSelector } from './useAppStore';

interface VisibleDay {
  location: Location;
  date: string;
  /** The current ISO date at `location`. */
  today: string;
}

/** Returns the location and date on screen, limited to what the entitlement allows. */
export function useVisibleDay(): VisibleDay {
  return {
    location: useAppSelector(selectVisibleLocation),
    date: useAppSelector(selectVisibleDate),
    today: useAppSelector(selectToday),
  };
}
