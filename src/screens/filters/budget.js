import { formatRupees, groupDigits, parseAmount } from '../../utils/money';

const MAX_RENT = 1000000;

/** The text of a budget field. No limit is an empty field. */
export function formatBudgetField(amount) {
  return amount ? groupDigits(amount) : '';
}

function parseLimit(text) {
  const { amount = null, error } = parseAmount(text);
  return amount > MAX_RENT ? { amount: null, error: `Enter at most ${formatRupees(MAX_RENT)}` } : { amount, error };
}

/** Reads the typed `{ minRent, maxRent }` as `{ limits, errors }`, each keyed the same way. No limit is null. */
export function parseBudget(texts) {
  const minimum = parseLimit(texts.minRent);
  const maximum = parseLimit(texts.maxRent);
  const errors = { minRent: minimum.error, maxRent: maximum.error };
  if (maximum.amount === 0) errors.maxRent = 'Enter more than ₹0';
  else if (maximum.amount && maximum.amount < minimum.amount) errors.maxRent = 'Must not be below the minimum';
  return { limits: { minRent: minimum.amount, maxRent: errors.maxRent ? null : maximum.amount }, errors };
}
