import { PRODUCT_IDS } from '../../data/products';
import type { Entitlement, PlanPeriod } from '../../types/billing';
import type { Translate } from '../../types/translate';
import { getLocalDate } from '../../utils/timeZone';
import { formatDate } from '../format/formatDate';

const PLAN_PERIODS: readonly PlanPeriod[] = ['monthly', 'yearly'];

/**
 * Returns "Yearly · until 2 May 2028". Omits an `expiresAt` before `now`,
 * which an entitlement keeps while the store is unreachable.
 */
export function formatSubscription(
  t: Translate,
  { productId, expiresAt }: Entitlement,
  timeZone: string,
  now: number,
): string {
  const period = PLAN_PERIODS.find(
    candidate => PRODUCT_IDS[candidate] === productId,
  );
  const plan = period
    ? t(`paywall.${period}.name`)
    : t('settings.premium.active');
  if (expiresAt === null || Date.parse(expiresAt) < now) {
    return plan;
  }
  const date = getLocalDate(timeZone, Date.parse(expiresAt));
  return t('settings.premium.until', {
    plan,
    date: formatDate(t, date, 'dayMonthYear'),
  });
}
