/** Location names that interpolation, `String.replace`, markup or a UTF-16 length limit could change. */
export const SPECIAL_NAMES = [
  '{{score}}',
  '$t(x)',
  '$&',
  '<b>&"',
  '🦌'.repeat(40),
];
