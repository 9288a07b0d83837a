import { screen } from '@testing-library/react-native';
import {
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
} from '../../dev/sampleData';
import { navigateToLocations } from '../locationSteps';
import {
  listDayCardLabels,
  queryPaywall,
  TODAY_SUBTITLE,
} from '../premiumFlows';
import { performAction, pressControl, renderApp } from '../renderApp';

/** A former subscriber, whose storage still holds a week of forecasts for two locations. */
const EXPIRED_SETUP = {
  locations: [SOLLING, HARZ],
  forecasts: [SOLLING, HARZ].map(location =>
    generateForecastCache(location, SAMPLE_NOW),
  ),
};

test('the Week tab opens Paywall', async () => {
  await renderApp();

  await pressControl('Week');

  expect(queryPaywall()).toBeOnTheScreen();
});

test('adding a second location opens Paywall', async () => {
  await renderApp();
  await navigateToLocations();

  await pressControl('Add a hunting ground');

  expect(queryPaywall()).toBeOnTheScreen();
});

describe('the locked preview of Week', () => {
  beforeEach(async () => {
    await renderApp(EXPIRED_SETUP);
    await pressControl('Week');
    await pressControl('Close');
  });

  test('locks the six dates after today', () => {
    expect(listDayCardLabels('locked')).toHaveLength(6);
  });

  test('shows only the top species score and the general score of today', () => {
    const scores = screen
      .getAllByText(/^\d+$/)
      .map(text => text.props.children);
    expect(scores).toEqual([100, 88]);
  });

  test('labels only today with a score', () => {
    expect(screen.getByLabelText(/Score \d+/)).toHaveAccessibleName(/^Today/);
  });

  test('has no Compare', () => {
    expect(screen.queryByText('Compare')).toBeNull();
  });

  test.each([/^Upgrade/, /^Monday/])('opens Paywall from %s', async name => {
    await pressControl(name);

    expect(queryPaywall()).toBeOnTheScreen();
  });
});

test.each([
  ['a future date', { locationId: SOLLING.id, date: '2027-10-11' }],
  ['a locked location', { locationId: HARZ.id, date: '2027-10-09' }],
])(
  'an alert about %s opens today at the default location',
  async (_description, target) => {
    const device = await renderApp(EXPIRED_SETUP);
    await pressControl('Settings');

    await performAction(() => device.alertPresses.emit(target));

    expect(screen.getByText(SOLLING.name)).toBeOnTheScreen();
    expect(screen.getByText(TODAY_SUBTITLE)).toBeOnTheScreen();
  },
);

test('a deep link with parameters opens today at the default location', async () => {
  const device = await renderApp(EXPIRED_SETUP);
  await pressControl('Settings');

  await performAction(() =>
    device.deepLinks.emit('highseat://today?locationId=harz&date=2027-10-11'),
  );

  expect(screen.getByText(SOLLING.name)).toBeOnTheScreen();
  expect(screen.getByText(TODAY_SUBTITLE)).toBeOnTheScreen();
});

test('the header has no location switcher', async () => {
  await renderApp(EXPIRED_SETUP);

  expect(screen.queryByLabelText(/^Switch hunting ground/)).toBeNull();
});
