import { SAMPLE_NOW } from '../../../../dev/sampleData';
import { t } from '../../../../test/translate';
import { DEFAULT_ENTITLEMENT } from '../../../data/defaults';
import { PRODUCT_IDS } from '../../../data/products';
import { formatSubscription } from '../formatSubscription';

function formatPremium(productId: string, expiresAt: string | null): string {
  const entitlement = {
    ...DEFAULT_ENTITLEMENT,
    premium: true,
    productId,
    expiresAt,
  };
  return formatSubscription(t, entitlement, 'Europe/Berlin', SAMPLE_NOW);
}

test('shows the expiry date in the given zone', () => {
  expect(formatPremium(PRODUCT_IDS.yearly, '2028-05-01T23:00:00.000Z')).toMatch(
    /^Yearly · until 2\sMay\s2028$/,
  );
});

test('omits an expiry date in the past', () => {
  expect(formatPremium(PRODUCT_IDS.monthly, '2027-10-01T12:00:00.000Z')).toBe(
    'Monthly',
  );
});

test('names no plan for an unknown product', () => {
  expect(formatPremium('unknown', null)).toBe('Active');
});
