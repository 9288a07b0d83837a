import { screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { FakeDevice } from '../../../dev/fakes/createFakeDevice';
import { TROMSO, type DeviceSetup } from '../../../dev/sampleData';
import { buildForecast } from '../../../test/builders';
import { listDayCardLabels, TODAY_SUBTITLE } from '../../../test/premiumFlows';
import {
  performAction,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import type { ForecastCache, WeatherValues } from '../../types/weather';
import { isInRange } from '../../utils/timeRange';
import WeekScreen from '../WeekScreen';

const WEDNESDAY_MORNING = {
  start: Date.parse('2027-10-13T00:00+02:00'),
  end: Date.parse('2027-10-13T12:00+02:00'),
};
const TWO_DAY_FORECAST = buildForecast({ dayCount: 2 });

/** Returns a windy week whose only calm hours, on Wednesday morning, also have `weather`. */
function buildWindyWeek(weather: Partial<WeatherValues> = {}): ForecastCache {
  return buildForecast({
    dayCount: 8,
    getHourOverrides: timestamp =>
      isInRange(timestamp, WEDNESDAY_MORNING) ? weather : { windKmh: 30 },
  });
}

async function openWeek(setup?: DeviceSetup): Promise<FakeDevice> {
  const device = await renderApp({ isPremium: true, ...setup });
  await pressControl('Week');
  return device;
}

function getBestOfWeekCard() {
  return screen.getByLabelText(/^Best of the week/);
}

describe('Best of the week', () => {
  test('names the best window with its time and reasons', async () => {
    await openWeek({ forecasts: [buildWindyWeek()] });

    expect(getBestOfWeekCard()).toHaveTextContent(
      /Wednesday morning0\d:\d0–\d\d:\d0Little wind/,
    );
  });

  test('opens its date on Today', async () => {
    await openWeek({ forecasts: [buildWindyWeek()] });

    await pressControl(/^Best of the week/);

    expect(screen.getByText('Wednesday · 13 Oct')).toBeOnTheScreen();
  });

  test('warns of fog', async () => {
    await openWeek({ forecasts: [buildWindyWeek({ weatherCode: 45 })] });

    expect(getBestOfWeekCard()).toHaveTextContent(/Fog/);
  });

  test('does not recommend a thunderstorm', async () => {
    await openWeek({ forecasts: [buildWindyWeek({ weatherCode: 95 })] });

    expect(getBestOfWeekCard()).not.toHaveTextContent(/Wednesday morning/);
  });

  test('says when legal night starts', async () => {
    await openWeek({ settings: { nightOffsetMin: 0 } });

    expect(getBestOfWeekCard()).toHaveTextContent(/legal night from 18:42/);
  });

  test('changes when its window ends', async () => {
    const device = await openWeek();
    expect(getBestOfWeekCard()).toHaveTextContent(/This evening/);

    await performAction(() =>
      device.updateState({ now: Date.parse('2027-10-09T20:00+02:00') }),
    );

    expect(getBestOfWeekCard()).toHaveTextContent(/Sunday/);
  });

  test('explains a week without a safe window', async () => {
    await openWeek({ weatherOverrides: { wind_gusts_10m: 70 } });

    expect(
      screen.getByText(/rule out every morning and evening/),
    ).toBeOnTheScreen();
  });

  test('explains a week of polar night', async () => {
    await openWeek({
      locations: [TROMSO],
      now: Date.parse('2027-12-18T12:00+01:00'),
    });

    expect(screen.getByText(/^Without sunrise and sunset/)).toBeOnTheScreen();
  });
});

describe('a day card', () => {
  test('has the score, weather, temperatures, top species and hazard', async () => {
    await openWeek({
      forecasts: [buildWindyWeek({ weatherCode: 95, tempC: -2 })],
    });

    expect(screen.getByLabelText(/^Wednesday, 13 Oct/)).toHaveAccessibleName(
      /Score \d+, Good, Thunderstorm, high 10°, low −2°, top species Fallow deer \d+, Morning sit: Thunderstorm$/,
    );
  });

  test('opens its date on Today', async () => {
    await openWeek();

    await pressControl(/^Monday/);

    expect(screen.getByText('Monday · 11 Oct')).toBeOnTheScreen();
  });
});

describe('after a day card is opened, the Today tab', () => {
  beforeEach(async () => {
    await openWeek();
    await pressControl(/^Monday/);
  });

  test('returns to today when it is pressed while focused', async () => {
    await pressControl('Today');

    expect(screen.getByText(TODAY_SUBTITLE)).toBeOnTheScreen();
  });

  test('keeps the date when it is pressed from another tab', async () => {
    await pressControl('Sun & Moon');

    await pressControl('Today');

    expect(screen.getByText('Monday · 11 Oct')).toBeOnTheScreen();
  });
});

test('the week starts on the new date after midnight', async () => {
  const device = await openWeek();

  await performAction(() =>
    device.updateState({ now: Date.parse('2027-10-10T00:00+02:00') }),
  );

  const labels = listDayCardLabels('Score');
  expect(labels[0]).toMatch(/^Today, 10 Oct/);
  expect(labels[6]).toMatch(/^Saturday, 16 Oct/);
});

test('only the dates that the cache lacks show the loading state', async () => {
  await openWeek({ forecasts: [TWO_DAY_FORECAST], weatherMode: 'slow' });

  expect(listDayCardLabels('loading')).toHaveLength(5);
});

describe('offline with two cached dates', () => {
  const setup: DeviceSetup = {
    forecasts: [TWO_DAY_FORECAST],
    weatherMode: 'offline',
  };

  test('the cached dates have scores and the others need weather data', async () => {
    await openWeek(setup);

    expect(listDayCardLabels('Score')).toHaveLength(2);
    expect(screen.getAllByText('needs weather data')).toHaveLength(5);
  });

  test('a notice shows the fetch time', async () => {
    await openWeek(setup);

    expect(screen.getByText(/Scores as of 15:40/)).toBeOnTheScreen();
  });

  test('Best of the week says that dates are missing', async () => {
    await openWeek(setup);

    expect(getBestOfWeekCard()).toHaveTextContent(
      /days that have weather data/,
    );
  });

  test('pull to refresh loads the week', async () => {
    const device = await openWeek(setup);
    device.updateState({ weatherMode: 'generated' });
    const control = screen
      .UNSAFE_getByType(WeekScreen)
      .findByType(RefreshControl);

    await performAction(control.props.onRefresh);

    expect(listDayCardLabels('Score')).toHaveLength(7);
  });
});

test('without a cache, a retry loads the week', async () => {
  const device = await openWeek({ weatherMode: 'offline' });
  device.updateState({ weatherMode: 'generated' });

  await pressControl('Try again');

  expect(listDayCardLabels('Score')).toHaveLength(7);
});
