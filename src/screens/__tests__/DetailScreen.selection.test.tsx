import { fireEvent, screen } from '@testing-library/react-native';
import {
  getChart,
  getSelectedHourText,
  renderDetail,
  scrubThroughHours,
} from '../../../test/detailScreen';
import { performAction, pressControl } from '../../../test/renderApp';

function performChartAction(actionName: string): Promise<void> {
  return performAction(() =>
    fireEvent(getChart(), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

test('opens on the best hour that is still to come', async () => {
  await renderDetail('Roe deer');

  expect(screen.getByText('What drives the score at 19:00')).toBeOnTheScreen();
});

test.each([
  { button: 'Previous hour', expectedTime: '18:00' },
  { button: 'Next hour', expectedTime: '20:00' },
])('"$button" selects $expectedTime', async ({ button, expectedTime }) => {
  await renderDetail('Roe deer');

  await pressControl(button);

  expect(getSelectedHourText()).toContain(expectedTime);
});

test.each([
  { button: 'Previous hour', hour: 0 },
  { button: 'Next hour', hour: 23 },
])('"$button" is disabled at hour $hour', async ({ button, hour }) => {
  await renderDetail('Roe deer');

  await scrubThroughHours([hour]);

  expect(screen.getByRole('button', { name: button })).toBeDisabled();
});

test.each([
  { actionName: 'decrement', expectedTime: '18:00' },
  { actionName: 'increment', expectedTime: '20:00' },
])(
  'the $actionName action selects $expectedTime',
  async ({ actionName, expectedTime }) => {
    await renderDetail('Roe deer');

    await performChartAction(actionName);

    expect(getSelectedHourText()).toContain(expectedTime);
  },
);

test('the increment action stops at the last hour', async () => {
  await renderDetail('Roe deer');
  await scrubThroughHours([23]);

  await performChartAction('increment');

  expect(getSelectedHourText()).toContain('23:00');
});

test('a drag triggers one haptic pulse per change of the hour', async () => {
  const device = await renderDetail('Roe deer');
  const pulseListener = jest.fn();
  device.hapticPulses.subscribe(pulseListener);

  await scrubThroughHours([19, 18.8, 18.2, 18, 17.9, 17.1]);

  expect(pulseListener).toHaveBeenCalledTimes(2);
});

test('an hour step triggers one haptic pulse', async () => {
  const device = await renderDetail('Roe deer');
  const pulseListener = jest.fn();
  device.hapticPulses.subscribe(pulseListener);

  await pressControl('Next hour');

  expect(pulseListener).toHaveBeenCalledTimes(1);
});

test('keeps the selected hour when the current time passes it', async () => {
  const device = await renderDetail('Roe deer');

  await performAction(() =>
    device.updateState({ now: Date.parse('2027-10-09T21:00+02:00') }),
  );

  expect(getSelectedHourText()).toContain('19:00');
});

test('shows a new forecast at the selected hour', async () => {
  const device = await renderDetail('Roe deer');
  await scrubThroughHours([12]);

  await performAction(() => {
    device.updateState({
      now: Date.parse('2027-10-09T17:00+02:00'),
      weatherOverrides: { wind_speed_10m: 40 },
    });
    return device.appOpens.emit();
  });

  expect(getSelectedHourText()).toContain('12:00');
  expect(screen.getByLabelText(/^Wind, 40 km\/h/)).toBeOnTheScreen();
});

test('selects the best hour of the new date after midnight', async () => {
  const device = await renderDetail('Roe deer', {
    now: Date.parse('2027-10-09T23:59+02:00'),
  });
  await scrubThroughHours([23]);

  await performAction(() =>
    device.updateState({ now: Date.parse('2027-10-10T00:00+02:00') }),
  );

  expect(screen.getByText('Solling North · Sun 10 Oct')).toBeOnTheScreen();
  expect(getSelectedHourText()).toContain('08:00');
});
