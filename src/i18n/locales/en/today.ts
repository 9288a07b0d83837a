export const today = {
  loading: 'Loading the forecast',
  seeWhy: 'See why',
  species: 'Species',
  backToToday: 'Back to today',
  hazardTitle: 'Dangerous weather',
  rank: {
    best: 'One of the best days',
    aboveAverage: 'Better than most days',
    typical: 'A typical day',
    belowAverage: 'Most days score higher',
  },
  missingData: {
    astroNote: 'Sun and moon times work without a signal.',
    notCovered: 'The forecast does not reach this date.',
    nextStep: 'Scores appear once the forecast has loaded.',
  },
  status: {
    hazard: {
      thunderstorm: 'Thunderstorm {{timeOfDay}}. Stay off the high seat.',
      gusts: 'Strong gusts {{timeOfDay}}. Stay off the high seat.',
    },
    shootingLight: {
      dawn: 'Shooting light from {{time}}, in {{duration}}.',
      dusk: 'Shooting light until {{time}}, another {{duration}}.',
    },
    legalNight: {
      dawn: 'Legal night for deer until {{time}}, another {{duration}}.',
      dusk: 'Legal night for deer from {{time}}, in {{duration}}.',
    },
    moon: {
      sets: 'Moon {{percent}} lit, up until {{time}}.',
      rises: 'Moon {{percent}} lit, rises at {{time}}.',
      staysUp: 'Moon {{percent}} lit, up all night.',
      staysDown: 'Moon {{percent}} lit, below the horizon all night.',
    },
    polarDay: 'The sun stays up all night.',
    polarNight: 'The sun stays down all day.',
    noWindow: 'Neither dawn nor dusk has a good window.',
    windowsOver: 'No good window is left today.',
  },
  window: {
    over: 'Over',
    running: 'Now · {{duration}} left',
    upcoming: 'Starts in {{duration}}',
    none: 'The conditions are too poor for a sit.',
  },
  polar: {
    polarDay:
      'Polar day: without a sunset there is no morning or evening window. Each hour still has a score.',
    polarNight:
      'Polar night: without a sunrise there is no morning or evening window. Each hour still has a score.',
  },
  light: {
    civilDawn: 'First light',
    sunrise: 'Sunrise',
    sunset: 'Sunset',
    civilDusk: 'Last light',
  },
  tomorrow: {
    title: 'Tomorrow morning',
    locked: 'See the next sit with Premium.',
  },
  wind: {
    title: {
      morning: 'Wind for the morning sit',
      evening: 'Wind for the evening sit',
      night: 'Wind for the night sit',
    },
    chooseSit: 'Sit to show the wind for',
    scentDrift: 'Your scent drifts {{direction}}.',
    noDirection: 'The forecast gives no clear direction.',
    gusts: 'Gusts up to {{speed}}.',
    swirling: 'Wind this light may swirl and carry your scent anywhere.',
    turning: 'The wind turns from {{from}} to {{to}} during the sit.',
    direction: {
      n: 'north',
      ne: 'north-east',
      e: 'east',
      se: 'south-east',
      s: 'south',
      sw: 'south-west',
      w: 'west',
      nw: 'north-west',
    },
  },
};
