import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { readStoredSlice } from '../../../test/createTestStore';
import {
  getFieldValue,
  openEditor,
  SEARCH_LABEL,
} from '../../../test/locationSteps';
import { performAction, pressControl, typeText } from '../../../test/renderApp';

function readAddedLocations(device: FakeDevice) {
  return readStoredSlice(device, 'locations').slice(1);
}

async function saveQuery(query: string): Promise<FakeDevice> {
  const device = await openEditor();
  await typeText(SEARCH_LABEL, query);
  await pressControl('Save');
  return device;
}

describe('choosing a position', () => {
  test('saves a town from the search under its name', async () => {
    const device = await openEditor();
    await typeText(SEARCH_LABEL, 'hoexter');
    await pressControl(/^Höxter.*Nordrhein-Westfalen, Germany/);
    await pressControl('Save');
    expect(readAddedLocations(device)).toMatchObject([
      {
        name: 'Höxter',
        lat: expect.closeTo(51.775),
        lon: expect.closeTo(9.382),
      },
    ]);
  });

  test('chooses the first town with the search key', async () => {
    await openEditor();
    await typeText(SEARCH_LABEL, '37170 Uslar');
    await performAction(() =>
      fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing'),
    );
    expect(getFieldValue('Name')).toBe('Uslar');
  });

  test('suggests the nearest town when the search finds nothing', async () => {
    await openEditor();
    await typeText(SEARCH_LABEL, 'Silberborn');
    expect(screen.getByText(/search for the nearest town/)).toBeOnTheScreen();
  });

  test('saves pasted coordinates under the name of the nearest town', async () => {
    const device = await saveQuery('51,77° N, 9,58° O');
    expect(readAddedLocations(device)).toMatchObject([
      { name: 'Heinade', lat: 51.77, lon: 9.58 },
    ]);
  });

  test('names a direction word that it cannot read', async () => {
    await openEditor();
    await typeText(SEARCH_LABEL, '52.2 N 3.1 zachód');
    expect(screen.getByText(/^“zachód” cannot be read/)).toBeOnTheScreen();
  });

  test('moves the pin to typed coordinates', async () => {
    await openEditor();
    await typeText('Latitude', '51,77');
    await typeText('Longitude', '9,58');
    expect(screen.getByText('8 km SW of Heinade')).toBeOnTheScreen();
  });

  test('draws the towns around the pin', async () => {
    await openEditor();
    await typeText(SEARCH_LABEL, '51.77, 9.58');
    fireEvent(screen.getByLabelText(/^Map with a pin/), 'layout', {
      nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 384 } },
    });
    expect(
      screen.root.findAllByProps({ content: 'Holzminden' }),
    ).not.toHaveLength(0);
  });

  test('fills the fields with the position of the device', async () => {
    await openEditor({ position: { lat: 48.1, lon: 11.2 } });
    await pressControl('Move the pin to my position');
    expect(['Latitude', 'Longitude'].map(getFieldValue)).toEqual([
      '48.1',
      '11.2',
    ]);
  });

  test('ignores a device position that arrives after a newer choice', async () => {
    await openEditor({ position: { lat: 48.1, lon: 11.2 } });
    fireEvent.press(screen.getByLabelText('Move the pin to my position'));
    await typeText(SEARCH_LABEL, '53, 10');
    expect(getFieldValue('Latitude')).toBe('53');
  });

  test('says why the device has no position', async () => {
    await openEditor({ position: { error: 'timeout' } });
    await pressControl('Move the pin to my position');
    expect(screen.getByText(/not found in time/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('refuses the centre of a map that was only zoomed', async () => {
    const device = await openEditor();
    await pressControl('Zoom in');
    await typeText('Name', 'Beech Ridge');
    await pressControl('Save');
    expect(screen.getByText(/Choose a position first/)).toBeOnTheScreen();
    expect(readAddedLocations(device)).toEqual([]);
  });

  test('announces a refusal to screen readers', async () => {
    await openEditor();
    await typeText('Latitude', '91');
    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith('Latitude must be between −90 and 90, not 91.', {
      queue: true,
    });
  });

  test('refuses the valid prefix of invalid coordinates', async () => {
    const device = await openEditor();
    await typeText(SEARCH_LABEL, '51.77, 19');
    await typeText(SEARCH_LABEL, '51.77, 190');
    await pressControl('Save');
    expect(screen.getByText(/−180 and 180, not 190/)).toBeOnTheScreen();
    expect(readAddedLocations(device)).toEqual([]);
  });

  test.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(41), 'A name can have at most 40 characters.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    const device = await openEditor();
    await typeText(SEARCH_LABEL, '53, 10');
    await typeText('Name', name);
    await pressControl('Save');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(readAddedLocations(device)).toEqual([]);
  });
});

describe('closing', () => {
  test('closes an untouched editor with the back button', async () => {
    const device = await openEditor();
    await performAction(() => device.backPresses.emit());
    expect(screen.queryByText('New hunting ground')).not.toBeOnTheScreen();
  });

  test("closes an untouched editor with VoiceOver's escape gesture", async () => {
    await openEditor();
    await performAction(() =>
      fireEvent(screen.getByText('New hunting ground'), 'accessibilityEscape'),
    );
    expect(screen.queryByText('New hunting ground')).not.toBeOnTheScreen();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await openEditor();
    await typeText('Name', 'Beech Ridge');
    await pressControl('Close');
    await pressControl('Keep editing');
    expect(getFieldValue('Name')).toBe('Beech Ridge');
  });

  test('returns to the list after a discard', async () => {
    await openEditor();
    await typeText(SEARCH_LABEL, '53, 10');
    await pressControl('Close');
    await pressControl('Discard');
    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(1);
  });

  test('hides the list from screen readers while the editor is open', async () => {
    await openEditor();
    expect(screen.queryByLabelText(/^Options for/)).not.toBeOnTheScreen();
  });
});

describe('night offset', () => {
  test.each([
    ['57.4, 15.1', 'Use 60 min', 60],
    ['56.1, 9.5', 'Use 0 min', 0],
    ['57.4, 15.1', 'Keep 90 min', 90],
  ])('at %s, "%s" stores %d', async (query, answer, expectedOffsetMin) => {
    const device = await saveQuery(query);
    await pressControl(answer);
    expect(readStoredSlice(device, 'settings').nightOffsetMin).toBe(
      expectedOffsetMin,
    );
  });

  test('asks nothing for a location in Germany', async () => {
    await saveQuery('53, 10');
    expect(screen.queryByText(/Legal night may start/)).not.toBeOnTheScreen();
  });
});
