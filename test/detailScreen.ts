import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import type { ReactTestInstance } from 'react-test-renderer';
import type { FakeDevice } from '../dev/fakes/createFakeDevice';
import type { DeviceSetup } from '../dev/sampleData';
import { PLOT_INSETS } from '../src/components/detail/chartLayout';
import { performAction, pressControl, renderApp } from './renderApp';

/** One point per minute of a 24-hour date. */
const PLOT_WIDTH = 24 * 60;

export function getChart(): ReactTestInstance {
  return screen.getByRole('adjustable');
}

/** Returns the chart's value, such as "19:00, Score 94, Good". */
export function getSelectedHourText(): string {
  return getChart().props['aria-valuetext'];
}

/** Presses the score on Today whose name starts with `scoreName`, and lays the chart out. */
export async function openDetail(scoreName: string): Promise<void> {
  await pressControl(new RegExp(`^${scoreName}`));
  const width = PLOT_INSETS.left + PLOT_WIDTH + PLOT_INSETS.right;
  await performAction(() =>
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width } } }),
  );
}

export async function renderDetail(
  scoreName: string,
  setup?: DeviceSetup,
): Promise<FakeDevice> {
  const device = await renderApp(setup);
  await openDetail(scoreName);
  return device;
}

/** Drags across the chart through `hours`, which are counted from midnight and may be fractional. */
export async function scrubThroughHours(hours: number[]): Promise<void> {
  const events = hours.map(hour => ({
    state: State.ACTIVE,
    x: PLOT_INSETS.left + hour * 60,
  }));
  await performAction(() =>
    fireGestureHandler(getByGestureTestId('chart-pan'), events),
  );
}
