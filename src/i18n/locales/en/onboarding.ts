export const onboarding = {
  page: 'Page {{pageNumber}} of {{pageCount}}',
  tagline: 'Know when the sit is worth it.',
  continue: 'Continue',
  locationTitle: 'Where do you hunt?',
  locationMessage:
    'Highseat needs a place for weather, sun and moon. You can move it at any time.',
  usePosition: 'Use my position',
  findingPosition: 'Finding your position',
  chooseOnMap: 'Choose on the map',
  feature: {
    score: {
      title: 'One score from 0 to 100',
      message: 'Weather, twilight and moon, for eight species.',
    },
    windows: {
      title: 'The best time to sit',
      message: 'A morning and an evening window, every day.',
    },
    disclaimer: {
      title: 'Conditions, not a promise',
      message:
        'The score rates the conditions. It is not your chance of success.',
    },
    privacy: {
      title: 'No account, no tracking',
      message: 'Only a rounded position goes to the weather service.',
    },
  },
};
