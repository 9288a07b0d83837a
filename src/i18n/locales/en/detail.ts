export const detail = {
  generalTitle: 'General conditions',
  allSpecies: 'All species',
  dayScore: 'Day score',
  loading: 'Loading the hourly scores',
  needsData: 'The hourly scores appear as soon as the forecast has loaded.',
  polarTitle: { staysAbove: 'Polar day', staysBelow: 'Polar night' },
  polarEffect:
    'There is no morning or evening window, and twilight adds no points.',
  chart: {
    label: 'Score by hour',
    previousHour: 'Previous hour',
    nextHour: 'Next hour',
    now: 'now',
    night: 'night',
    nightBoundary: {
      starts: 'night from {{time}}',
      ends: 'night until {{time}}',
    },
    sunrise: 'Sunrise at {{time}}',
    sunset: 'Sunset at {{time}}',
    windows: 'Best windows',
    missingHours: 'No weather data for {{ranges}}.',
  },
  factors: {
    title: 'What drives the score at {{time}}',
    baseScore: 'Starting value',
    total: 'Score at {{time}}',
    rowLabel: '{{name}}, {{value}}, points: {{points}}',
  },
  factorName: {
    twilight: 'Twilight',
    wind: 'Wind',
    precipitation: 'Precipitation',
    pressure: 'Pressure',
    temperature: 'Temperature',
    moon: 'Moon',
    solunar: 'Solunar',
    season: 'Season',
    limit: 'Limit',
    legalNight: 'Legal night',
  },
  twilight: {
    sunrise: {
      before: '{{duration}} before sunrise',
      at: 'At sunrise',
      after: '{{duration}} after sunrise',
    },
    sunset: {
      before: '{{duration}} before sunset',
      at: 'At sunset',
      after: '{{duration}} after sunset',
    },
    none: 'No sunrise or sunset',
  },
  precipitation: {
    dry: 'Dry',
    rate: '{{amount}}\u00A0mm/h',
    drizzleAfterRain: '{{rate}}, drizzle after rain',
  },
  pressure: {
    trend: '{{pressure}}\u00A0hPa, {{change}} in 3\u00A0h',
    noTrend: '{{pressure}}\u00A0hPa, no trend',
  },
  temperature: {
    value: '{{value}}\u00A0°C',
    usual: '{{temperature}}, usual for the season',
    cooler: '{{temperature}}, {{difference}}° cooler than usual',
    warmer: '{{temperature}}, {{difference}}° warmer than usual',
    noEffect: '{{temperature}}, no effect on this species',
  },
  moon: {
    up: '{{illumination}} lit, above the horizon',
    down: '{{illumination}} lit, below the horizon',
    daytime: 'No effect by day',
    noEffect: 'No effect on this species',
  },
  solunar: {
    major: 'Major period',
    minor: 'Minor period',
    none: 'Outside the periods',
  },
  limit: 'Scores run from 0 to 100',
  legalNightEnd: 'Until {{time}}',
  nightSit: {
    ended: 'Over',
    darkness: '{{hours}}\u00A0h of darkness',
    polarAdvice:
      'From {{start}} to {{end}}. Polar night has no best window, so go by the moonlight.',
    moonlight: {
      none: 'No moonlight',
      dim: 'Dim moonlight',
      bright: 'Bright moonlight',
    },
    moonlightFrom: '{{level}} from {{time}}',
    moonlightScale: 'Moonlight from the moon’s phase, its height and cloud.',
    rules: 'Night hunting rules differ by region. Check yours.',
  },
  boarNote:
    'Wild boar keeps its scores at night, because night hunting rules for it differ by region.',
  curveOrigin: {
    general:
      'Twilight points follow the average activity curve of all eight species.',
    cameraTraps:
      'This species’ activity curve comes from {{eventCount}} camera-trap records.',
    estimate:
      'This species’ activity curve is an estimate. There are too few open camera-trap records.',
  },
};
