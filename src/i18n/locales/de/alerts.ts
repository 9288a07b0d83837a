import type { Texts } from '../en';

export const alerts: Texts['alerts'] = {
  name: 'Gute Bedingungen melden',
  description: 'Lautlos, ohne Werbung, höchstens einmal am Tag.',
  message: {
    good: '{{weekday}} sieht gut aus',
    fair: '{{weekday}} sieht mäßig aus',
    bestWindow: 'am besten {{times}}',
  },
  permission: {
    denied: {
      title: 'Deine Erlaubnis fehlt noch',
      message:
        'Schalte die Mitteilungen erneut ein und stimme zu, oder erlaube sie in den Einstellungen deines Handys.',
    },
    blocked: {
      title: 'Dein Handy blockiert Mitteilungen',
      message:
        'Erlaube sie für Highseat in den Einstellungen deines Handys. Sobald du zurückkommst, sind sie eingeschaltet.',
    },
    revoked: {
      title: 'Mitteilungen sind pausiert',
      message:
        'Sie wurden in den Einstellungen deines Handys ausgeschaltet. Erlaube sie dort wieder, dann geht es weiter.',
    },
    openSettings: 'Einstellungen öffnen',
  },
  threshold: {
    title: 'Ab einem Wert von',
    decrement: 'Mindestwert senken',
    increment: 'Mindestwert erhöhen',
    almostAlways: 'Das erreicht fast jeder Tag.',
    daysInTen: 'Das erreichen etwa {{daysInTen}} von 10 Tagen.',
    oneDayInTen: 'Das erreicht etwa 1 von 10 Tagen.',
    almostNever: 'Das erreicht kaum ein Tag.',
  },
  repeatLimit: {
    title: 'Weniger Mitteilungen',
    description:
      'Nach einer Mitteilung wird zwei Wochen lang nur ein besserer Tag gemeldet.',
  },
  species: {
    title: 'Wildarten',
    required: 'Mindestens eine Auswahl ist nötig. Wähle erst eine andere.',
  },
  leadTime: {
    title: 'Vorlauf',
    oneDay: '1\u00A0Tag',
    days: '{{leadDays}}\u00A0Tage',
    locked: '{{leadTime}}, nur mit Premium',
    freeDescription:
      'Du erfährst es am selben Tag. Mit Premium bis zu {{leadTime}} vorher, für alle deine Reviere.',
    sameDayDescription: 'Du erfährst es am selben Tag, für alle deine Reviere.',
    aheadDescription:
      'Du erfährst es bis zu {{leadTime}} vorher, für alle deine Reviere.',
  },
  timingNote:
    'Dein Handy bestimmt, wann Highseat die Vorhersage prüft. Der Energiesparmodus kann Mitteilungen verzögern oder verhindern.',
  hint: {
    title: 'Nutze die besten Tage',
    message:
      'Eine lautlose Mitteilung bei besonders guten Bedingungen. Ohne Werbung, höchstens eine am Tag.',
    dismiss: 'Nein, danke',
    accept: 'Einschalten',
  },
};
