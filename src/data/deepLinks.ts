/** The URL that a tap on a widget opens. */
export const TODAY_URL = 'highseat://today';
