import type { Texts } from '../en';

export const weather: Texts['weather'] = {
  credit: 'Wetterdaten von Open-Meteo.com',
  needsData: 'Wetterdaten fehlen',
  needsDataTitle: 'Wetterdaten fehlen',
  scoresAsOf: 'Stand der Werte: {{time}}.',
  updating: 'Die Vorhersage wird aktualisiert.',
  error: {
    offline: 'Keine Verbindung.',
    timeout: 'Die Verbindung ist zu langsam.',
    refused: 'Der Wetterdienst ist nicht erreichbar.',
    invalid: 'Die Wetterdaten waren unvollständig.',
  },
  condition: {
    clear: 'Klar',
    partlyCloudy: 'Teils bewölkt',
    cloudy: 'Bedeckt',
    fog: 'Nebel',
    drizzle: 'Nieselregen',
    rain: 'Regen',
    showers: 'Schauer',
    snow: 'Schnee',
    thunderstorm: 'Gewitter',
  },
};
