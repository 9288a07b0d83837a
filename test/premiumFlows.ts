import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { buildSubscription } from '../dev/fakes/createFakeBilling';
import type {
  FakeDevice,
  FakeSubscription,
} from '../dev/fakes/createFakeDevice';
import { performAction } from './renderApp';

export const BUY_YEARLY = 'Buy for €19.99 a year';
export const TODAY_SUBTITLE = 'Today · Sat 9 Oct';

export function queryPaywall(): ReactTestInstance | null {
  return screen.queryByText('Plan the whole week');
}

/** Returns the labels of Week's day cards whose text after the date starts with `description`. */
export function listDayCardLabels(description: string): string[] {
  return screen
    .queryAllByLabelText(new RegExp(`^\\w+day, \\d+ \\w+, ${description}`))
    .map(card => card.props.accessibilityLabel);
}

/** Sets the fake subscription, which emits an entitlement change to the running app. */
export function setSubscriptionStatus(
  device: FakeDevice,
  status: FakeSubscription['status'],
): Promise<void> {
  const subscription = buildSubscription(status, device.getNow());
  return performAction(() => device.updateState({ subscription }));
}
