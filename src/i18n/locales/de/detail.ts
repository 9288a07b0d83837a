import type { Texts } from '../en';

export const detail: Texts['detail'] = {
  generalTitle: 'Jagdbedingungen',
  allSpecies: 'Alle Wildarten',
  dayScore: 'Tageswert',
  loading: 'Stundenwerte werden geladen',
  needsData: 'Die Stundenwerte erscheinen, sobald die Vorhersage geladen ist.',
  polarTitle: { staysAbove: 'Polartag', staysBelow: 'Polarnacht' },
  polarEffect:
    'Morgen- und Abendansitz entfallen, die Dämmerung bringt keine Punkte.',
  chart: {
    label: 'Wert im Tagesverlauf',
    previousHour: 'Vorherige Stunde',
    nextHour: 'Nächste Stunde',
    now: 'jetzt',
    night: 'Nachtzeit',
    nightBoundary: {
      starts: 'Nachtzeit ab {{time}}',
      ends: 'Nachtzeit bis {{time}}',
    },
    sunrise: 'Sonnenaufgang um {{time}}',
    sunset: 'Sonnenuntergang um {{time}}',
    windows: 'Beste Zeiten',
    missingHours: 'Keine Wetterdaten für {{ranges}}.',
  },
  factors: {
    title: 'Faktoren um {{time}}',
    baseScore: 'Ausgangswert',
    total: 'Wert um {{time}}',
    rowLabel: '{{name}}, {{value}}, Punkte: {{points}}',
  },
  factorName: {
    twilight: 'Dämmerung',
    wind: 'Wind',
    precipitation: 'Niederschlag',
    pressure: 'Luftdruck',
    temperature: 'Temperatur',
    moon: 'Mond',
    solunar: 'Solunar',
    season: 'Jahreszeit',
    limit: 'Begrenzung',
    legalNight: 'Nachtzeit',
  },
  twilight: {
    sunrise: {
      before: '{{duration}} vor Sonnenaufgang',
      at: 'Bei Sonnenaufgang',
      after: '{{duration}} nach Sonnenaufgang',
    },
    sunset: {
      before: '{{duration}} vor Sonnenuntergang',
      at: 'Bei Sonnenuntergang',
      after: '{{duration}} nach Sonnenuntergang',
    },
    none: 'Kein Auf- oder Untergang',
  },
  precipitation: {
    dry: 'Trocken',
    rate: '{{amount}}\u00A0mm/h',
    drizzleAfterRain: '{{rate}}, Niesel nach Regen',
  },
  pressure: {
    trend: '{{pressure}}\u00A0hPa, {{change}} in 3\u00A0h',
    noTrend: '{{pressure}}\u00A0hPa, keine Tendenz',
  },
  temperature: {
    value: '{{value}}\u00A0°C',
    usual: '{{temperature}}, jahreszeittypisch',
    cooler: '{{temperature}}, {{difference}}° kühler als üblich',
    warmer: '{{temperature}}, {{difference}}° wärmer als üblich',
    noEffect: '{{temperature}}, kein Einfluss auf diese Art',
  },
  moon: {
    up: '{{illumination}}, über dem Horizont',
    down: '{{illumination}}, unter dem Horizont',
    daytime: 'Am Tag kein Einfluss',
    noEffect: 'Kein Einfluss auf diese Art',
  },
  solunar: {
    major: 'Hauptzeit',
    minor: 'Nebenzeit',
    none: 'Keine Solunarzeit',
  },
  limit: 'Skala von 0 bis 100',
  legalNightEnd: 'Nachtjagdverbot bis\u00A0{{time}}',
  nightSit: {
    ended: 'Vorbei',
    darkness: '{{hours}}\u00A0h Dunkelheit',
    polarAdvice:
      'Von {{start}} bis {{end}}. In der Polarnacht gibt es kein bestes Zeitfenster. Richte dich nach dem Mondlicht.',
    moonlight: {
      none: 'Kein Mondlicht',
      dim: 'Wenig Mondlicht',
      bright: 'Helles Mondlicht',
    },
    moonlightFrom: '{{level}} ab {{time}}',
    moonlightScale: 'Mondlicht nach Phase, Höhe und Wolken.',
    rules:
      'Die Nachtjagd ist regional verschieden geregelt. Prüfe, was bei dir gilt.',
  },
  boarNote:
    'Schwarzwild behält nachts seine Werte, weil die Nachtjagd darauf regional verschieden geregelt ist.',
  curveOrigin: {
    general:
      'Die Punkte für die Dämmerung folgen der mittleren Aktivitätskurve aller acht Wildarten.',
    cameraTraps:
      'Die Aktivitätskurve dieser Wildart beruht auf {{eventCount}} Wildkamera-Nachweisen.',
    estimate:
      'Die Aktivitätskurve dieser Wildart ist geschätzt. Es gibt zu wenige frei verfügbare Wildkamera-Daten.',
  },
};
