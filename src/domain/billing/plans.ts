import type { Plan, PlanPeriod } from '../../types/billing';

const MONTHS_PER_YEAR = 12;
const DISPLAY_ORDER: readonly PlanPeriod[] = ['yearly', 'monthly'];

/** Keeps an exact saving, such as 20 %, from rounding down through floating-point error. */
const PERCENT_TOLERANCE = 1e-9;

/** Returns `plans` in display order. The first one is preselected. */
export function sortPlans(plans: readonly Plan[]): Plan[] {
  return DISPLAY_ORDER.flatMap(period =>
    plans.filter(plan => plan.period === period),
  );
}

/**
 * Returns the fraction of 12 monthly payments that the yearly plan saves, rounded down to a whole
 * percent so that it is never overstated. Returns null below 1 %, or when either plan is missing.
 */
export function computeYearlySaving(plans: readonly Plan[]): number | null {
  const monthlyPlan = plans.find(({ period }) => period === 'monthly');
  const yearlyPlan = plans.find(({ period }) => period === 'yearly');
  if (!monthlyPlan || !yearlyPlan) {
    return null;
  }
  const priceRatio =
    yearlyPlan.priceAmount / (MONTHS_PER_YEAR * monthlyPlan.priceAmount);
  const percent = Math.floor(100 * (1 - priceRatio) + PERCENT_TOLERANCE);
  return percent >= 1 ? percent / 100 : null;
}
