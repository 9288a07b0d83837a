import type { Texts } from '../en';

export const sit: Texts['sit'] = {
  title: {
    morning: 'Morgenansitz',
    evening: 'Abendansitz',
    night: 'Nachtansitz',
  },
  noWindow: 'kein gutes Zeitfenster',
  legalNight: {
    starts: 'Reh-, Rot-, Damwild: Nachtzeit ab {{time}}',
    ends: 'Reh-, Rot-, Damwild: Nachtzeit bis {{time}}',
  },
  hazard: { thunderstorm: 'Gewitter', gusts: 'Starke Böen', fog: 'Nebel' },
  reason: {
    cold: 'kalt',
    calm: 'wenig Wind',
    drizzleAfterRain: 'nachlassender Regen',
    pressureRising: 'steigender Luftdruck',
    pressureSteady: 'stabiler Luftdruck',
    warm: 'warm',
    windy: 'windig',
    precipitation: 'nass',
    pressureFalling: 'fallender Luftdruck',
    neutral: 'unauffälliges Wetter',
  },
  timeOfDay: {
    morning: 'am Morgen',
    evening: 'am Abend',
    night: 'in der Nacht',
  },
  reasonSentence: 'Rechne {{timeOfDay}} mit {{clauses}}.',
  clauseList: '{{leading}} und {{last}}',
  reasonClause: {
    cold: 'kühler Luft',
    calm: 'wenig Wind',
    drizzleAfterRain: 'nachlassendem Regen',
    pressureRising: 'steigendem Luftdruck',
    pressureSteady: 'stabilem Luftdruck',
    warm: 'ungewöhnlich warmer Luft',
    windy: 'viel Wind',
    precipitation: 'Nässe',
    pressureFalling: 'fallendem Luftdruck',
    neutral: 'unauffälligem Wetter',
  },
};
