import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { createLinks } from '../createLinks';

const links = createLinks();
const linking = jest.mocked(Linking);

beforeEach(() => {
  jest.clearAllMocks();
  linking.getInitialURL.mockResolvedValue(null);
  linking.addEventListener.mockImplementation((type, listener) =>
    DeviceEventEmitter.addListener(type, listener),
  );
});

test.each([
  ['ios', 'yearly', 'https://apps.apple.com/account/subscriptions'],
  ['android', null, 'https://play.google.com/store/account/subscriptions'],
  [
    'android',
    'yearly',
    'https://play.google.com/store/account/subscriptions?sku=yearly&package=app.highseat',
  ],
] as const)(
  'on %s, manages the product %s at %s',
  async (os, productId, expectedUrl) => {
    Platform.OS = os;

    await links.openSubscriptionManagement(productId);

    expect(linking.openURL).toHaveBeenCalledWith(expectedUrl);
  },
);

test('opens the system settings', async () => {
  await links.openSystemSettings();

  expect(linking.openSettings).toHaveBeenCalledTimes(1);
});

test('delivers the URL that started the app', async () => {
  linking.getInitialURL.mockResolvedValue('highseat://today');

  const url = await new Promise(resolve => links.subscribeToDeepLink(resolve));

  expect(url).toBe('highseat://today');
});

test('delivers a URL that arrives while the app runs', () => {
  const listener = jest.fn();
  links.subscribeToDeepLink(listener);

  DeviceEventEmitter.emit('url', { url: 'highseat://today' });

  expect(listener.mock.calls).toEqual([['highseat://today']]);
});

test('delivers no URL after unsubscribe', async () => {
  const listener = jest.fn();
  linking.getInitialURL.mockResolvedValue('highseat://today');
  const unsubscribe = links.subscribeToDeepLink(listener);

  unsubscribe();
  DeviceEventEmitter.emit('url', { url: 'highseat://today' });
  await linking.getInitialURL();

  expect(listener).not.toHaveBeenCalled();
});
