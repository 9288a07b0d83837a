import { screen } from '@testing-library/react-native';
import type {
  FakeDevice,
  FakeDeviceState,
} from '../../../dev/fakes/createFakeDevice';
import {
  advanceTimers,
  performAction,
  pressControl,
  renderFreshInstall,
} from '../../../test/renderApp';

const TAGLINE = 'Know when the sit is worth it.';

async function openPositionPage(
  state?: Partial<FakeDeviceState>,
): Promise<FakeDevice> {
  const device = await renderFreshInstall(state);
  await pressControl('Continue');
  return device;
}

test('the first page says that the score is not a chance of success', async () => {
  await renderFreshInstall();
  expect(
    screen.getByText(/It is not your chance of success/),
  ).toBeOnTheScreen();
});

test('a German device gets German texts', async () => {
  await renderFreshInstall({ languageCode: 'de' });
  await pressControl('Weiter');
  expect(screen.getByText('Wo jagst du?')).toBeOnTheScreen();
});

test('the Back button returns to the first page', async () => {
  await openPositionPage();
  await pressControl('Back');
  expect(screen.getByText(TAGLINE)).toBeOnTheScreen();
});

test('Android’s back button returns to the first page', async () => {
  const device = await openPositionPage();
  await performAction(() => device.backPresses.emit());
  expect(screen.getByText(TAGLINE)).toBeOnTheScreen();
});

test('Android’s back button closes the editor and keeps the second page', async () => {
  const device = await openPositionPage();
  await pressControl('Choose on the map');
  await performAction(() => device.backPresses.emit());
  await advanceTimers(1000);
  expect(screen.getByText('Where do you hunt?')).toBeOnTheScreen();
});

test('the button is busy while the position is pending', async () => {
  await openPositionPage({ positionMode: 'slow' });
  await pressControl('Use my position');
  expect(
    screen.getByRole('button', { name: 'Finding your position' }),
  ).toBeBusy();
});

test.each([
  ['denied', /was not allowed/],
  ['blocked', /is off in your phone’s settings/],
  ['timeout', /was not found in time/],
  ['unavailable', /is not available/],
] as const)(
  'the position error "%s" opens the editor with its reason',
  async (error, expectedReason) => {
    await openPositionPage({ position: { error } });
    await pressControl('Use my position');
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  },
);

test('"Choose on the map" opens the editor without a position error', async () => {
  await openPositionPage({ position: { error: 'denied' } });
  await pressControl('Choose on the map');
  expect(screen.getByText('New hunting ground')).toBeOnTheScreen();
  expect(screen.queryByText(/was not allowed/)).toBeNull();
});
