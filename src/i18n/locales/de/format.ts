import type { Texts } from '../en';

export const format: Texts['format'] = {
  weekdays: 'Sonntag Montag Dienstag Mittwoch Donnerstag Freitag Samstag',
  shortWeekdays: 'So Mo Di Mi Do Fr Sa',
  shortMonths: 'Jan. Feb. März Apr. Mai Juni Juli Aug. Sep. Okt. Nov. Dez.',
  date: {
    weekday: '{{weekday}}',
    shortWeekday: '{{shortWeekday}}',
    weekdayDay: '{{shortWeekday}} {{day}}.',
    dayMonth: '{{day}}. {{month}}',
    weekdayDayMonth: '{{shortWeekday}},\u00A0{{day}}.\u00A0{{month}}',
    dayMonthYear: '{{day}}.\u00A0{{month}}\u00A0{{year}}',
  },
  minutes: '{{minutes}}\u00A0min',
  hours: '{{hours}}\u00A0h',
  hoursAndMinutes: '{{hours}}\u00A0h {{minutes}}\u00A0min',
  timeZone: 'Ortszeit {{city}}',
  decimalSeparator: ',',
  groupSeparator: '.',
  percent: '{{value}}\u00A0%',
  windUnit: { kmh: 'km/h', ms: 'm/s' },
  compassPoint: {
    n: 'N',
    ne: 'NO',
    e: 'O',
    se: 'SO',
    s: 'S',
    sw: 'SW',
    w: 'W',
    nw: 'NW',
  },
};
