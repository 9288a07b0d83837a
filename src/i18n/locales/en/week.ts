export const week = {
  range: { oneMonth: '{{day}}–{{end}}', twoMonths: '{{start}} – {{end}}' },
  view: { label: 'View', days: 'Days', compare: 'Compare' },
  loading: 'loading',
  best: {
    label: 'Best of the week',
    today: { morning: 'This morning', evening: 'This evening' },
    weekday: { morning: '{{weekday}} morning', evening: '{{weekday}} evening' },
    incomplete: 'Of the days that have weather data',
  },
  noWindow: {
    title: 'No sit to recommend',
    weather:
      'Thunderstorms, strong gusts or poor conditions rule out every morning and evening. Check again when the forecast changes.',
    polar:
      'Without sunrise and sunset there is no morning or evening sit. Open a day to find its best hours.',
  },
  day: {
    bothSits: 'Morning and evening',
    temperatures: 'high {{max}}°, low {{min}}°',
    topSpecies: 'top species {{species}} {{score}}',
  },
  compare: {
    species: 'Species at {{name}}',
    highest: 'Highest of the week',
    unsafe: 'Thunderstorm or strong gusts',
    asOf: 'as of {{time}}',
    addLocation: 'Add a ground to compare',
  },
  locked: {
    title: 'Which day is worth it?',
    message: 'See seven days for every species and every ground.',
    upgrade: 'Upgrade',
    day: 'Scores and best windows',
    dayLabel: 'locked, needs Premium',
  },
};
