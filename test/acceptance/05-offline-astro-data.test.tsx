import { screen } from '@testing-library/react-native';
import type { FakeDevice } from '../../dev/fakes/createFakeDevice';
import { pressControl, renderApp } from '../renderApp';

let device: FakeDevice;

beforeEach(async () => {
  device = await renderApp({ weatherMode: 'offline' });
  device.updateState({ weatherRequestCount: 0 });
  await pressControl('Sun & Moon');
});

test.each([
  'Sunrise: 07:35, Sunset: 18:42',
  'Civil dawn: 07:02, Civil dusk: 19:15',
  'Nautical dawn: 06:23, Nautical dusk: 19:54',
  'Moonset: 00:32',
  'Moonrise: 16:34',
])('shows "%s" offline without a forecast', label => {
  const expectedTimes = label.match(/\d\d:\d\d/g)?.join('');

  expect(screen.getByLabelText(label)).toHaveTextContent(
    new RegExp(`${expectedTimes}$`),
  );
});

test('shows the moon phase offline without a forecast', () => {
  expect(screen.getByText('Waxing gibbous')).toBeOnTheScreen();
  expect(screen.getByText('68 % lit · full on Fri 15 Oct')).toBeOnTheScreen();
});

test('shows the solunar periods offline without a forecast', () => {
  for (const expectedPeriod of [
    '07:42–09:42',
    '20:04–22:04',
    '00:02–01:02',
    '16:04–17:04',
  ]) {
    expect(screen.getByText(expectedPeriod)).toBeOnTheScreen();
  }
});

test('opens Sun & Moon without a request', () => {
  expect(device.getState().weatherRequestCount).toBe(0);
});
