export const sit = {
  title: { morning: 'Morning sit', evening: 'Evening sit', night: 'Night sit' },
  noWindow: 'no good window',
  legalNight: {
    starts: 'Deer: legal night from {{time}}',
    ends: 'Deer: legal night until {{time}}',
  },
  hazard: { thunderstorm: 'Thunderstorm', gusts: 'Strong gusts', fog: 'Fog' },
  reason: {
    cold: 'cold',
    calm: 'little wind',
    drizzleAfterRain: 'rain easing off',
    pressureRising: 'pressure rising',
    pressureSteady: 'steady pressure',
    warm: 'warm',
    windy: 'windy',
    precipitation: 'wet',
    pressureFalling: 'pressure falling',
    twilight: 'twilight brings the game out',
  },
};
