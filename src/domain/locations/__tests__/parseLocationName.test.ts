import { SPECIAL_NAMES } from '../../../../test/specialNames';
import { parseLocationName } from '../parseLocationName';

test('trims the name', () => {
  expect(parseLocationName('  Solling ')).toEqual({ name: 'Solling' });
});

test('refuses a name of spaces', () => {
  expect(parseLocationName('   ')).toEqual({ error: 'empty' });
});

test('refuses 41 characters', () => {
  expect(parseLocationName('a'.repeat(41))).toEqual({ error: 'tooLong' });
});

test.each(SPECIAL_NAMES)('keeps %s unchanged', name => {
  expect(parseLocationName(name)).toEqual({ name });
});
