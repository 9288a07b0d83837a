import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import {
  performAction,
  pressControl,
  renderApp,
  restartApp,
} from '../renderApp';

const HINT_TITLE = 'Don’t miss the best days';

async function openAppTwice(): Promise<FakeDevice> {
  return restartApp(await renderApp());
}

test('the hint is absent on the second open', async () => {
  await openAppTwice();

  expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen();
});

test('the hint appears when the third open is a cold start', async () => {
  const device = await openAppTwice();

  await restartApp(device);

  expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();
});

test('the hint appears when the third open is a return from the background', async () => {
  const device = await openAppTwice();

  await performAction(() => device.appOpens.emit());

  expect(screen.getByText(HINT_TITLE)).toBeOnTheScreen();
});

test('"No thanks" removes the hint', async () => {
  await restartApp(await openAppTwice());

  await pressControl('No thanks');

  expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen();
});

test('a dismissed hint does not return', async () => {
  const device = await restartApp(await openAppTwice());
  await pressControl('No thanks');

  await restartApp(device);

  expect(screen.queryByText(HINT_TITLE)).not.toBeOnTheScreen();
});
