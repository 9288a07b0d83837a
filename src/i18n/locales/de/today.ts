import type { Texts } from '../en';

export const today: Texts['today'] = {
  loading: 'Vorhersage wird geladen',
  seeWhy: 'Warum?',
  species: 'Wildarten',
  backToToday: 'Zurück zu heute',
  rank: {
    best: 'Einer der besten Tage',
    aboveAverage: 'Besser als die meisten Tage',
    typical: 'Ein typischer Tag',
    belowAverage: 'Die meisten Tage sind besser',
  },
  missingData: {
    astroNote: 'Sonnen- und Mondzeiten gibt es auch ohne Empfang.',
  },
};
