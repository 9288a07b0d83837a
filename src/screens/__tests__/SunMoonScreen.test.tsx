import { screen } from '@testing-library/react-native';
import { buildSubscription } from '../../../dev/fakes/createFakeBilling';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import {
  ELBE,
  FLENSBURG,
  SAMPLE_NOW,
  SOLLING,
  TROMSO,
  type DeviceSetup,
} from '../../../dev/sampleData';
import {
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { MAX_FONT_SCALE } from '../../theme/typography';
import type { Location } from '../../types/location';

async function openSunMoon(setup?: DeviceSetup): Promise<FakeDevice> {
  const device = await renderApp({ weatherMode: 'offline', ...setup });
  await pressControl(/^(Sun & Moon|Sonne & Mond)$/);
  return device;
}

async function openSunMoonOn(location: Location, date: string): Promise<void> {
  await openSunMoon({
    locations: [location],
    now: Date.parse(`${date}T10:00Z`),
  });
}

describe('states', () => {
  test.each([
    ['11 h 7 min of daylight', '2027-10-09', SOLLING],
    ['24 h of daylight', '2027-06-21', TROMSO],
    ['No daylight', '2027-12-21', TROMSO],
    ['No moonrise on this day', '2027-10-23', SOLLING],
    ['No moonset on this day', '2027-10-08', SOLLING],
    ['Above the horizon all day', '2027-10-19', TROMSO],
    ['Below the horizon all day', '2027-10-05', TROMSO],
    ['None on this day', '2027-10-05', TROMSO],
    [
      'Twilight all night. It does not get fully dark.',
      '2027-06-21',
      FLENSBURG,
    ],
    ['Polar day begins. The sun rises and does not set.', '2027-05-18', TROMSO],
    ['Polar day. The sun does not set.', '2027-06-21', TROMSO],
    ['Polar day ends. The sun sets again.', '2027-07-26', TROMSO],
    ['Polar night. The sun does not rise.', '2027-12-21', TROMSO],
    ['The clocks go forward. This day has 23 h.', '2027-03-28', SOLLING],
    ['The clocks go back. This day has 25 h.', '2027-10-31', SOLLING],
  ])('shows "%s" on %s', async (expectedText, date, location) => {
    await openSunMoonOn(location, date);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  // The expected times are those of astronomy-engine, rounded to the minute.
  test.each([
    ['Sunrise: 07:07, Sunset: 19:48', '2027-03-28', SOLLING],
    ['Sunrise: 07:14, Sunset: 16:56', '2027-10-31', SOLLING],
    ['Civil dawn: 09:31, Civil dusk: 13:53', '2027-12-21', TROMSO],
  ])('has the row "%s" on %s', async (expectedLabel, date, location) => {
    await openSunMoonOn(location, date);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('marks a dusk after midnight as next day', async () => {
    await openSunMoonOn(ELBE, '2027-06-21');

    expect(
      screen.getByLabelText(/Nautical dusk: 00:14 next day$/),
    ).toHaveTextContent(/00:14next day$/);
  });

  test('shows no notice on a date with each event', async () => {
    await openSunMoon();

    expect(screen.queryByText(/Polar|all night|clocks|No moon/)).toBeNull();
  });

  test('applies nightOffsetMin to legal night', async () => {
    await openSunMoon({ settings: { nightOffsetMin: 60 } });

    expect(
      screen.getByLabelText(
        'Legal night ends: 06:35, Legal night starts: 19:42',
      ),
    ).toBeOnTheScreen();
  });

  test('gives a time and its column title one explicit width', async () => {
    // The font scale in Jest is 2.
    const expectedStyle = { minWidth: 54 * MAX_FONT_SCALE };

    await openSunMoon();

    expect(screen.getByText('07:35')).toHaveStyle(expectedStyle);
    expect(
      screen.getByText('Dawn', { includeHiddenElements: true }),
    ).toHaveStyle(expectedStyle);
  });

  test('says that solunar is not proven', async () => {
    await openSunMoon();

    expect(screen.getByText(/not a scientifically proven/)).toBeOnTheScreen();
  });

  test('uses German on a German device', async () => {
    await openSunMoon({ languageCode: 'de' });

    expect(
      screen.getByText('68 % · Vollmond am Fr, 15. Okt.'),
    ).toBeOnTheScreen();
  });
});

describe('clock', () => {
  test('updates the countdown', async () => {
    const device = await openSunMoon();

    await performAction(() =>
      device.updateState({ now: Date.parse('2027-10-09T18:30+02:00') }),
    );

    expect(screen.getByText('Sunset in 12 min')).toBeOnTheScreen();
  });

  test('changes the date at midnight', async () => {
    const device = await openSunMoon();

    await performAction(() =>
      device.updateState({ now: Date.parse('2027-10-10T00:00+02:00') }),
    );

    expect(screen.getByText('Today · Sun 10 Oct')).toBeOnTheScreen();
  });
});

describe('date steps', () => {
  test('are absent for a free user', async () => {
    await openSunMoon();

    expect(screen.queryByRole('button', { name: 'Next day' })).toBeNull();
  });

  test('show the times of the next date', async () => {
    await openSunMoon({ isPremium: true });

    await pressControl('Next day');

    expect(
      screen.getByLabelText('Sunrise: 07:37, Sunset: 18:40'),
    ).toBeOnTheScreen();
  });

  test('hide the countdown on a future date', async () => {
    await openSunMoon({ isPremium: true });

    await pressControl('Next day');

    expect(screen.queryByText(/^Sunset in/)).toBeNull();
  });

  test('start at today', async () => {
    await openSunMoon({ isPremium: true });

    expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
  });

  test('end at the seventh date', async () => {
    await openSunMoon({ isPremium: true });

    for (let stepCount = 0; stepCount < 6; stepCount++) {
      await pressControl('Next day');
    }

    expect(screen.getByText('Friday · 15 Oct')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  test('return to today when premium expires', async () => {
    const device = await openSunMoon({ isPremium: true });
    await pressControl('Next day');

    await performAction(() =>
      device.updateState({
        subscription: buildSubscription('expired', SAMPLE_NOW),
      }),
    );

    expect(screen.getByText('Today · Sat 9 Oct')).toBeOnTheScreen();
  });
});
