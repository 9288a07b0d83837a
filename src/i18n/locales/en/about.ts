import { sunMoon } from './sunMoon';

export const about = {
  score: {
    title: 'How the score works',
    headline: 'Conditions, from 0 to 100',
    summary:
      'The score rates light, weather and season for a sit. It is not your chance of success.',
    bands:
      'Calm air and steady pressure are enough for “Good”, so most days are green. The Today tab also tells you how a day ranks among the others.',
    factors: 'Every hour starts at {{baseScore}}',
    range: '{{min}} to {{max}}',
    factor: {
      twilight:
        'Counts most within an hour of sunrise or sunset, by how active the species is then.',
      wind: 'Calm air adds points. The stronger the wind, the more it costs.',
      precipitation:
        'Rain and snow cost points. Light drizzle after rain adds some.',
      pressure:
        'Steady or rising over three hours adds points. A fast fall costs them.',
      temperature:
        'Cooler than usual for the season adds points. Warmer costs them.',
      moon: 'For night-active species, a bright moon adds points and a dark night costs them. The moon counts half in the general score.',
      solunar: `A few points in a major period, fewer in a minor one. ${sunMoon.solunar.disclaimer}`,
      season:
        'Phases such as the rut or winter rest. Not part of the general score.',
    },
    results: 'From hours to a day',
  },
  disclaimers: {
    title: 'Disclaimers',
    headline: 'A guide, not a promise',
    summary:
      'Scores rate conditions, not your chance of success. The decision in the field is always yours.',
  },
  privacy: {
    title: 'Privacy',
    headline: 'Your grounds stay yours',
    summary:
      'Highseat has no account, no advertising, no tracking and no server of its own.',
  },
  terms: {
    title: 'Terms',
    headline: 'Today is always free',
    summary:
      'Everything about today at one hunting ground costs nothing. Premium adds the coming days and more hunting grounds.',
  },
  topic: {
    dayScore: {
      title: 'Day score',
      text: 'The average of the day’s three best hours.',
    },
    windows: {
      title: 'Morning and evening sit',
      text: 'The best stretch of at least an hour around dawn, and the best around dusk.',
    },
    species: {
      title: 'Species',
      text: 'Each has its own daily rhythm and its own response to weather and moon. The general score uses their average rhythm.',
    },
    legalNight: {
      title: 'Legal night',
      text: 'Roe, red and fallow deer score 0. Wild boar keeps its scores, because its night rules differ by region.',
    },
    law: {
      title: 'No legal advice',
      text: 'Highseat knows neither open seasons nor permits. A score or a time is never a permission to hunt.',
    },
    sunTimes: {
      title: 'Legal night is your setting',
      text: 'It follows the minutes in Settings, not the law of your region. Sun and moon times assume a level horizon, so hills and cloud change the light you see.',
    },
    safety: {
      title: 'Forecasts can be wrong',
      text: 'Notes on thunderstorms, gusts and fog do not replace official weather warnings. Leave the high seat when the weather turns.',
    },
    estimates: {
      title: 'Game keeps its own hours',
      text: 'The effects of weather, moon and season are estimates, as are the daily rhythms of red and fallow deer. Food and disturbance are not in the score.',
    },
    solunar: {
      title: 'Solunar is unproven',
      text: sunMoon.solunar.disclaimer,
    },
    storage: {
      title: 'On your phone',
      text: 'Hunting grounds, settings, forecasts, recent alerts, your subscription status and a random purchase identifier are stored on your phone. A backup of your phone may include them.',
    },
    position: {
      title: 'Your position',
      text: 'Highseat reads it only when you use it to place a hunting ground, never in the background. The map and the town search work offline.',
    },
    weather: {
      title: 'Weather requests',
      text: 'Open-Meteo receives a hunting ground’s coordinates, rounded to about 1\u00A0km, and sees your IP address. It never receives the ground’s name. Forecasts also load in the background.',
    },
    purchases: {
      title: 'Purchases',
      text: 'Your app store handles the payment. Highseat gives it the purchase identifier, and never sees your name or payment details.',
    },
    alerts: {
      title: 'Alerts and widgets',
      text: 'Both are worked out on your phone, without a push service.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'Deleting a hunting ground also deletes its forecast. Removing the app deletes everything it stored on your phone.',
    },
    subscription: {
      title: 'Subscription',
      text: 'Premium is billed monthly or yearly to your store account, at the price shown before you buy. The store’s terms apply to payment and refunds.',
    },
    renewal: {
      title: 'Renewal and cancelling',
      text: 'It renews automatically until you cancel it in the store, and then runs to the end of the paid period. Removing the app does not cancel it.',
    },
    expiry: {
      title: 'When Premium ends',
      text: 'You keep today at your default hunting ground. The others are locked, not deleted.',
    },
    availability: {
      title: 'Availability',
      text: 'Scores need a forecast from Open-Meteo, which can be unavailable. Your phone decides when background work runs, so alerts and widgets can be late or missing.',
    },
    responsibility: {
      title: 'Your responsibility',
      text: 'Highseat is a planning aid. You remain responsible for hunting safely and lawfully. Your statutory consumer rights are not affected.',
    },
  },
  sources: {
    title: 'Data sources',
    headline: 'Built on open data',
    summary:
      'Sun and moon are worked out on your phone, with formulas from Jean Meeus’s “Astronomical Algorithms”. The rest we owe to these projects.',
    source: 'Source',
    group: {
      weather: 'Weather',
      activity: 'Game activity',
      map: 'Map',
      design: 'Type and icons',
    },
    license: {
      ccBy: 'CC BY 4.0',
      cc0: 'CC0 1.0',
      odbl: 'ODbL 1.0',
      publicDomain: 'Public domain',
      ofl: 'SIL OFL 1.1',
      apache: 'Apache 2.0',
    },
    credit: {
      openMeteo: {
        title: 'Weather data by Open-Meteo.com',
        text: 'Hourly forecasts, from which Highseat works out its scores.',
      },
      jura: {
        title: 'Ain and Jura, France',
        text: 'Gimenez, Kervellec, Fanjul, Chaine, Marescot, Bollet and Duchamp, 2022. Camera-trap records, pooled into the curves of roe deer, wild boar, fox, hare and badger.',
      },
      antwerp: {
        title: 'Antwerp, Belgium',
        text: 'D’hondt, Casaer, Vercammen, Pallemaerts, Adriaens, Desmet and Govaert (INBO, MUNTJAC_ANTWERP). Camera-trap records, pooled into the curves of roe deer and fox.',
      },
      boeblingen: {
        title: 'Böblingen, Germany',
        text: 'Rob Weiss, Wildlife Identification and Analysis. Camera-trap records, turned into the raccoon’s curve.',
      },
      geoNames: {
        title: 'GeoNames',
        text: 'A selection of towns and regions, with some names changed to their local form.',
      },
      naturalEarth: { title: 'Natural Earth', text: 'Coasts and borders.' },
      timeZones: {
        title: 'Timezone Boundary Builder',
        text: 'Simplified time zones. ©\u00A0OpenStreetMap contributors.',
      },
      barlow: { title: 'Barlow', text: '© 2017 The Barlow Project Authors.' },
      icons: { title: 'Material Design Icons', text: 'By Pictogrammers.' },
    },
  },
  licenses: {
    title: 'Licences',
    headline: 'Built with open source',
    summary:
      'Highseat contains these libraries or is built with them. Tap one to read its licence.',
    loading: 'Loading the licences',
  },
};
