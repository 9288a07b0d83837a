import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { TROMSO } from '../../../dev/sampleData';
import {
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import { countScores, SCORE_COUNT } from '../../../test/todayScreen';

const NIGHT = Date.parse('2027-10-09T23:59+02:00');
const MIDNIGHT = Date.parse('2027-10-10T00:00+02:00');

describe('scores', () => {
  test('the ring names its band and the rank of the day', async () => {
    await renderApp();
    expect(screen.getByText('Good')).toBeOnTheScreen();
    expect(screen.getByText('Better than most days')).toBeOnTheScreen();
  });

  test('a species row shows its seasonal phase', async () => {
    await renderApp();
    expect(screen.getByLabelText(/^Red deer/)).toHaveTextContent(/Rut/);
  });

  test('a species row opens the Detail of that species', async () => {
    await renderApp();
    await pressControl(/^Badger/);
    expect(screen.getByRole('heading', { name: 'Badger' })).toBeOnTheScreen();
  });

  test('the footer says that a score does not mean an open season', async () => {
    await renderApp();
    expect(
      screen.getByText('They do not mean that the season is open.'),
    ).toBeOnTheScreen();
  });
});

describe.each([
  ['2027-06-21T12:00Z', /^Polar day/],
  ['2027-12-15T12:00Z', /^Polar night/],
])('Tromsø at %s', (now, expectedNotice) => {
  beforeEach(() => renderApp({ locations: [TROMSO], now: Date.parse(now) }));

  test('has all scores', () => {
    expect(countScores()).toBe(SCORE_COUNT);
  });

  test('has a notice instead of windows', () => {
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.queryByText('Morning sit')).toBeNull();
  });
});

describe('date and zone', () => {
  test('the header names the zone when the device has another offset', async () => {
    await renderApp({ timeZone: 'Europe/Helsinki' });
    expect(
      screen.getByText('Today · Sat 9 Oct · Berlin time'),
    ).toBeOnTheScreen();
  });

  test('the header omits the zone when the device has the same offset', async () => {
    await renderApp({ timeZone: 'Europe/Paris' });
    expect(screen.getByText('Today · Sat 9 Oct')).toBeOnTheScreen();
  });

  test('the date rolls over at midnight of the location, not of the device', async () => {
    const device = await renderApp({ now: NIGHT, timeZone: 'Europe/London' });
    await performAction(() => device.updateState({ now: MIDNIGHT }));
    expect(screen.getByText(/^Today · Sun 10 Oct/)).toBeOnTheScreen();
  });

  test('the windows of the next date replace the past ones at midnight', async () => {
    const device = await renderApp({ now: NIGHT });
    await performAction(() => device.updateState({ now: MIDNIGHT }));
    expect(screen.getAllByText(/^Starts in/)).toHaveLength(2);
  });
});

describe('tomorrow morning', () => {
  test('is not offered while a window remains', async () => {
    await renderApp();
    expect(screen.queryByText('Tomorrow morning')).toBeNull();
  });

  test('reveals no score or time to a free user', async () => {
    await renderApp({ now: NIGHT });
    expect(
      screen.getByLabelText('Tomorrow morning, See the next sit with Premium.'),
    ).not.toHaveTextContent(/\d/);
  });

  test('opens Paywall for a free user', async () => {
    await renderApp({ now: NIGHT });
    await pressControl(/^Tomorrow morning/);
    expect(screen.getByText('Plan the whole week')).toBeOnTheScreen();
  });

  test('opens after the purchase', async () => {
    await renderApp({ now: NIGHT });
    await pressControl(/^Tomorrow morning/);
    await pressControl(/^Buy for/);
    expect(screen.getByText('Tomorrow · Sun 10 Oct')).toBeOnTheScreen();
  });

  test('opens at once for a premium user', async () => {
    await renderApp({ now: NIGHT, isPremium: true });
    await pressControl(/^Tomorrow morning, \d\d:\d\d–\d\d:\d\d, Score \d+/);
    expect(screen.getByText('Tomorrow · Sun 10 Oct')).toBeOnTheScreen();
  });
});

describe('a future date', () => {
  test('starts at the top of the page', async () => {
    await renderApp({ now: NIGHT, isPremium: true });
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    await pressControl(/^Tomorrow morning/);
    expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
  });

  test('has a button that returns to today', async () => {
    await renderApp({ now: NIGHT, isPremium: true });
    await pressControl(/^Tomorrow morning/);
    await pressControl('Back to today');
    expect(screen.getByText('Today · Sat 9 Oct')).toBeOnTheScreen();
  });

  test('becomes today at midnight', async () => {
    const device = await renderApp({ now: NIGHT, isPremium: true });
    await pressControl(/^Tomorrow morning/);
    await performAction(() => device.updateState({ now: MIDNIGHT }));
    expect(screen.getByText('Today · Sun 10 Oct')).toBeOnTheScreen();
    expect(screen.queryByText('Back to today')).toBeNull();
  });
});
