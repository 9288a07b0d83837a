import type { Texts } from '../en';

export const settings: Texts['settings'] = {
  premium: {
    active: 'Aktiv',
    until: '{{plan}} · bis {{date}}',
    manage: 'Verwalten',
    upgrade: 'Freischalten',
  },
  on: 'An',
  off: 'Aus',
  windSpeed: 'Wind',
  legalNight: {
    title: 'Nachtzeit',
    offset: 'nach Sonnenuntergang und vor Sonnenaufgang',
    decrease: 'Weniger Minuten',
    increase: 'Mehr Minuten',
    tonight: 'Heute Nacht',
    tooShort: 'Die Nacht ist dafür zu kurz',
    noSunTime: 'Keine Uhrzeiten bei Polartag oder Polarnacht',
    note: 'Reh-, Rot- und Damwild haben zur Nachtzeit den Wert 0. Prüfe, welche Regeln in deiner Region gelten.',
  },
  about: 'Über die App',
};
