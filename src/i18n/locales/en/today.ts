export const today = {
  loading: 'Loading the forecast',
  seeWhy: 'See why',
  species: 'Species',
  backToToday: 'Back to today',
  rank: {
    best: 'One of the best days',
    aboveAverage: 'Better than most days',
    typical: 'A typical day',
    belowAverage: 'Most days score higher',
  },
  missingData: {
    astroNote: 'Sun and moon times work without a signal.',
  },
};
