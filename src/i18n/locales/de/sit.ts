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
};
