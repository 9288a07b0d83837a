import type { SitKind, SitWindow } from '../../../types/score';
import { findRecommendedWindow } from '../recommendedWindow';
import { buildDayForecast, requireValue } from './dayForecastBuilder';

const { scores, range } = buildDayForecast();
const morningWindow = {
  ...requireValue(scores.general.morningWindow),
  score: 80,
};
const eveningWindow = requireValue(scores.general.eveningWindow);

function findRecommendedKind(
  eveningOverrides: Partial<SitWindow>,
  now = range.start,
): SitKind | undefined {
  const dayScore = {
    ...scores.general,
    morningWindow,
    eveningWindow: { ...eveningWindow, ...eveningOverrides },
  };
  return findRecommendedWindow(dayScore, now)?.kind;
}

test('recommends the window with the higher score', () => {
  expect(findRecommendedKind({ score: 81 })).toBe('evening');
});

test('recommends the morning on a tie', () => {
  expect(findRecommendedKind({ score: 80 })).toBe('morning');
});

test('recommends a window that is running', () => {
  expect(findRecommendedKind({ score: 60 }, morningWindow.end - 1)).toBe(
    'morning',
  );
});

test('skips a window that has ended', () => {
  expect(findRecommendedKind({ score: 60 }, morningWindow.end)).toBe('evening');
});

test('skips an unsafe window', () => {
  expect(findRecommendedKind({ score: 95, hazards: ['thunderstorm'] })).toBe(
    'morning',
  );
});

test('returns null when both windows have ended', () => {
  expect(findRecommendedWindow(scores.general, eveningWindow.end)).toBeNull();
});
