import { convertIndicDigits } from './text';

const THOUSAND = 1000;
const SHORT_UNITS = [
  { unit: 10000000, suffix: 'Cr' },
  { unit: 100000, suffix: 'L' },
  { unit: THOUSAND, suffix: 'k' },
];
const MAX_AMOUNT = 999999999;

const CURRENCY_MARKS = /^(₹|rs\.?|inr)|(\/-|\/=|rupees?|rs\.?|₹)$/g;
const AMOUNT_PATTERN = /^([\d,]*)(?:\.(\d+))?(k|thousand|l|lacs?|lakhs?)?$/;
const GROUPED_DIGITS = /^(\d*|\d{1,3}(,\d{2,3})*,\d{3})$/;

/** 125000 becomes "1,25,000". */
export function groupDigits(amount) {
  return String(amount).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
}

export function formatRupees(amount) {
  return `₹${groupDigits(amount)}`;
}

/** The pin form, truncated to one decimal: ₹500, ₹18.5k, ₹1.2L. */
export function formatShortRupees(amount) {
  if (amount < THOUSAND) return `₹${amount}`;
  const { unit, suffix } = SHORT_UNITS.find((shortUnit) => amount >= shortUnit.unit);
  return `₹${Math.floor(amount / (unit / 10)) / 10}${suffix}`;
}

/** How far `amount` lies above (positive) or below (negative) `reference`, in whole percent. */
export function computePercentDifference(amount, reference) {
  return Math.round(((amount - reference) / reference) * 100);
}

/**
 * Parses rupees as people type them. Blank text gives a null amount.
 * @returns {{ amount?: number | null, error?: string }}
 */
export function parseAmount(typedText) {
  const text = convertIndicDigits(typedText)
    .replace(/[\s\u200B-\u200F\u202A-\u202E]/g, '')
    .toLowerCase()
    .replace(CURRENCY_MARKS, '');
  if (text === '') return { amount: null };
  if (/^[-−–]/.test(text)) return { error: 'The amount cannot be negative' };
  if (/[-–]\d|to\d/.test(text)) return { error: 'Enter one amount, not a range' };

  const [, wholePart, fraction = '', unitName] = AMOUNT_PATTERN.exec(text) ?? [];
  if (!wholePart && !fraction) return { error: 'Use digits only, like 18,000 or 18k' };
  if (!GROUPED_DIGITS.test(wholePart)) return { error: 'Check the commas, like 18,000 or 1,25,000' };

  // Shifting the decimal point in the text avoids floating-point error: 1.15 * 100000 is not an integer.
  const zeroCount = !unitName ? 0 : unitName.startsWith('l') ? 5 : 3;
  const hasPaise = /[1-9]/.test(fraction.slice(zeroCount));
  const isDotGrouping = !unitName && fraction.length > 2;
  if (hasPaise || isDotGrouping) return { error: 'Enter whole rupees, with a comma and not a dot' };

  const amount = Number(wholePart.replaceAll(',', '') + fraction.padEnd(zeroCount, '0').slice(0, zeroCount));
  return amount > MAX_AMOUNT ? { error: 'That amount is too large' } : { amount };
}
