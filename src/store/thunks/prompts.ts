import { countAppOpen } from '../../domain/prompts/appOpens';
import {
  chooseAllowedPrompt,
  isRatingDue,
} from '../../domain/prompts/promptRules';
import { selectVisibleTodayScore } from '../selectors/prompts';
import { selectHasLocation } from '../selectors/selection';
import { setAllowedPrompt } from '../slices/prompts';
import { updateSettings } from '../slices/settings';
import type { AppThunk } from '../types';

export function recordAppOpen(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const usage = countAppOpen(state.settings, {
      now: state.clock.now,
      isOnboarding: !selectHasLocation(state),
    });
    dispatch(updateSettings(usage));
    dispatch(setAllowedPrompt(chooseAllowedPrompt(getState().settings)));
  };
}

export function requestRatingIfDue(): AppThunk {
  return (dispatch, getState, { appLifecycle, reviewPrompter }) => {
    const state = getState();
    const isDue = isRatingDue({
      settings: state.settings,
      allowedPrompt: state.prompts.allowedPrompt,
      now: state.clock.now,
      isInForeground: appLifecycle.isInForeground(),
      todayScore: selectVisibleTodayScore(state),
    });
    if (isDue) {
      dispatch(updateSettings({ ratingAsked: true }));
      reviewPrompter.requestReview();
    }
  };
}
