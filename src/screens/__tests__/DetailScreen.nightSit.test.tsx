import { screen } from '@testing-library/react-native';
import { FLENSBURG, TROMSO } from '../../../dev/sampleData';
import { buildLocation } from '../../../test/builders';
import { renderDetail } from '../../../test/detailScreen';
import { performAction } from '../../../test/renderApp';

const KASSEL = buildLocation({ lat: 51.31, lon: 9.48 });
const BEFORE_DAWN = Date.parse('2027-10-10T05:00+02:00');

test.each(['Wild boar', 'Red fox', 'Raccoon', 'Badger'])(
  'the night sit of %s says that the rules differ by region',
  async speciesName => {
    await renderDetail(speciesName);

    expect(screen.getByText('Night sit · Sat–Sun')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Night hunting rules differ by region/),
    ).toBeOnTheScreen();
  },
);

test.each(['General', 'Roe deer', 'Brown hare'])(
  '%s has no night sit',
  async scoreName => {
    await renderDetail(scoreName);

    expect(screen.queryByText(/^Night sit/)).not.toBeOnTheScreen();
  },
);

test('is hidden when twilight lasts all night', async () => {
  await renderDetail('Wild boar', {
    locations: [FLENSBURG],
    now: Date.parse('2027-06-21T15:00+02:00'),
  });

  expect(screen.queryByText(/^Night sit/)).not.toBeOnTheScreen();
});

test('shows the hours of darkness instead of a window in polar night', async () => {
  await renderDetail('Wild boar', {
    locations: [TROMSO],
    now: Date.parse('2027-12-21T11:30+01:00'),
  });

  expect(screen.getByText('16 h of darkness')).toBeOnTheScreen();
  expect(screen.getByText(/^From 15:38 to 07:47\./)).toBeOnTheScreen();
});

test('shows the running night before dawn', async () => {
  await renderDetail('Wild boar', { now: BEFORE_DAWN });

  expect(screen.getByText('Night sit · Sat–Sun')).toBeOnTheScreen();
});

test('marks a window of the running night that has ended', async () => {
  await renderDetail('Wild boar', { now: BEFORE_DAWN });

  expect(screen.getByText('Over')).toBeOnTheScreen();
});

test('changes to the next night at dawn', async () => {
  const device = await renderDetail('Wild boar', { now: BEFORE_DAWN });

  await performAction(() =>
    device.updateState({ now: Date.parse('2027-10-10T07:00+02:00') }),
  );

  expect(screen.getByText('Night sit · Sun–Mon')).toBeOnTheScreen();
});

test('shows the hazard of the night window beside those of the two day windows', async () => {
  await renderDetail('Wild boar', { weatherOverrides: { wind_gusts_10m: 70 } });

  expect(screen.getAllByText('Strong gusts')).toHaveLength(3);
});

test.each([
  {
    date: '2027-01-18',
    expectedLabel: /^Bright moonlight from 18:00, Dim moonlight from 03:00/,
  },
  {
    date: '2027-01-26',
    expectedLabel: /^No moonlight from 18:00, Dim moonlight from 00:00/,
  },
])(
  'describes the moonlight of a clear night at Kassel on $date',
  async ({ date, expectedLabel }) => {
    await renderDetail('Wild boar', {
      locations: [KASSEL],
      now: Date.parse(`${date}T15:00+01:00`),
      weatherOverrides: { cloud_cover: 0 },
    });

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  },
);
