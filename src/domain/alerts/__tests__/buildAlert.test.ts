import { buildLocation } from '../../../../test/builders';
import { SPECIAL_NAMES } from '../../../../test/specialNames';
import { t, tGerman } from '../../../../test/translate';
import type { Location } from '../../../types/location';
import type { DayScore, SitWindow } from '../../../types/score';
import { buildAlert } from '../buildAlert';
import type { AlertCandidate } from '../chooseAlertCandidate';

const BERLIN = 'Europe/Berlin';

interface CandidateOverrides {
  location?: Partial<Location>;
  dayScore?: Partial<DayScore>;
  window?: Partial<SitWindow>;
}

function buildCandidate(overrides: CandidateOverrides = {}): AlertCandidate {
  const window: SitWindow = {
    kind: 'morning',
    start: Date.parse('2027-10-13T07:00+02:00'),
    end: Date.parse('2027-10-13T08:10+02:00'),
    score: 94,
    factors: [],
    hazards: [],
    legalNightBoundary: null,
    ...overrides.window,
  };
  const dayScore: DayScore = {
    locationId: 'solling',
    date: '2027-10-13',
    speciesId: 'general',
    score: 92,
    unclampedScore: 92,
    morningWindow: window,
    eveningWindow: null,
    hours: [],
    ...overrides.dayScore,
  };
  return { location: buildLocation(overrides.location), dayScore, window };
}

test('names the weekday, score, location and window', () => {
  expect(buildAlert(t, buildCandidate(), BERLIN)).toMatchObject({
    title: 'Wednesday looks good: 92',
    body: 'Solling North, best 07:00–08:10.',
  });
});

test('includes the location and the date that a press opens', () => {
  expect(buildAlert(t, buildCandidate(), BERLIN)).toMatchObject({
    locationId: 'solling',
    date: '2027-10-13',
    dateStart: Date.parse('2027-10-13T00:00+02:00'),
  });
});

test('names the species of a species score', () => {
  const candidate = buildCandidate({ dayScore: { speciesId: 'roe' } });

  expect(buildAlert(t, candidate, BERLIN).title).toBe(
    'Wednesday looks good: Roe deer 92',
  );
});

test('uses the band "fair" for a score below 70', () => {
  const candidate = buildCandidate({ dayScore: { score: 69 } });

  expect(buildAlert(t, candidate, BERLIN).title).toBe(
    'Wednesday looks fair: 69',
  );
});

test('mentions fog', () => {
  const candidate = buildCandidate({ window: { hazards: ['fog'] } });

  expect(buildAlert(t, candidate, BERLIN).body).toBe(
    'Solling North, best 07:00–08:10. Fog.',
  );
});

test('says when the legal night of deer ends within the window', () => {
  const time = Date.parse('2027-10-13T07:12+02:00');
  const candidate = buildCandidate({
    window: { legalNightBoundary: { kind: 'ends', time } },
  });

  expect(buildAlert(t, candidate, BERLIN).body).toBe(
    'Solling North, best 07:00–08:10. Deer: legal night until 07:12.',
  );
});

test('names the zone of the location when the device has another offset', () => {
  expect(buildAlert(t, buildCandidate(), 'Europe/London').body).toBe(
    'Solling North, best 07:00–08:10 (Berlin time).',
  );
});

test('is translated to German', () => {
  const candidate = buildCandidate({
    dayScore: { speciesId: 'roe' },
    window: { hazards: ['fog'] },
  });

  expect(buildAlert(tGerman, candidate, BERLIN)).toMatchObject({
    title: 'Mittwoch sieht gut aus: Rehwild 92',
    body: 'Solling North, am besten 07:00–08:10. Nebel.',
  });
});

test.each([...SPECIAL_NAMES, '{{times}}'])(
  'keeps the location name %s unchanged',
  name => {
    const candidate = buildCandidate({ location: { name } });

    expect(buildAlert(t, candidate, BERLIN).body).toBe(
      `${name}, best 07:00–08:10.`,
    );
  },
);
