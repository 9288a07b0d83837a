import type { Settings } from '../../types/settings';
import { SCORE_IDS, type ScoreId } from '../../types/species';
import type { Translate } from '../../types/translate';
import type { Access } from '../access';
import { getShareOfDays } from '../scoring/dayRank';

/** The stored `leadDays` is kept after an expiry, so it applies again after a renewal. */
export function getEffectiveLeadDays(
  { leadDays }: Settings,
  { maxLeadDays }: Access,
): number {
  return Math.min(leadDays, maxLeadDays);
}

/** Adds or removes `scoreId`, in display order. Returns null when the filter would become empty. */
export function toggleSpecies(
  selectedIds: readonly ScoreId[],
  scoreId: ScoreId,
): ScoreId[] | null {
  const nextIds = selectedIds.includes(scoreId)
    ? selectedIds.filter(id => id !== scoreId)
    : SCORE_IDS.filter(id => id === scoreId || selectedIds.includes(id));
  return nextIds.length > 0 ? nextIds : null;
}

/** Returns a sentence such as "About 9 days in 10 reach this score." */
export function formatThresholdFrequency(
  t: Translate,
  threshold: number,
): string {
  const daysInTen = Math.round(getShareOfDays(threshold) * 10);
  switch (daysInTen) {
    case 0:
      return t('alerts.threshold.almostNever');
    case 1:
      return t('alerts.threshold.oneDayInTen');
    case 10:
      return t('alerts.threshold.almostAlways');
    default:
      return t('alerts.threshold.daysInTen', { daysInTen });
  }
}
