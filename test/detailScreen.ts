import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import Svg from 'react-native-svg';
import type { ReactTestInstance } from 'react-test-renderer';
import type { FakeDevice } from '../dev/fakes/createFakeDevice';
import type { DeviceSetup } from '../dev/sampleData';
import { PLOT_INSETS } from '../src/components/detail/chartLayout';
import { performAction, pressControl, renderApp } from './renderApp';

export function getChart(): ReactTestInstance {
  return screen.getByRole('adjustable');
}

/** Returns the chart's value, such as "19:00, Score 94, Good". */
export function getSelectedHourText(): string {
  return getChart().props['aria-valuetext'];
}

/** Returns the width of one hour on the chart of a 24-hour date. */
export function getHourWidth(): number {
  const { width } = getChart().findByType(Svg).props;
  return (width - PLOT_INSETS.left - PLOT_INSETS.right) / 24;
}

/** Presses the score on Today whose name starts with `scoreName`. */
export async function openDetail(scoreName: string): Promise<void> {
  await pressControl(new RegExp(`^${scoreName}`));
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
    x: PLOT_INSETS.left + hour * getHourWidth(),
  }));
  await performAction(() =>
    fireGestureHandler(getByGestureTestId('chart-pan'), events),
  );
}
