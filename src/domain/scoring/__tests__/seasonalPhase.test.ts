import { ALL_SPECIES, getSpecies } from '../../../data/species';
import { listDates } from '../../../utils/calendar';
import { getSeasonalPhase } from '../seasonalPhase';

const roe = getSpecies('roe');

test.each([
  ['2027-07-14', 'preRutLull'],
  ['2027-07-15', 'roeRut'],
  ['2027-08-15', 'roeRut'],
  ['2027-08-16', 'postRut'],
])('both dates of a phase are inclusive: %s is %s', (date, expectedName) => {
  expect(getSeasonalPhase(roe, date, 52).name).toBe(expectedName);
});

test.each(['2027-12-31', '2028-01-01', '2028-02-29'])(
  'a phase that wraps the year contains %s',
  date => {
    expect(getSeasonalPhase(roe, date, 52).name).toBe('winterRest');
  },
);

test('phases shift by six months south of the equator', () => {
  expect(getSeasonalPhase(getSpecies('red'), '2027-03-25', -44).name).toBe(
    'rut',
  );
});

test.each([52, -44])(
  'at latitude %i, a leap year passes through every phase of every species',
  lat => {
    for (const species of ALL_SPECIES) {
      const phases = listDates('2028-01-01', 366).map(date =>
        getSeasonalPhase(species, date, lat),
      );

      expect(new Set(phases)).toEqual(new Set(species.phases));
    }
  },
);
