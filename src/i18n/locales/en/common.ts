export const common = {
  appName: 'Highseat',
  premiumName: 'Highseat Premium',
  today: 'Today',
  tomorrow: 'Tomorrow',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  screen: {
    week: 'Week',
    sunMoon: 'Sun & Moon',
    settings: 'Settings',
    locations: 'Hunting grounds',
    notifications: 'Notifications',
  },
  switchLocation: 'Switch hunting ground, now {{name}}',
  band: { poor: 'Poor', fair: 'Fair', good: 'Good' },
  scoreWithBand: 'Score {{score}}, {{band}}',
  footer: {
    conditions: 'Scores rate conditions, not your chance of success.',
    season: 'They do not mean that the season is open.',
  },
  nightOffset: {
    title: 'Legal night may start earlier here',
    message:
      'Legal night for deer is set to {{currentMin}} min after sunset and before sunrise. For this region we suggest {{suggestedMin}} min. The setting applies to all your hunting grounds. Check your local rules.',
    confirm: 'Use {{suggestedMin}} min',
    cancel: 'Keep {{currentMin}} min',
  },
  saveFailed: 'Your last change is not saved. Free some storage on your phone.',
  loadFailed: {
    title: 'Your data could not be opened',
    message:
      'Nothing was changed or deleted. Try again, or restart your phone.',
  },
  crashed: {
    title: 'Something went wrong',
    message: 'Your hunting grounds and settings are safe.',
  },
};
