import { screen } from '@testing-library/react-native';
import { HARZ, SOLLING } from '../../dev/sampleData';
import { buildLocation } from '../../test/builders';
import { openLocations, pressMenuItem } from '../../test/locationSteps';
import {
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../../test/renderApp';
import { SPECIAL_NAMES } from '../../test/specialNames';

describe.each(SPECIAL_NAMES)('the name %s is unchanged', name => {
  const setup = { isPremium: true, locations: [buildLocation({ name })] };

  test('in the header of Today and its label', async () => {
    await renderApp(setup);

    expect(
      screen.getByLabelText(`Switch hunting ground, now ${name},`, {
        exact: false,
      }),
    ).toHaveTextContent(name, { exact: false });
  });

  test('on Detail', async () => {
    await renderApp(setup);

    await pressControl(/^Badger/);

    expect(screen.getByText(`${name} · Sat 9 Oct`)).toBeOnTheScreen();
  });
});

describe('a name with each special syntax is unchanged', () => {
  const name = '{{name}} $t(x) $& <b>&" 🦌';

  test('after the editor saves it and the app restarts', async () => {
    const device = await openLocations();
    await pressMenuItem(SOLLING.name, 'Rename or move');
    await typeText('Name', name);
    await pressControl('Save');

    await restartApp(device);

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('in the list of locations', async () => {
    await openLocations({ locations: [SOLLING, { ...HARZ, name }] });

    expect(screen.getByText(name)).toBeOnTheScreen();
  });

  test('in the confirmation of its deletion', async () => {
    await openLocations({ locations: [SOLLING, { ...HARZ, name }] });

    await pressMenuItem(name, 'Delete');

    expect(screen.getByText(`Delete “${name}”?`)).toBeOnTheScreen();
  });
});
