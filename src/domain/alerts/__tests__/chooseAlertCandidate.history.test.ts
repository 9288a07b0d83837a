import { HARZ } from '../../../../dev/sampleData';
import { buildSentAlert } from '../../../../test/alertFixtures';
import { chooseCandidate } from './chooseCandidate';

const SATURDAY = '2027-10-09';

describe('duplicates, without the repeat limit', () => {
  const settings = { limitRepeatAlerts: false };

  test('rejects a date whose alert was sent on an earlier date', () => {
    const sentAlerts = [
      buildSentAlert(SATURDAY, { sentAt: '2027-10-07T06:00:00.000Z' }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).toBeNull();
  });

  test('rejects a second alert on one device date', () => {
    const sentAlerts = [
      buildSentAlert(SATURDAY, {
        speciesId: 'fox',
        sentAt: '2027-10-08T22:00:00.000Z',
      }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).toBeNull();
  });

  test('accepts an alert after one at 23:59 on the previous device date', () => {
    const sentAlerts = [
      buildSentAlert('2027-10-08', { sentAt: '2027-10-08T21:59:00.000Z' }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).not.toBeNull();
  });

  test('does not repeat an alert after a zone change advances the device date', () => {
    const candidate = chooseCandidate({
      settings,
      sentAlerts: [buildSentAlert(SATURDAY)],
      now: Date.parse('2027-10-10T01:00+13:00'),
      deviceTimeZone: 'Pacific/Auckland',
    });

    expect(candidate).toBeNull();
  });

  test('rejects a second alert after the clock is set back within the date', () => {
    const sentAlerts = [
      buildSentAlert(SATURDAY, {
        speciesId: 'fox',
        sentAt: '2027-10-09T16:00:00.000Z',
      }),
    ];

    expect(chooseCandidate({ settings, sentAlerts })).toBeNull();
  });
});

describe('repeat limit', () => {
  test.each([
    ['an equal alert yesterday', buildSentAlert('2027-10-08')],
    ['an equal alert 14 days ago', buildSentAlert('2027-09-25')],
    [
      'an equal alert at another location',
      buildSentAlert('2027-10-08', { locationId: HARZ.id }),
    ],
    [
      'the clock is set back 2 days from an equal alert',
      buildSentAlert('2027-10-11'),
    ],
  ])('applies after %s', (_description, sentAlert) => {
    expect(chooseCandidate({ sentAlerts: [sentAlert] })).toBeNull();
  });

  test.each([
    ['a lower alert yesterday', buildSentAlert('2027-10-08', { score: 79 })],
    ['an equal alert 15 days ago', buildSentAlert('2027-09-24')],
    [
      'an equal alert for another species',
      buildSentAlert('2027-10-08', { speciesId: 'roe' }),
    ],
    [
      'the clock is set back a year from an equal alert',
      buildSentAlert('2028-10-09'),
    ],
  ])('does not apply after %s', (_description, sentAlert) => {
    expect(chooseCandidate({ sentAlerts: [sentAlert] })).not.toBeNull();
  });

  test('compares with every recent alert, not only the latest', () => {
    const sentAlerts = [
      buildSentAlert('2027-10-01', { score: 90 }),
      buildSentAlert('2027-10-08', { score: 76 }),
    ];

    expect(chooseCandidate({ sentAlerts })).toBeNull();
  });
});
