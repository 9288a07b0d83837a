export const widgets = {
  asOf: 'as of {{time}}',
  windowsEnded: 'sits are over',
  noWindow: 'no good window',
  noData: 'no forecast',
  legalNight: {
    wide: {
      starts: 'Deer: night from {{time}}',
      ends: 'Deer: night until {{time}}',
    },
    narrow: { starts: 'Night from {{time}}', ends: 'Night until {{time}}' },
  },
  locked: { title: 'Three days', body: 'Part of Highseat Premium.' },
  noLocation: {
    title: 'No hunting ground',
    body: 'Tap to add yours.',
  },
};
