import { render, screen } from '@testing-library/react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import { requestReview } from 'react-native-store-review';
import { advanceTimers } from '../../../test/renderApp';
import { registerApp } from '../../registerApp';
import { createPhoneServices } from '../createPhoneServices';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock/jest'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-store-review', () => ({ requestReview: jest.fn() }));

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'] as const)(
  'billing.%s reports the store as unavailable without the StoreKit module',
  async methodName => {
    const { billing } = createPhoneServices();

    await expect(billing[methodName]('monthly')).rejects.toMatchObject({
      reason: 'unavailable',
    });
  },
);

test("reviewPrompter requests the system's rating dialog", () => {
  createPhoneServices().reviewPrompter.requestReview();

  expect(requestReview).toHaveBeenCalledTimes(1);
});

test('haptics triggers the selection feedback', () => {
  createPhoneServices().haptics.triggerSelection();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('selection');
});

test('the app starts with onboarding on the phone services', async () => {
  jest.useFakeTimers();
  const Root = registerApp(createPhoneServices());

  render(<Root />);
  await advanceTimers();

  expect(screen.getByText(/chance of success/)).toBeOnTheScreen();
});
