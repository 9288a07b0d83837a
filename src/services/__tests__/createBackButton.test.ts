import { BackHandler } from 'react-native';
import { createBackButton } from '../createBackButton';

function subscribeToPress() {
  const removeHandler = jest.fn();
  const addEventListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockClear()
    .mockReturnValue({ remove: removeHandler });
  const listener = jest.fn();
  const unsubscribe = createBackButton().subscribeToPress(listener);
  const [, pressBack] = addEventListener.mock.calls[0];
  return { listener, pressBack, removeHandler, unsubscribe };
}

test('calls the listener on a press', () => {
  const { listener, pressBack } = subscribeToPress();

  pressBack();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('marks the press as handled', () => {
  expect(subscribeToPress().pressBack()).toBe(true);
});

test('removes the handler on unsubscribe', () => {
  const { removeHandler, unsubscribe } = subscribeToPress();

  unsubscribe();

  expect(removeHandler).toHaveBeenCalledTimes(1);
});
