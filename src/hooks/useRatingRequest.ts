import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { selectVisibleTodayScore } from '../store/selectors/prompts';
import { requestRatingIfDue } from '../store/thunks/prompts';
import { useAppDispatch, useAppSelector } from './useAppStore';

/** Lets the user read the score first, and lets a pressed alert select its date. */
const RATING_DELAY_MS = 2000;

/** Checks the rating rule while the calling screen is focused: on focus, on an app open and on a new score. */
export function useRatingRequest(): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const appOpens = useAppSelector(state => state.settings.appOpens);
  const todayScore = useAppSelector(selectVisibleTodayScore);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => dispatch(requestRatingIfDue()),
      RATING_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [appOpens, dispatch, isFocused, todayScore]);
}
