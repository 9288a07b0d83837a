import { screen } from '@testing-library/react-native';
import { readStoredSlice } from '../createTestStore';
import { getFieldValue, openEditor } from '../locationSteps';
import { pressControl, typeText } from '../renderApp';

async function saveLatitude95() {
  const device = await openEditor();
  await typeText('Latitude', '95');
  await typeText('Longitude', '9.58');
  await typeText('Name', 'Beech Ridge');
  await pressControl('Save');
  return device;
}

test('latitude 95 shows a validation error', async () => {
  await saveLatitude95();
  expect(
    screen.getByText('Latitude must be between −90 and 90, not 95.'),
  ).toBeOnTheScreen();
});

test('latitude 95 saves nothing', async () => {
  const device = await saveLatitude95();
  expect(readStoredSlice(device, 'locations')).toMatchObject([
    { name: 'Solling North' },
  ]);
});

test('latitude 95 keeps what was typed', async () => {
  await saveLatitude95();
  expect(['Latitude', 'Longitude', 'Name'].map(getFieldValue)).toEqual([
    '95',
    '9.58',
    'Beech Ridge',
  ]);
});
