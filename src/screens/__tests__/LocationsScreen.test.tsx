import { screen } from '@testing-library/react-native';
import { generateLocations } from '../../../dev/generateLocations';
import { HARZ, SOLLING } from '../../../dev/sampleData';
import { readStoredSlice } from '../../../test/createTestStore';
import {
  openLocations,
  pressMenuItem,
  SEARCH_LABEL,
} from '../../../test/locationSteps';
import { pressControl, renderApp, typeText } from '../../../test/renderApp';

const EXPIRED_SETUP = { locations: [SOLLING, HARZ] };
const PREMIUM_SETUP = { ...EXPIRED_SETUP, isPremium: true };
const FULL_LIST_SETUP = {
  isPremium: true,
  locations: generateLocations(20),
  weatherMode: 'offline',
} as const;

describe('list', () => {
  test('shows the nearest town and the score of a location', async () => {
    await openLocations();
    expect(
      screen.getByLabelText(
        /^Solling North, Default, 8 km SW of Heinade, Score \d+/,
      ),
    ).toBeOnTheScreen();
  });

  test('shows no score without weather data', async () => {
    await openLocations({ weatherMode: 'offline' });
    expect(
      screen.getByLabelText(/^Solling North.*needs weather data/i),
    ).toBeOnTheScreen();
  });

  test('opens a location on Today', async () => {
    await openLocations(PREMIUM_SETUP);
    await pressControl(/^Harz Edge/);
    expect(screen.getByLabelText(/now Harz Edge/)).toBeOnTheScreen();
  });

  test('lists all of 20 locations', async () => {
    await openLocations(FULL_LIST_SETUP);
    expect(screen.getAllByLabelText(/^Options for/)).toHaveLength(20);
  });

  test('replaces the add button with a message at 20 locations', async () => {
    await openLocations(FULL_LIST_SETUP);
    expect(screen.getByText(/limit of 20 hunting grounds/)).toBeOnTheScreen();
    expect(screen.queryByText('Add a hunting ground')).not.toBeOnTheScreen();
  });
});

describe('menu', () => {
  test('renames a location without rounding its position', async () => {
    const location = { ...SOLLING, lat: 51.77123456 };
    const device = await openLocations({ locations: [location] });
    await pressMenuItem('Solling North', 'Rename or move');
    await typeText('Name', ' Beech Ridge ');
    await pressControl('Save');
    expect(readStoredSlice(device, 'locations')).toMatchObject([
      { name: 'Beech Ridge', lat: 51.77123456 },
    ]);
  });

  test('moves the location of a free user and keeps its name', async () => {
    const device = await openLocations();
    await pressMenuItem('Solling North', 'Rename or move');
    await typeText(SEARCH_LABEL, '53, 10');
    await pressControl('Save');
    expect(readStoredSlice(device, 'locations')).toMatchObject([
      { name: 'Solling North', lat: 53, lon: 10 },
    ]);
  });

  test("exposes none of the sheet library's labels", async () => {
    await openLocations();
    await pressControl('Options for Solling North');
    expect(screen.queryAllByLabelText(/bottom sheet/i)).toHaveLength(0);
  });

  test('sets the default', async () => {
    await openLocations(PREMIUM_SETUP);
    await pressMenuItem('Harz Edge', 'Set as default');
    expect(screen.getByLabelText(/^Harz Edge, Default/)).toBeOnTheScreen();
  });

  test.each([
    ['Delete hunting ground', 1],
    ['Cancel', 2],
  ])('"%s" in the confirmation leaves %d', async (answer, expectedCount) => {
    const device = await openLocations(PREMIUM_SETUP);
    await pressMenuItem('Harz Edge', 'Delete');
    await pressControl(answer);
    expect(readStoredSlice(device, 'locations')).toHaveLength(expectedCount);
  });

  test('says why the last location cannot be deleted', async () => {
    await openLocations();
    await pressControl('Options for Solling North');
    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByText(/cannot be deleted, because/)).toBeOnTheScreen();
  });

  test.each(['{{name}}', '$t(common.close)', '<b>&"', '🦌'.repeat(40)])(
    'shows the name %s unchanged',
    async name => {
      await openLocations({ locations: [SOLLING, { ...HARZ, name }] });
      await pressMenuItem(name, 'Delete');
      expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
    },
  );
});

describe('free tier', () => {
  test('lists a second location as locked, without a score', async () => {
    await openLocations(EXPIRED_SETUP);
    expect(
      screen.getByLabelText('Harz Edge, 3 km N of Osterode am Harz, Locked'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Premium has ended/)).toBeOnTheScreen();
  });

  test('opens the editor after the purchase that adding requires', async () => {
    await openLocations();
    await pressControl('Add a hunting ground');
    await pressControl(/^Buy for/);
    expect(screen.getByText('New hunting ground')).toBeOnTheScreen();
  });

  test('makes a locked location the default after a purchase', async () => {
    await openLocations(EXPIRED_SETUP);
    await pressMenuItem('Harz Edge', 'Set as default');
    await pressControl(/^Buy for/);
    expect(screen.getByLabelText(/^Harz Edge, Default/)).toBeOnTheScreen();
  });
});

describe('switcher', () => {
  test('shows the chosen location', async () => {
    await renderApp(PREMIUM_SETUP);
    await pressControl(/^Switch hunting ground/);
    await pressControl(/^Harz Edge/);
    expect(screen.getByLabelText(/now Harz Edge/)).toBeOnTheScreen();
  });

  test('leads to the list', async () => {
    await renderApp(PREMIUM_SETUP);
    await pressControl(/^Switch hunting ground/);
    await pressControl('Manage hunting grounds');
    expect(screen.getByText('Add a hunting ground')).toBeOnTheScreen();
  });
});
