import { fireEvent, render, screen } from '@testing-library/react-native';
import type { JSX } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createFakeDevice } from '../../../../dev/fakes/createFakeDevice';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import Stepper from '../Stepper';
import { UiServicesContext } from '../UiServicesContext';

const services = createFakeServices(createFakeDevice({}));
const announceText = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

function buildStepper(value: number): JSX.Element {
  return (
    <UiServicesContext value={services}>
      <Stepper
        variant="amount"
        value={value}
        valueText={`${value} min`}
        range={{ min: 0, max: 180, step: 15 }}
        onChange={nextValue => screen.rerender(buildStepper(nextValue))}
        decrementLabel="Decrease"
        incrementLabel="Increase"
      >
        {null}
      </Stepper>
    </UiServicesContext>
  );
}

beforeEach(() => {
  announceText.mockClear();
  render(buildStepper(90));
});

test('announces the new value after a step', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Increase' }));

  expect(announceText.mock.calls.map(([text]) => text)).toEqual(['105 min']);
});

test('does not announce the initial value', () => {
  expect(announceText).not.toHaveBeenCalled();
});

test('does not announce a value that another control has set', () => {
  screen.rerender(buildStepper(30));

  expect(announceText).not.toHaveBeenCalled();
});

test('does not announce again when another control returns to the value of a step', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Increase' }));

  screen.rerender(buildStepper(90));
  screen.rerender(buildStepper(105));

  expect(announceText).toHaveBeenCalledTimes(1);
});
