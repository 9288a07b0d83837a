import { buildLocation } from '../../../test/builders';
import { computeAccess, listAccessibleDates } from '../access';

const defaultLocation = buildLocation();
const otherLocation = buildLocation({ id: 'harz', isDefault: false });
const locations = [otherLocation, defaultLocation];
const freeAccess = computeAccess({ premium: false }, locations);
const premiumAccess = computeAccess({ premium: true }, locations);

describe('a free user', () => {
  test('has only the default location', () => {
    expect(freeAccess.locations).toEqual([defaultLocation]);
  });

  test('has only same-day alerts', () => {
    expect(freeAccess.maxLeadDays).toBe(0);
  });

  test('has only today', () => {
    const now = Date.parse('2027-10-09T23:59+02:00');
    expect(listAccessibleDates(freeAccess, defaultLocation, now)).toEqual([
      '2027-10-09',
    ]);
  });

  test("has the date of the location's zone", () => {
    const location = buildLocation({ timeZone: 'Pacific/Auckland' });
    const now = Date.parse('2026-06-11T22:00Z');
    expect(listAccessibleDates(freeAccess, location, now)).toEqual([
      '2026-06-12',
    ]);
  });
});

describe('a premium user', () => {
  test('has every location', () => {
    expect(premiumAccess.locations).toEqual(locations);
  });

  test('has alerts up to 3 days ahead', () => {
    expect(premiumAccess.maxLeadDays).toBe(3);
  });

  test('has seven consecutive dates across the end of summer time', () => {
    const now = Date.parse('2027-10-29T00:30+02:00');
    expect(listAccessibleDates(premiumAccess, defaultLocation, now)).toEqual([
      '2027-10-29',
      '2027-10-30',
      '2027-10-31',
      '2027-11-01',
      '2027-11-02',
      '2027-11-03',
      '2027-11-04',
    ]);
  });
});
