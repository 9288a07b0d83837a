import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// React's development build records a stack trace per element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// @gorhom/bottom-sheet passes dependency arrays to Reanimated, and finds no native node in Jest.
const IGNORED_WARNING = /\[Reanimated\].*dependenc|scrollable node handle/i;

let loggedMessages: string[] = [];

function recordMessage(...parts: unknown[]): void {
  loggedMessages.push(format(...parts));
}

beforeEach(() => {
  loggedMessages = [];
  jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  jest.spyOn(console, 'error').mockImplementation(recordMessage);
});

afterEach(() => {
  expect(
    loggedMessages.filter(message => !IGNORED_WARNING.test(message)),
  ).toEqual([]);
});
