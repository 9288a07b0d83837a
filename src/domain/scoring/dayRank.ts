import type { DayRank } from '../../types/score';
import { interpolateClamped } from '../../utils/math';

/** The share of 1,095 recorded days whose general score reached `score`; see docs/scoring.md. */
const DAY_SHARES = [
  { score: 50, share: 1 },
  { score: 65, share: 0.99 },
  { score: 70, share: 0.97 },
  { score: 75, share: 0.93 },
  { score: 80, share: 0.82 },
  { score: 82, share: 0.74 },
  { score: 85, share: 0.53 },
  { score: 87, share: 0.33 },
  { score: 90, share: 0.1 },
  { score: 92, share: 0.03 },
  { score: 95, share: 0.001 },
] as const;

/** Ranks a general day score among the days of a year. */
export function getDayRank(score: number): DayRank {
  if (score >= 90) {
    return 'best';
  }
  if (score >= 87) {
    return 'aboveAverage';
  }
  return score >= 82 ? 'typical' : 'belowAverage';
}

/** Returns the share of days, 0 to 1, whose general score reaches `threshold` (50 to 95). */
export function getShareOfDays(threshold: number): number {
  let lower: (typeof DAY_SHARES)[number] = DAY_SHARES[0];
  for (const upper of DAY_SHARES.slice(1)) {
    if (threshold < upper.score) {
      return interpolateClamped(
        threshold,
        [lower.score, upper.score],
        [lower.share, upper.share],
      );
    }
    lower = upper;
  }
  return lower.share;
}
