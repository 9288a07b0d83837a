export const weather = {
  credit: 'Weather data by Open-Meteo.com',
  needsData: 'needs weather data',
  needsDataTitle: 'Needs weather data',
  scoresAsOf: 'Scores as of {{time}}.',
  updating: 'Updating the forecast.',
  error: {
    offline: 'No connection.',
    timeout: 'The connection is too slow.',
    refused: 'The weather service is unavailable.',
    invalid: 'The weather data was incomplete.',
  },
  condition: {
    clear: 'Clear',
    partlyCloudy: 'Partly cloudy',
    cloudy: 'Cloudy',
    fog: 'Fog',
    drizzle: 'Drizzle',
    rain: 'Rain',
    showers: 'Showers',
    snow: 'Snow',
    thunderstorm: 'Thunderstorm',
  },
};
