import type { LegalNights, SitKind, SitWindow } from '../../types/score';
import {
  doRangesOverlap,
  findRangeAt,
  getMidpoint,
} from '../../utils/timeRange';
import type { ActivityModel } from './activityModel';
import { findBestRun } from './bestRun';
import type { Conditions } from './conditions';
import { listHazards } from './hazards';
import { computeScoreHour, computeSlotScore } from './hourlyScore';
import { findOverlappedBoundary } from './legalNight';

/** A range has no window when each of its hourly scores is below this. */
const MIN_HOURLY_SCORE = 30;

/** Returns the best window in `slots`, the slots of one sit range. */
export function findSitWindow(
  kind: SitKind,
  slots: readonly Conditions[],
  model: ActivityModel,
  legalNights: LegalNights,
): SitWindow | null {
  const allowedSlots = model.hasLegalNight
    ? slots.filter(slot => !findOverlappedBoundary(legalNights, slot))
    : slots;
  const scoredSlots = allowedSlots.map(slot => ({
    start: slot.start,
    end: slot.end,
    score: computeSlotScore(slot, model),
    startsHour: slot.start === slot.weather.hour.time,
  }));
  const reachesMinScore = scoredSlots.some(
    slot => slot.startsHour && slot.score >= MIN_HOURLY_SCORE,
  );
  if (!reachesMinScore) {
    return null;
  }

  const run = findBestRun(scoredSlots);
  const middleSlot = run && findRangeAt(slots, getMidpoint(run));
  if (!run || !middleSlot) {
    return null;
  }
  const runSlots = slots.filter(slot => doRangesOverlap(slot, run));
  const weatherHours = new Set(runSlots.map(slot => slot.weather.hour));
  return {
    start: run.start,
    end: run.end,
    score: run.score,
    kind,
    factors: computeScoreHour(middleSlot, model, []).factors,
    hazards: listHazards([...weatherHours]),
    legalNightBoundary:
      model.id === 'general' ? findOverlappedBoundary(legalNights, run) : null,
  };
}
