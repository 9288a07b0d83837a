import type { Translate } from '../../types/translate';

/** Uses the language's decimal separator and U+2212. A value that rounds to 0 has no sign. */
export function formatNumber(
  t: Translate,
  value: number,
  decimalCount = 0,
): string {
  return Number(value.toFixed(decimalCount))
    .toFixed(decimalCount)
    .replace('.', t('format.decimalSeparator'))
    .replace('-', '−');
}

/** Returns "+24", "−4" or "0". */
export function formatSignedNumber(
  t: Translate,
  value: number,
  decimalCount = 0,
): string {
  const sign = Number(value.toFixed(decimalCount)) > 0 ? '+' : '';
  return sign + formatNumber(t, value, decimalCount);
}

/** Formats a `fraction` from 0 to 1 as "68 %". */
export function formatPercent(t: Translate, fraction: number): string {
  return t('format.percent', { value: formatNumber(t, fraction * 100) });
}

/** Returns "5,631" in English and "5.631" in German. */
export function formatGroupedInteger(t: Translate, value: number): string {
  return formatNumber(t, value).replace(
    /\B(?=(\d{3})+$)/g,
    t('format.groupSeparator'),
  );
}
