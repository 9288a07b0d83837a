import { t, tGerman } from '../../../../test/translate';
import { buildEveningWindow } from '../../scoring/__tests__/dayForecastBuilder';
import {
  formatHazards,
  formatLegalNightNote,
  formatReasonSentence,
  formatWindowReasons,
} from '../formatWindow';

const CALM_WINDOW = buildEveningWindow();
const COLD_FRONT_WINDOW = buildEveningWindow((hour, normC) => ({
  tempC: normC - 6,
  pressureHpa: 1000 + hour,
}));

describe('formatReasonSentence', () => {
  test('uses no conjunction for one reason', () => {
    const window = buildEveningWindow(() => ({ windKmh: 40 }));
    expect(formatReasonSentence(t, window)).toBe(
      'The wind is strong towards dusk.',
    );
  });

  test('joins three reasons with a comma and a conjunction', () => {
    expect(formatReasonSentence(t, COLD_FRONT_WINDOW)).toBe(
      'It is cool, the wind is light and pressure rises towards dusk.',
    );
  });

  test('follows German word order', () => {
    expect(formatReasonSentence(tGerman, CALM_WINDOW)).toBe(
      'Rechne am Abend mit wenig Wind und stabilem Luftdruck.',
    );
  });
});

test('formatWindowReasons lists the reasons in short form', () => {
  expect(formatWindowReasons(t, COLD_FRONT_WINDOW)).toBe(
    'Cold, little wind, pressure rising.',
  );
});

describe('formatHazards', () => {
  test('lists each hazard', () => {
    expect(
      formatHazards(t, { ...CALM_WINDOW, hazards: ['thunderstorm', 'gusts'] }),
    ).toBe('Thunderstorm · Strong gusts');
  });

  test('returns null without a hazard', () => {
    expect(formatHazards(t, CALM_WINDOW)).toBeNull();
  });
});

describe('formatLegalNightNote', () => {
  test('names the boundary in the given zone', () => {
    const legalNightBoundary = {
      kind: 'starts',
      time: Date.parse('2027-10-09T17:42Z'),
    } as const;
    expect(
      formatLegalNightNote(t, 'Europe/Berlin', {
        ...CALM_WINDOW,
        legalNightBoundary,
      }),
    ).toBe('Deer: legal night from 19:42');
  });

  test('returns null outside legal night', () => {
    expect(formatLegalNightNote(t, 'Europe/Berlin', CALM_WINDOW)).toBeNull();
  });
});
