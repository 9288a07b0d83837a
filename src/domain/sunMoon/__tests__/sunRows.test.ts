import { TROMSO } from '../../../../dev/sampleData';
import { t } from '../../../../test/translate';
import { computeAstroDay } from '../../astro/computeAstroDay';
import { computeLegalNights } from '../../scoring/legalNight';
import { listSunRows, type SunRow } from '../sunRows';

function listRowsAt(lat: number, date: string): SunRow[] {
  const location = { ...TROMSO, lat };
  return listSunRows(
    t,
    location.timeZone,
    computeAstroDay(location, date),
    computeLegalNights(location, date, 90),
  );
}

test.each([
  [57, '2027-06-21', [undefined, undefined, 'All night']],
  [63, '2027-06-21', [undefined, 'All night', 'Stays brighter']],
  [70, '2027-06-21', ['Sun stays up', 'Stays brighter', 'Stays brighter']],
  [70, '2027-12-21', ['Sun stays down', undefined, undefined]],
  [75, '2027-12-21', ['Sun stays down', 'Stays darker', undefined]],
  [80, '2027-12-21', ['Sun stays down', 'Stays darker', 'Stays darker']],
  [89, '2027-10-02', ['Sun stays down', 'All night', 'Stays brighter']],
])('explains each missing dusk at %i° N on %s', (lat, date, expectedNotes) => {
  const sunRows = listRowsAt(lat, date).filter(({ id }) => id !== 'legalNight');

  expect(sunRows.map(({ dusk }) => dusk.note)).toEqual(expectedNotes);
});

test('keeps the sunrise on the first date of polar day', () => {
  expect(listRowsAt(TROMSO.lat, '2027-05-18').at(0)).toMatchObject({
    dawn: { time: expect.stringMatching(/^0[01]:\d\d$/) },
    dusk: { note: 'Sun stays up' },
  });
});

test('refers to the local rules when legal night has no times', () => {
  expect(listRowsAt(TROMSO.lat, '2027-12-21').at(-1)).toEqual({
    id: 'legalNight',
    subtitle: 'Check your local rules',
    dawn: { note: 'Unknown' },
    dusk: { note: 'Unknown' },
  });
});
