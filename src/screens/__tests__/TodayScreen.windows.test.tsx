import codePoints from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { screen, within } from '@testing-library/react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { SAMPLE_NOW, type DeviceSetup } from '../../../dev/sampleData';
import { buildForecast } from '../../../test/builders';
import { FLENSBURG } from '../../../test/referenceLocations';
import {
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import type { WeatherValues } from '../../types/weather';
import { MS_PER_HOUR } from '../../utils/calendar';

const DAWN = Date.parse('2027-10-09T06:00+02:00');
const DUSK = Date.parse('2027-10-09T18:52+02:00');

/** The default weather is 10 °C with 6 km/h from the west, and its evening window is 18:50 to 19:50. */
function renderWithWeather(
  getHourOverrides?: (timestamp: number) => Partial<WeatherValues>,
  setup?: DeviceSetup,
): Promise<FakeDevice> {
  return renderApp({
    forecasts: [buildForecast({ getHourOverrides })],
    weatherMode: 'offline',
    ...setup,
  });
}

function getWindowCard(name: string): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('summary', { name });
}

describe('window cards', () => {
  test('show the time, the wind and the temperature', async () => {
    await renderWithWeather();
    expect(getWindowCard('Evening sit')).toHaveTextContent(
      /18:50–19:50.*6 km\/h W · 10°/,
    );
  });

  test('rotate the arrow of a west wind to the east', async () => {
    await renderWithWeather();
    const arrow = within(getWindowCard('Evening sit')).getByText(
      String.fromCodePoint(codePoints.navigation),
      { includeHiddenElements: true },
    );
    expect(arrow).toHaveStyle({ transform: [{ rotate: '90deg' }] });
  });

  test('mark a past window as over', async () => {
    await renderWithWeather();
    expect(getWindowCard('Morning sit')).toHaveTextContent(/Over/);
  });

  test('count down to the next window', async () => {
    await renderWithWeather();
    expect(getWindowCard('Evening sit')).toHaveTextContent(
      /Starts in 3 h 2 min/,
    );
  });

  test('show the remaining time once the window starts', async () => {
    const device = await renderWithWeather();
    await performAction(() => device.updateState({ now: DUSK }));
    expect(getWindowCard('Evening sit')).toHaveTextContent(/Now · 58 min left/);
  });

  test('name the start of legal night within the window', async () => {
    await renderApp({ settings: { nightOffsetMin: 60 } });
    expect(getWindowCard('Evening sit')).toHaveTextContent(
      /Deer: legal night from 19:42/,
    );
  });

  test.each([
    [{ weatherCode: 95 }, /Thunderstorm/],
    [{ gustKmh: 60 }, /Strong gusts/],
    [{ weatherCode: 45 }, /Fog/],
  ])('with %j show the hazard %s', async (weather, expectedText) => {
    await renderWithWeather(() => weather);
    expect(getWindowCard('Evening sit')).toHaveTextContent(expectedText);
  });

  test('say "no good window" when each hour scores below 30', async () => {
    await renderWithWeather(timestamp => ({
      windKmh: 45,
      precipMm: 5,
      tempC: 30,
      pressureHpa: 1000 - (timestamp - SAMPLE_NOW) / MS_PER_HOUR,
    }));
    expect(screen.getAllByText('no good window')).toHaveLength(2);
  });
});

describe('the text beside the ring', () => {
  test('follows the clock', async () => {
    const device = await renderWithWeather();
    await performAction(() => device.updateState({ now: DUSK }));
    expect(
      screen.getByText('Shooting light until 19:15, another 23 min.'),
    ).toBeOnTheScreen();
  });

  test('replaces the rank with a warning before a thunderstorm', async () => {
    await renderWithWeather(() => ({ weatherCode: 95 }));
    expect(
      screen.getByLabelText(
        /^General, Score \d+, Good\. Dangerous weather\. Thunderstorm/,
      ),
    ).toBeOnTheScreen();
  });
});

describe('wind card', () => {
  test('says where the scent drifts during the next sit', async () => {
    await renderWithWeather();
    expect(screen.getByText('Wind for the evening sit')).toBeOnTheScreen();
    expect(screen.getByText('Your scent drifts east.')).toBeOnTheScreen();
  });

  test('lists six hours around the window', async () => {
    await renderWithWeather();
    expect(
      screen.getAllByLabelText(/^\d\d:00, 6 km\/h W, 10°, Clear$/),
    ).toHaveLength(6);
  });

  test('warns of a turn during the sit', async () => {
    await renderWithWeather(timestamp => ({
      windDirDeg: timestamp < DUSK ? 270 : 0,
    }));
    expect(
      screen.getByText('The wind turns from W to N during the sit.'),
    ).toBeOnTheScreen();
  });

  test('switches to the evening sit while both are ahead', async () => {
    await renderWithWeather(
      timestamp => ({ windDirDeg: timestamp < SAMPLE_NOW ? 270 : 0 }),
      { now: DAWN },
    );
    await pressControl('Evening sit', 'radio');
    expect(screen.getByText('Your scent drifts south.')).toBeOnTheScreen();
  });

  test('is hidden after the last window', async () => {
    await renderApp({ now: Date.parse('2027-10-09T21:10+02:00') });
    expect(screen.queryByText(/^Wind for the/)).toBeNull();
  });
});

describe('an evening window from 00:00 to 01:00 of the next date', () => {
  const midnight = Date.parse('2027-06-22T00:00+02:00');

  function renderDuringWindow(weatherCode = 0): Promise<FakeDevice> {
    const forecast = buildForecast({
      location: FLENSBURG,
      date: '2027-06-21',
      getHourOverrides: timestamp =>
        timestamp === midnight ? { weatherCode } : { windKmh: 45 },
    });
    return renderApp({
      now: midnight + MS_PER_HOUR / 2,
      locations: [FLENSBURG],
      forecasts: [forecast],
      weatherMode: 'offline',
    });
  }

  test('keeps its card after the date rolls over', async () => {
    await renderDuringWindow();
    expect(getWindowCard('00:00–01:00')).toHaveTextContent(/Now · 30 min left/);
  });

  test('keeps its wind card', async () => {
    await renderDuringWindow();
    expect(screen.getByText('Wind for the evening sit')).toBeOnTheScreen();
  });

  test('keeps its hazard warning beside the ring', async () => {
    await renderDuringWindow(95);
    expect(screen.getByText('Dangerous weather')).toBeOnTheScreen();
  });

  test('is removed at its end', async () => {
    const device = await renderDuringWindow();
    await performAction(() =>
      device.updateState({ now: midnight + MS_PER_HOUR }),
    );
    expect(screen.queryByText('00:00–01:00')).toBeNull();
  });
});

test('each wind speed uses the unit of the settings', async () => {
  await renderWithWeather(() => ({ windKmh: 9 }), {
    settings: { units: 'ms' },
  });
  expect(screen.getByText('2.5 m/s W')).toBeOnTheScreen();
  expect(screen.queryAllByText(/km\/h/)).toEqual([]);
});
