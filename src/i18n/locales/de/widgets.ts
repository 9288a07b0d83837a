import type { Texts } from '../en';

export const widgets: Texts['widgets'] = {
  asOf: 'Stand {{time}}',
  windowsEnded: 'Ansitze vorbei',
  noWindow: 'kein Zeitfenster',
  noData: 'keine Daten',
  legalNight: {
    wide: { starts: 'Nachtzeit ab {{time}}', ends: 'Nachtzeit bis {{time}}' },
    narrow: { starts: 'Nacht ab {{time}}', ends: 'Nacht bis {{time}}' },
  },
  locked: { title: 'Drei Tage', body: 'Teil von Highseat Premium.' },
  noLocation: {
    title: 'Noch kein Revier',
    body: 'Tippe, um deines anzulegen.',
  },
};
