import { BillingError } from '../../../types/billing';
import { getBillingFailure } from '../billingFailure';

test('a BillingError keeps its reason', () => {
  expect(getBillingFailure(new BillingError('pending'))).toBe('pending');
});

test('any other error is an unavailable store', () => {
  expect(getBillingFailure(new TypeError())).toBe('unavailable');
});
