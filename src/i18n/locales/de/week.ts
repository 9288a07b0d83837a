import type { Texts } from '../en';

export const week: Texts['week'] = {
  range: { oneMonth: '{{day}}.–{{end}}', twoMonths: '{{start}} – {{end}}' },
  view: { label: 'Ansicht', days: 'Tage', compare: 'Vergleich' },
  loading: 'wird geladen',
  best: {
    label: 'Ansitz der Woche',
    today: { morning: 'Heute Morgen', evening: 'Heute Abend' },
    weekday: {
      morning: '{{weekday}}\u00ADmorgen',
      evening: '{{weekday}}\u00ADabend',
    },
    incomplete: 'Nur Tage mit Wetterdaten verglichen',
  },
  noWindow: {
    title: 'Keine Empfehlung',
    weather:
      'Gewitter, starke Böen oder schlechte Bedingungen sprechen gegen jeden Morgen und Abend. Schau wieder rein, wenn sich die Vorhersage ändert.',
    polar:
      'Ohne Sonnenaufgang und Sonnenuntergang gibt es keinen Morgen- oder Abendansitz. Öffne einen Tag, um seine besten Stunden zu finden.',
  },
  day: {
    bothSits: 'Morgens und abends',
    temperatures: 'höchstens {{max}}°, mindestens {{min}}°',
    topSpecies: 'beste Wildart {{species}} {{score}}',
  },
  compare: {
    species: 'Wildarten · {{name}}',
    highest: 'Höchstwert der Woche',
    unsafe: 'Gewitter oder starke Böen',
    asOf: 'Stand {{time}}',
    addLocation: 'Revier hinzufügen',
  },
  locked: {
    title: 'Welcher Tag lohnt sich?',
    message: 'Sieben Tage für jede Wildart und jedes Revier.',
    upgrade: 'Premium holen',
    day: 'Werte und beste Zeiten',
    dayLabel: 'gesperrt, nur mit Premium',
  },
};
