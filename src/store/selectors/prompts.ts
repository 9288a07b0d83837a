import { isHintVisible } from '../../domain/prompts/promptRules';
import type { RootState } from '../types';
import { selectDayForecast } from './scores';
import {
  selectToday,
  selectVisibleDate,
  selectVisibleLocation,
} from './selection';

export function selectIsHintVisible(state: RootState): boolean {
  return isHintVisible(state.settings, state.prompts.allowedPrompt);
}

/** Returns the general score on screen; null for another date than today, or without weather data. */
export function selectVisibleTodayScore(state: RootState): number | null {
  const today = selectToday(state);
  if (selectVisibleDate(state) !== today) {
    return null;
  }
  const day = selectDayForecast(state, selectVisibleLocation(state), today);
  return day?.scores.general.score ?? null;
}
