export const alerts = {
  name: 'Good-conditions alerts',
  description: 'Silent, no advertising, one a day at most.',
  message: {
    good: '{{weekday}} looks good',
    fair: '{{weekday}} looks fair',
    bestWindow: 'best {{times}}',
  },
  permission: {
    denied: {
      title: 'Alerts need your permission',
      message:
        'Turn alerts on again and choose Allow, or allow notifications in your phone’s settings.',
    },
    blocked: {
      title: 'Your phone blocks alerts',
      message:
        'Allow notifications for Highseat in your phone’s settings. Alerts turn on when you come back.',
    },
    revoked: {
      title: 'Your alerts are paused',
      message:
        'Notifications for Highseat were turned off in your phone’s settings. Allow them to get alerts again.',
    },
    openSettings: 'Open phone settings',
  },
  threshold: {
    title: 'Alert from a score of',
    decrement: 'Lower the alert score',
    increment: 'Raise the alert score',
    almostAlways: 'Almost every day reaches this score.',
    daysInTen: 'About {{daysInTen}} days in 10 reach this score.',
    oneDayInTen: 'About 1 day in 10 reaches this score.',
    almostNever: 'Hardly any day reaches this score.',
  },
  repeatLimit: {
    title: 'Fewer alerts',
    description:
      'For two weeks after an alert, only a better day alerts you again.',
  },
  species: {
    title: 'Species',
    required: 'Alerts need at least one. Choose another first.',
  },
  leadTime: {
    title: 'Lead time',
    oneDay: '1\u00A0day',
    days: '{{leadDays}}\u00A0days',
    locked: '{{leadTime}}, needs Premium',
    freeDescription:
      'You hear on the day itself. Premium tells you up to {{leadTime}} ahead, for all your hunting grounds.',
    sameDayDescription:
      'You hear on the day itself, for all your hunting grounds.',
    aheadDescription:
      'You hear up to {{leadTime}} ahead, for all your hunting grounds.',
  },
  timingNote:
    'Your phone decides when Highseat checks the forecast. Power saving can delay or stop alerts.',
  hint: {
    title: 'Don’t miss the best days',
    message:
      'A silent alert when conditions stand out. No advertising, one a day at most.',
    dismiss: 'No thanks',
    accept: 'Turn on alerts',
  },
};
