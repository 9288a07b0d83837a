import type { Texts } from '../en';

export const sunMoon: Texts['sunMoon'] = {
  showPreviousDay: 'Vorheriger Tag',
  showNextDay: 'Nächster Tag',
  chartLabel: 'Bahnen von Sonne und Mond im Tagesverlauf. Die Zeiten folgen.',
  countdown: '{{event}} in {{duration}}',
  daylight: '{{duration}} Tageslicht',
  noDaylight: 'Kein Tageslicht',
  dawn: 'Früh',
  dusk: 'Abend',
  previousDay: 'Vortag',
  nextDay: 'Folgetag',
  row: {
    horizon: {
      title: 'Auf- und Untergang',
      dawn: 'Sonnenaufgang',
      dusk: 'Sonnenuntergang',
    },
    civil: {
      title: 'Bürgerliche Dämmerung',
      dawn: 'Büchsenlicht beginnt',
      dusk: 'Büchsenlicht endet',
    },
    nautical: {
      title: 'Nautische Dämmerung',
      dawn: 'Nautische Dämmerung beginnt',
      dusk: 'Nautische Dämmerung endet',
    },
    legalNight: {
      title: 'Nachtzeit',
      dawn: 'Nachtzeit endet',
      dusk: 'Nachtzeit beginnt',
    },
  },
  shootingLight: 'Büchsenlicht',
  endsAndStarts: 'Ende und Beginn',
  checkRules: 'Prüfe örtliche Regeln',
  missing: {
    sunUp: 'Sonne bleibt oben',
    sunDown: 'Sonne bleibt unten',
    allNight: 'Ganze Nacht',
    brighter: 'Bleibt heller',
    darker: 'Bleibt dunkler',
    legalNight: 'Nicht bekannt',
  },
  notice: {
    polarDay: 'Polartag. Die Sonne geht nicht unter.',
    polarDayStarts:
      'Der Polartag beginnt. Die Sonne geht auf und nicht mehr unter.',
    polarDayEnds: 'Der Polartag endet. Die Sonne geht wieder unter.',
    polarNight: 'Polarnacht. Die Sonne geht nicht auf.',
    twilightAllNight:
      'Es dämmert die ganze Nacht und wird nicht völlig dunkel.',
    clocksForward: 'Die Uhr wird vorgestellt. Dieser Tag hat {{duration}}.',
    clocksBack: 'Die Uhr wird zurückgestellt. Dieser Tag hat {{duration}}.',
  },
  moon: {
    title: 'Mond',
    phase: {
      newMoon: 'Neumond',
      waxingCrescent: 'Zunehmende Sichel',
      firstQuarter: 'Erstes Viertel',
      waxingGibbous: 'Zunehmender Mond',
      fullMoon: 'Vollmond',
      waningGibbous: 'Abnehmender Mond',
      lastQuarter: 'Letztes Viertel',
      waningCrescent: 'Abnehmende Sichel',
    },
    summary: {
      fullMoon: '{{percent}} · Vollmond am {{date}}',
      newMoon: '{{percent}} · Neumond am {{date}}',
    },
    moonrise: 'Aufgang',
    moonset: 'Untergang',
    noMoonrise: 'Kein Mondaufgang',
    noMoonset: 'Kein Monduntergang',
    upAllDay: 'Ganztägig über dem Horizont',
    downAllDay: 'Ganztägig unter dem Horizont',
  },
  solunar: {
    title: 'Solunarzeiten',
    major: 'Hauptzeit',
    minor: 'Nebenzeit',
    none: 'Keine',
    previousDay: 'ab Vortag',
    nextDay: 'bis Folgetag',
    clockChange: 'mit Zeitumstellung',
    disclaimer:
      'Solunar ist ein Faktor unter mehreren und kein wissenschaftlich belegter Hinweis auf Aktivität.',
  },
  offlineNote: 'Auf deinem Handy berechnet, auch\u00A0ohne\u00A0Empfang.',
};
