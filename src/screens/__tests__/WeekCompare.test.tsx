import { screen } from '@testing-library/react-native';
import {
  createFakeDevice,
  type FakeDevice,
} from '../../../dev/fakes/createFakeDevice';
import { generateLocations } from '../../../dev/generateLocations';
import {
  buildDeviceState,
  ELBE,
  generateForecastCache,
  HARZ,
  SAMPLE_NOW,
  SOLLING,
  type DeviceSetup,
} from '../../../dev/sampleData';
import { pressControl, renderOnDevice } from '../../../test/renderApp';
import { MS_PER_HOUR } from '../../utils/calendar';

function createDevice(setup?: DeviceSetup): FakeDevice {
  return createFakeDevice(
    buildDeviceState({
      isPremium: true,
      locations: [SOLLING, HARZ, ELBE],
      ...setup,
    }),
  );
}

/** Only the second weather request fails, which is the one for `HARZ`. */
function createDeviceWithFailingRequest(): FakeDevice {
  const device = createDevice();
  device.stateChanges.subscribe(({ weatherRequestCount }) => {
    if (weatherRequestCount !== undefined) {
      device.updateState({
        weatherMode: weatherRequestCount === 1 ? 'errorStatus' : 'generated',
      });
    }
  });
  return device;
}

async function openCompare(device = createDevice()): Promise<void> {
  await renderOnDevice(device);
  await pressControl('Week');
  await pressControl('Compare', 'radio');
}

function listRowScores(rowName: string): number[] {
  const pattern = new RegExp(`^${rowName}, \\w+day, Score (\\d+)`);
  return screen
    .queryAllByLabelText(pattern)
    .map(cell => Number(cell.props.accessibilityLabel.match(pattern)[1]));
}

test.each([HARZ.name, 'Raccoon'])(
  'the row "%s" marks its highest score',
  async rowName => {
    await openCompare();

    const markedCell = screen.getByLabelText(
      new RegExp(`^${rowName}, .*Highest of the week`),
    );
    const expectedScore = Math.max(...listRowScores(rowName));
    expect(markedCell).toHaveAccessibleName(
      new RegExp(`Score ${expectedScore},`),
    );
  },
);

test('the label of a cell with an unsafe window names the hazards', async () => {
  await openCompare(createDevice({ weatherOverrides: { weather_code: 95 } }));

  expect(screen.getByLabelText(/^Harz Edge, Sunday/)).toHaveAccessibleName(
    /Thunderstorm or strong gusts$/,
  );
});

test("a location's cell opens that location and date on Today", async () => {
  await openCompare();

  await pressControl(/^Harz Edge, Monday/);

  expect(
    screen.getByLabelText(/now Harz Edge, Monday · 11 Oct$/),
  ).toBeOnTheScreen();
});

test("a species' cell opens its Detail on that date", async () => {
  await openCompare();

  await pressControl(/^Wild boar, Monday/);

  expect(screen.getByRole('heading', { name: 'Wild boar' })).toBeOnTheScreen();
  expect(screen.getByText(/11 Oct/)).toBeOnTheScreen();
});

test("one location's failed request leaves the other rows complete", async () => {
  await openCompare(createDeviceWithFailingRequest());

  const scoreCounts = [SOLLING, HARZ, ELBE].map(
    ({ name }) => listRowScores(name).length,
  );
  expect(scoreCounts).toEqual([7, 0, 7]);
});

test('the row of a failed request offers a retry', async () => {
  await openCompare(createDeviceWithFailingRequest());

  await pressControl('Harz Edge, needs weather data, Try again');

  expect(listRowScores(HARZ.name)).toHaveLength(7);
});

test('a stale row shows its fetch time', async () => {
  const forecast = generateForecastCache(HARZ, SAMPLE_NOW - 2 * MS_PER_HOUR);
  await openCompare(
    createDevice({ forecasts: [forecast], weatherMode: 'offline' }),
  );

  expect(screen.getByText('as of 13:48')).toBeOnTheScreen();
});

test('a location has no cell for a date that has ended in its zone', async () => {
  const auckland = {
    ...HARZ,
    name: 'Auckland',
    lat: -36.85,
    lon: 174.76,
    timeZone: 'Pacific/Auckland',
  };
  await openCompare(createDevice({ locations: [SOLLING, auckland] }));

  const [firstCell] = screen.getAllByLabelText(/^Auckland/);
  expect(firstCell).toHaveAccessibleName(/^Auckland, Sunday, Score/);
});

test('the last of 20 locations gets its scores', async () => {
  await openCompare(createDevice({ locations: generateLocations(20) }));

  expect(listRowScores('Ground 20')).toHaveLength(7);
});

test('a user with one location can add another', async () => {
  await openCompare(createDevice({ locations: [SOLLING] }));

  await pressControl('Add a ground to compare');

  expect(screen.getByText('New hunting ground')).toBeOnTheScreen();
});

test('a name with template syntax appears unchanged', async () => {
  const name = '{{name}} $t(x) <b>&"';
  await openCompare(createDevice({ locations: [{ ...SOLLING, name }] }));

  expect(screen.getByText(`Species at ${name}`)).toBeOnTheScreen();
});

test.each(['Harz Edge', 'Species at Solling North'])(
  '"%s" shows a loading state until its forecast arrives',
  async name => {
    await openCompare(createDevice({ weatherMode: 'timeout' }));

    expect(
      screen.getByRole('progressbar', { name: `${name}, loading` }),
    ).toBeOnTheScreen();
  },
);
