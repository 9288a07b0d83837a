import { screen } from '@testing-library/react-native';
import { SOLLING, TROMSO } from '../../../dev/sampleData';
import { getChart, openDetail, renderDetail } from '../../../test/detailScreen';
import {
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

function hasCurrentTimeMarker(): boolean {
  return getChart().findAllByProps({ text: 'now' }).length > 0;
}

describe('summary', () => {
  test('shows the day score with its band', async () => {
    await renderDetail('Red deer');

    expect(
      screen.getByLabelText('Day score, Score 100, Good'),
    ).toBeOnTheScreen();
  });

  test('shows both windows', async () => {
    await renderDetail('Roe deer');

    expect(screen.getByLabelText('Morning sit, 07:40–08:40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Evening sit, 18:40–19:40')).toBeOnTheScreen();
  });

  test('says when a sit has no good window', async () => {
    await renderDetail('Red fox', {
      now: Date.parse('2027-10-08T10:00+02:00'),
      weatherOverrides: { wind_speed_10m: 48, precipitation: 3.2 },
    });

    expect(
      screen.getByLabelText('Morning sit, no good window'),
    ).toBeOnTheScreen();
  });

  test('shows the hazard of each window', async () => {
    await renderDetail('Roe deer', { weatherOverrides: { weather_code: 95 } });

    expect(screen.getAllByText('Thunderstorm')).toHaveLength(2);
  });

  test('says when a general window overlaps legal night', async () => {
    await renderDetail('General', { settings: { nightOffsetMin: 0 } });

    expect(screen.getByText('Deer: legal night from 18:42')).toBeOnTheScreen();
  });
});

describe('explanations', () => {
  test('shows wind in the unit of the settings', async () => {
    await renderDetail('General', {
      settings: { units: 'ms' },
      weatherOverrides: { wind_speed_10m: 18, wind_direction_10m: 270 },
    });

    expect(screen.getByText('5.0 m/s W')).toBeOnTheScreen();
  });

  test('says that solunar is not proven', async () => {
    await renderDetail('General');

    expect(screen.getByText(/not a scientifically proven/)).toBeOnTheScreen();
  });

  test('says that a score does not mean an open season', async () => {
    await renderDetail('General');

    expect(
      screen.getByText(/not mean that the season is open/),
    ).toBeOnTheScreen();
  });

  test.each([
    { scoreName: 'General', expectedText: /average activity curve/ },
    { scoreName: 'Roe deer', expectedText: /from 5,631 camera-trap records/ },
    { scoreName: 'Red deer', expectedText: /curve is an estimate/ },
  ])(
    'states the origin of the curve for $scoreName',
    async ({ scoreName, expectedText }) => {
      await renderDetail(scoreName);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('uses German on a German device', async () => {
    await renderDetail('Rehwild', { languageCode: 'de' });

    expect(screen.getByText('18 min nach Sonnenuntergang')).toBeOnTheScreen();
  });
});

describe('dates', () => {
  test('marks the current time today', async () => {
    await renderDetail('General');

    expect(hasCurrentTimeMarker()).toBe(true);
  });

  test('shows a future date without the current time', async () => {
    const device = await renderApp({ isPremium: true });
    await performAction(() =>
      device.alertPresses.emit({ locationId: SOLLING.id, date: '2027-10-12' }),
    );

    await openDetail('General');

    expect(screen.getByText('Solling North · Tue 12 Oct')).toBeOnTheScreen();
    expect(hasCurrentTimeMarker()).toBe(false);
  });

  test.each([
    { date: '2027-03-28', hourCount: 23 },
    { date: '2027-10-31', hourCount: 25 },
  ])('says that $date has $hourCount hours', async ({ date, hourCount }) => {
    await renderDetail('General', { now: Date.parse(`${date}T12:00Z`) });

    expect(
      screen.getByText(new RegExp(`This day has ${hourCount} h`)),
    ).toBeOnTheScreen();
  });

  test.each([
    { date: '2027-06-21', expectedTitle: 'Polar day' },
    { date: '2027-12-21', expectedTitle: 'Polar night' },
  ])(
    'shows "$expectedTitle" instead of the windows',
    async ({ date, expectedTitle }) => {
      await renderDetail('Roe deer', {
        locations: [TROMSO],
        now: Date.parse(`${date}T12:00Z`),
      });

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.queryByLabelText(/^Morning sit/)).not.toBeOnTheScreen();
    },
  );

  test('says that the sun sets on the last date of polar day', async () => {
    await renderDetail('Roe deer', {
      locations: [TROMSO],
      now: Date.parse('2027-07-26T12:00Z'),
    });

    expect(
      screen.getByText(/The sun sets again\. There is no morning or evening/),
    ).toBeOnTheScreen();
  });
});

test('the back button returns to Today', async () => {
  await renderDetail('Roe deer');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: /^Wild boar/ })).toBeOnTheScreen();
});
