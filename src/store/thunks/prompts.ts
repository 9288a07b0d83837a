import { countAppOpen } from '../../domain/prompts/appOpens';
import { chooseAllowedPrompt } from '../../domain/prompts/promptRules';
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
