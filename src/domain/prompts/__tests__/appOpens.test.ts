import { countAppOpen } from '../appOpens';

const INSTALLED_AT = '2027-10-01T08:00:00.000Z';
const now = Date.parse('2027-10-09T13:48:00.000Z');

test('records the first open and its time during onboarding', () => {
  const usage = { appOpens: 0, installedAt: null };

  expect(countAppOpen(usage, { now, isOnboarding: true })).toEqual({
    appOpens: 1,
    installedAt: '2027-10-09T13:48:00.000Z',
  });
});

test('does not count a return during onboarding', () => {
  const usage = { appOpens: 1, installedAt: INSTALLED_AT };

  expect(countAppOpen(usage, { now, isOnboarding: true }).appOpens).toBe(1);
});

test('counts an open after onboarding and keeps installedAt', () => {
  const usage = { appOpens: 1, installedAt: INSTALLED_AT };

  expect(countAppOpen(usage, { now, isOnboarding: false })).toEqual({
    appOpens: 2,
    installedAt: INSTALLED_AT,
  });
});
