import type { Texts } from '../en';

export const common: Texts['common'] = {
  appName: 'Highseat',
  premiumName: 'Highseat Premium',
  today: 'Heute',
  tomorrow: 'Morgen',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  retry: 'Erneut versuchen',
  screen: {
    week: 'Woche',
    sunMoon: 'Sonne & Mond',
    settings: 'Einstellungen',
    locations: 'Reviere',
    notifications: 'Mitteilungen',
  },
  switchLocation: 'Revier wechseln, aktuell {{name}}',
  band: { poor: 'Schlecht', fair: 'Mäßig', good: 'Gut' },
  scoreWithBand: 'Wert {{score}}, {{band}}',
  footer: {
    conditions: 'Werte zeigen Bedingungen, keine Erfolgschance.',
    season: 'Sie bedeuten nicht, dass Jagdzeit ist.',
  },
  nightOffset: {
    title: 'Die Nachtzeit kann hier früher beginnen',
    message:
      'Die Nachtzeit für Reh-, Rot- und Damwild steht auf {{currentMin}} min nach Sonnenuntergang und vor Sonnenaufgang. Für diese Region empfehlen wir {{suggestedMin}} min. Die Einstellung gilt für alle deine Reviere. Prüfe die örtlichen Regeln.',
    confirm: '{{suggestedMin}} min verwenden',
    cancel: '{{currentMin}} min behalten',
  },
  saveFailed:
    'Deine letzte Änderung ist nicht gespeichert. Gib Speicherplatz frei.',
  loadFailed: {
    title: 'Deine Daten ließen sich nicht öffnen',
    message:
      'Nichts wurde geändert oder gelöscht. Versuche es erneut oder starte dein Handy neu.',
  },
  crashed: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Deine Reviere und Einstellungen bleiben erhalten.',
  },
};
