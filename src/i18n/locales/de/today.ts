import type { Texts } from '../en';

export const today: Texts['today'] = {
  loading: 'Vorhersage wird geladen',
  seeWhy: 'Warum?',
  species: 'Wildarten',
  backToToday: 'Zurück zu heute',
  hazardTitle: 'Gefährliches Wetter',
  rank: {
    best: 'Einer der besten Tage',
    aboveAverage: 'Besser als die meisten Tage',
    typical: 'Ein typischer Tag',
    belowAverage: 'Die meisten Tage sind besser',
  },
  missingData: {
    astroNote: 'Sonnen- und Mondzeiten gibt es auch ohne Empfang.',
    notCovered: 'Die Vorhersage reicht nicht bis zu diesem Tag.',
    nextStep: 'Die Werte erscheinen, sobald die Vorhersage geladen ist.',
  },
  status: {
    hazard: {
      thunderstorm: 'Gewitter {{timeOfDay}}. Meide den Hochsitz.',
      gusts: 'Starke Böen {{timeOfDay}}. Meide den Hochsitz.',
    },
    shootingLight: {
      dawn: 'Büchsenlicht ab {{time}}, in {{duration}}.',
      dusk: 'Büchsenlicht bis {{time}}, noch {{duration}}.',
    },
    legalNight: {
      dawn: 'Nachtzeit für Reh-, Rot- und Damwild bis {{time}}, noch {{duration}}.',
      dusk: 'Nachtzeit für Reh-, Rot- und Damwild ab {{time}}, in {{duration}}.',
    },
    moon: {
      sets: 'Der Mond ist zu {{percent}} beleuchtet und geht um {{time}} unter.',
      rises: 'Der Mond ist zu {{percent}} beleuchtet und geht um {{time}} auf.',
      staysUp: 'Der Mond ist zu {{percent}} beleuchtet und geht nicht unter.',
      staysDown: 'Der Mond ist zu {{percent}} beleuchtet, geht aber nicht auf.',
    },
    polarDay: 'Die Sonne geht nicht unter.',
    polarNight: 'Die Sonne geht nicht auf.',
    noWindow: 'Weder morgens noch abends gibt es ein gutes Zeitfenster.',
    windowsOver: 'Heute kommt kein gutes Zeitfenster mehr.',
  },
  window: {
    over: 'Vorbei',
    running: 'Jetzt · noch {{duration}}',
    upcoming: 'In {{duration}}',
    none: 'Die Bedingungen sind zu schlecht.',
  },
  polar: {
    polarDay:
      'Polartag: Ohne Sonnenuntergang gibt es kein Zeitfenster für Morgen oder Abend. Jede Stunde hat trotzdem einen Wert.',
    polarNight:
      'Polarnacht: Ohne Sonnenaufgang gibt es kein Zeitfenster für Morgen oder Abend. Jede Stunde hat trotzdem einen Wert.',
  },
  light: {
    civilDawn: 'Erstes Licht',
    sunrise: 'Aufgang',
    sunset: 'Untergang',
    civilDusk: 'Letztes Licht',
  },
  tomorrow: {
    title: 'Morgen früh',
    locked: 'Den nächsten Ansitz siehst du mit Premium.',
  },
  wind: {
    title: {
      morning: 'Wind beim Morgenansitz',
      evening: 'Wind beim Abendansitz',
      night: 'Wind beim Nachtansitz',
    },
    chooseSit: 'Ansitz für die Windanzeige',
    scentDrift: 'Deine Wittrung zieht nach {{direction}}.',
    noDirection: 'Die Vorhersage nennt keine klare Richtung.',
    gusts: 'Böen bis {{speed}}.',
    swirling:
      'So schwacher Wind kann küseln und deine Wittrung überallhin tragen.',
    turning: 'Der Wind dreht während des Ansitzes von {{from}} auf {{to}}.',
    direction: {
      n: 'Norden',
      ne: 'Nordosten',
      e: 'Osten',
      se: 'Südosten',
      s: 'Süden',
      sw: 'Südwesten',
      w: 'Westen',
      nw: 'Nordwesten',
    },
  },
};
