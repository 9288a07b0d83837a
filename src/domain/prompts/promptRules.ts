import type { Settings } from '../../types/settings';
import { MS_PER_DAY } from '../../utils/calendar';
import { MIN_GOOD_SCORE } from '../scoreBand';

const HINT_APP_OPEN_COUNT = 3;
const MIN_INSTALL_AGE_MS = 4 * MS_PER_DAY;

export type Prompt = 'hint' | 'rating';

export interface RatingConditions {
  settings: Settings;
  allowedPrompt: Prompt | null;
  now: number;
  isInForeground: boolean;
  /** The general score on screen; null for another date than today, or without weather data. */
  todayScore: number | null;
}

function isHintRelevant({ notifyEnabled, hintDismissed }: Settings): boolean {
  return !notifyEnabled && !hintDismissed;
}

/** Returns the only prompt that may appear during the app open that `settings.appOpens` counts. */
export function chooseAllowedPrompt(settings: Settings): Prompt {
  return settings.appOpens === HINT_APP_OPEN_COUNT && isHintRelevant(settings)
    ? 'hint'
    : 'rating';
}

export function isHintVisible(
  settings: Settings,
  allowedPrompt: Prompt | null,
): boolean {
  return allowedPrompt === 'hint' && isHintRelevant(settings);
}

export function isRatingDue({
  settings: { ratingAsked, installedAt },
  allowedPrompt,
  now,
  isInForeground,
  todayScore,
}: RatingConditions): boolean {
  const installAgeMs = installedAt === null ? 0 : now - Date.parse(installedAt);
  return (
    allowedPrompt === 'rating' &&
    isInForeground &&
    !ratingAsked &&
    installAgeMs >= MIN_INSTALL_AGE_MS &&
    todayScore !== null &&
    todayScore >= MIN_GOOD_SCORE
  );
}
