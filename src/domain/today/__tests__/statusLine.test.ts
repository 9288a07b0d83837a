import { buildLocation } from '../../../../test/builders';
import { TROMSO } from '../../../../test/referenceLocations';
import { t } from '../../../../test/translate';
import type { WeatherValues } from '../../../types/weather';
import { buildDayForecast } from '../../scoring/__tests__/dayForecastBuilder';
import { formatStatusLine } from '../formatStatusLine';
import { getStatusLine } from '../statusLine';

/** `localTime` is in Central European Summer Time. No-break spaces become spaces. */
function getStatusText(
  localTime: string,
  options: Parameters<typeof buildDayForecast>[0] = {},
): string {
  const now = Date.parse(`${localTime}+02:00`);
  const { location = buildLocation() } = options;
  const status = getStatusLine(location, buildDayForecast(options), now, null);
  return formatStatusLine(t, location.timeZone, status, now).replaceAll(
    '\u00A0',
    ' ',
  );
}

function getPoorWeather(hour: number): Partial<WeatherValues> {
  return { windKmh: 45, precipMm: 5, tempC: 30, pressureHpa: 1020 - 2 * hour };
}

describe('by day', () => {
  test('gives the reasons for the next window', () => {
    expect(getStatusText('2027-10-09T15:48')).toBe(
      'The wind is light and pressure holds towards dusk.',
    );
  });

  test('says when no window is good', () => {
    expect(
      getStatusText('2027-10-09T12:00', { getWeather: getPoorWeather }),
    ).toBe('Neither dawn nor dusk has a good window.');
  });

  test('says when the only good window is over', () => {
    const text = getStatusText('2027-10-09T12:00', {
      getWeather: hour => (hour < 12 ? {} : getPoorWeather(hour)),
    });
    expect(text).toBe('No good window is left today.');
  });
});

describe('around dawn and dusk', () => {
  test('counts down to the start of shooting light', () => {
    expect(getStatusText('2027-10-09T06:35')).toBe(
      'Shooting light from 07:02, in 27 min.',
    );
  });

  test('counts down to the end of shooting light', () => {
    expect(getStatusText('2027-10-09T18:52')).toBe(
      'Shooting light until 19:15, another 23 min.',
    );
  });

  test.each([
    ['2027-10-09T17:44', /towards dusk/],
    ['2027-10-09T17:46', /^Shooting light until/],
  ])(
    'starts the countdown 90 min ahead: %s matches %s',
    (localTime, expectedText) => {
      expect(getStatusText(localTime)).toMatch(expectedText);
    },
  );

  test('names legal night when it starts before shooting light ends', () => {
    expect(getStatusText('2027-10-09T18:30', { nightOffsetMin: 0 })).toBe(
      'Legal night for deer from 18:42, in 12 min.',
    );
  });

  test('names legal night when it ends after shooting light starts', () => {
    expect(getStatusText('2027-10-09T07:15', { nightOffsetMin: 0 })).toBe(
      'Legal night for deer until 07:35, another 20 min.',
    );
  });

  test('does not name the remaining shooting light during legal night', () => {
    expect(getStatusText('2027-10-09T18:52', { nightOffsetMin: 0 })).toMatch(
      /^Moon/,
    );
  });

  test('counts down to a dusk that follows midnight', () => {
    const location = buildLocation({
      lat: 60.39,
      lon: 5.32,
      timeZone: 'Europe/Oslo',
    });
    const text = getStatusText('2027-06-10T00:05', {
      location,
      date: '2027-06-10',
      nightOffsetMin: 180,
    });
    expect(text).toMatch(/^Shooting light until 00:/);
  });
});

describe('at night', () => {
  test('names the moonset while the moon is up', () => {
    expect(getStatusText('2027-10-09T21:10')).toBe(
      'Moon 71 % lit, up until 01:43.',
    );
  });

  test('names the moonrise while the moon is down', () => {
    expect(getStatusText('2027-10-22T20:30', { date: '2027-10-22' })).toMatch(
      /^Moon \d+ % lit, rises at 23:/,
    );
  });
});

describe('with a hazard', () => {
  test('warns of a thunderstorm in a calm window', () => {
    expect(
      getStatusText('2027-10-09T15:48', {
        getWeather: () => ({ weatherCode: 95 }),
      }),
    ).toBe('Thunderstorm towards dusk. Stay off the high seat.');
  });

  test('warns of strong gusts instead of counting down the light', () => {
    expect(
      getStatusText('2027-10-09T18:52', {
        getWeather: () => ({ gustKmh: 60 }),
      }),
    ).toBe('Strong gusts towards dusk. Stay off the high seat.');
  });

  test('does not warn of fog', () => {
    expect(
      getStatusText('2027-10-09T15:48', {
        getWeather: () => ({ weatherCode: 45 }),
      }),
    ).toMatch(/^The wind is light/);
  });

  test('does not warn about a window that is over', () => {
    expect(
      getStatusText('2027-10-09T15:48', {
        getWeather: hour => (hour < 12 ? { weatherCode: 95 } : {}),
      }),
    ).toMatch(/^The wind is light/);
  });
});

describe('on a future date', () => {
  test('gives the reasons for the better window, also at night', () => {
    expect(
      getStatusText('2027-10-08T22:00', {
        getWeather: hour => (hour < 12 ? { windKmh: 30 } : {}),
      }),
    ).toMatch(/towards dusk\.$/);
  });

  test('warns of a hazard in the later window', () => {
    expect(
      getStatusText('2027-10-08T22:00', {
        getWeather: hour => (hour > 12 ? { weatherCode: 95 } : {}),
      }),
    ).toMatch(/^Thunderstorm towards dusk/);
  });
});

describe('in polar regions', () => {
  test('says that the sun stays up during polar day', () => {
    expect(
      getStatusText('2027-06-21T23:30', {
        location: TROMSO,
        date: '2027-06-21',
      }),
    ).toBe('The sun stays up all night.');
  });

  test('says that the sun stays down in the twilight of polar night', () => {
    expect(
      getStatusText('2027-12-15T12:00', {
        location: TROMSO,
        date: '2027-12-15',
      }),
    ).toBe('The sun stays down all day.');
  });

  test('names the moon at noon when there is no twilight', () => {
    const location = { ...TROMSO, lat: 78.22 };
    expect(
      getStatusText('2027-12-13T13:00', { location, date: '2027-12-13' }),
    ).toBe('Moon 100 % lit, up all night.');
  });
});
