import type { Texts } from '../en';

export const sit: Texts['sit'] = {
  title: {
    morning: 'Morgenansitz',
    evening: 'Abendansitz',
    night: 'Nachtansitz',
  },
  noWindow: 'kein gutes Zeitfenster',
  legalNight: {
    starts: 'Reh und Hirsch: Nachtzeit ab {{time}}',
    ends: 'Reh und Hirsch: Nachtzeit bis {{time}}',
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
    twilight: 'in der Dämmerung tritt das Wild aus',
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
    warm: 'warmer Luft',
    windy: 'viel Wind',
    precipitation: 'Nässe',
    pressureFalling: 'fallendem Luftdruck',
    twilight: 'unauffälligem Wetter',
  },
};
