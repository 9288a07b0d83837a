import { DEFAULT_SETTINGS } from '../../../data/defaults';
import type { Settings } from '../../../types/settings';
import {
  chooseAllowedPrompt,
  isHintVisible,
  isRatingDue,
  type RatingConditions,
} from '../promptRules';

function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return {
    ...DEFAULT_SETTINGS,
    appOpens: 3,
    installedAt: '2027-10-05T12:00:00.000Z',
    ...overrides,
  };
}

describe('chooseAllowedPrompt', () => {
  test('returns "hint" for the third open', () => {
    expect(chooseAllowedPrompt(buildSettings())).toBe('hint');
  });

  test.each<[string, Partial<Settings>]>([
    ['the second open', { appOpens: 2 }],
    ['the fourth open', { appOpens: 4 }],
    ['a third open with alerts on', { notifyEnabled: true }],
    ['a third open with the hint dismissed', { hintDismissed: true }],
  ])('returns "rating" for %s', (_description, overrides) => {
    expect(chooseAllowedPrompt(buildSettings(overrides))).toBe('rating');
  });
});

describe('isHintVisible', () => {
  test('is true when allowedPrompt is "hint"', () => {
    expect(isHintVisible(buildSettings(), 'hint')).toBe(true);
  });

  test('is false before the current open is counted', () => {
    expect(isHintVisible(buildSettings(), null)).toBe(false);
  });

  test.each<[string, Partial<Settings>]>([
    ['the hint is dismissed', { hintDismissed: true }],
    ['alerts are on', { notifyEnabled: true }],
  ])('is false once %s', (_description, overrides) => {
    expect(isHintVisible(buildSettings(overrides), 'hint')).toBe(false);
  });
});

describe('isRatingDue', () => {
  const conditions: RatingConditions = {
    settings: buildSettings(),
    allowedPrompt: 'rating',
    now: Date.parse('2027-10-09T12:00Z'),
    isInForeground: true,
    todayScore: 70,
  };

  test('is true exactly 4 days after the install with a score of 70', () => {
    expect(isRatingDue(conditions)).toBe(true);
  });

  test.each<[string, Partial<RatingConditions>]>([
    ['1 ms before 4 days have passed', { now: conditions.now - 1 }],
    ['with the clock before the install', { now: Date.parse('2027-09-01') }],
    ['without installedAt', { settings: buildSettings({ installedAt: null }) }],
    ['after a request', { settings: buildSettings({ ratingAsked: true }) }],
    ['with a score of 69', { todayScore: 69 }],
    ['without the score of today', { todayScore: null }],
    ['when allowedPrompt is "hint"', { allowedPrompt: 'hint' }],
    ['before the current open is counted', { allowedPrompt: null }],
    ['in the background', { isInForeground: false }],
  ])('is false %s', (_description, overrides) => {
    expect(isRatingDue({ ...conditions, ...overrides })).toBe(false);
  });
});
