import { roundAverage } from '../domain/averages';
import type { Language } from '../domain/model';

export const MISSING_VALUE = '—';
const BYTES_PER_KILOBYTE = 1024;

export function createNumberFormatters(language: Language) {
  const decimalSeparator = language === 'pl' ? ',' : '.';

  /** Without `fractionDigits`: at most two decimals and no trailing zeros, as in `2` or `0.5`. */
  function formatDecimal(value: number | null, fractionDigits?: number): string {
    if (value === null) return MISSING_VALUE;
    const text =
      fractionDigits === undefined ? String(roundAverage(value)) : value.toFixed(fractionDigits);
    return text.replace('.', decimalSeparator);
  }

  /** `4.33`, `5.00` */
  function formatAverage(average: number | null): string {
    return formatDecimal(average === null ? null : roundAverage(average), 2);
  }

  /** `percent` is from 0 to 100. */
  function formatPercent(percent: number | null, fractionDigits = 0): string {
    return percent === null ? MISSING_VALUE : `${formatDecimal(percent, fractionDigits)}%`;
  }

  /** `512 B`, `48 KB`, `1.5 MB` */
  function formatFileSize(byteCount: number): string {
    if (byteCount < BYTES_PER_KILOBYTE) return `${byteCount} B`;
    const kilobytes = byteCount / BYTES_PER_KILOBYTE;
    if (kilobytes < 1000) return `${Math.round(kilobytes)} KB`;
    return `${formatDecimal(kilobytes / BYTES_PER_KILOBYTE, 1)} MB`;
  }

  return { formatDecimal, formatAverage, formatPercent, formatFileSize };
}
