import * as fc from 'fast-check';

import { formatRupees, formatShortRupees, parseAmount } from './money';

const PROPERTY_OPTIONS = { seed: 20270110 };

test.each([
  [0, '₹0'],
  [500, '₹500'],
  [18000, '₹18,000'],
  [125000, '₹1,25,000'],
  [12000000, '₹1,20,00,000'],
])('formatRupees groups %d the Indian way', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

test.each([
  [500, '₹500'],
  [18000, '₹18k'],
  [18500, '₹18.5k'],
  [99999, '₹99.9k'],
  [100000, '₹1L'],
  [125000, '₹1.2L'],
  [1000000, '₹10L'],
  [12000000, '₹1.2Cr'],
])('formatShortRupees truncates %d to one decimal', (amount, expected) => {
  expect(formatShortRupees(amount)).toBe(expected);
});

test.each([
  ...['18000', '18,000', '18k', '18 K', '₹18,000/-', 'Rs. 18000', '१८०००', '೧೮೦೦೦', '18000.00'].map((text) => [
    text,
    18000,
  ]),
  ...['1,25,000', '125,000', '1.25L', '1.25 lakh'].map((text) => [text, 125000]),
  ['1.15L', 115000],
  ['.5L', 50000],
  ['  ', null],
])('parseAmount reads "%s"', (text, expected) => {
  expect(parseAmount(text)).toEqual({ amount: expected });
});

test.each([
  ['18-20k', /not a range/],
  ['18.000', /not a dot/],
  ['18.50', /whole rupees/],
  ['1e5', /digits only/],
  ['k', /digits only/],
  ['-5', /negative/],
  ['18,5k', /commas/],
  ['99999999999', /too large/],
])('parseAmount names what is wrong with "%s"', (text, expected) => {
  expect(parseAmount(text).error).toMatch(expected);
});

test('parseAmount reads back any formatted amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999999999 }), (amount) => {
      expect(parseAmount(formatRupees(amount))).toEqual({ amount });
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseAmount reads any amount in lakhs exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9999 }), (thousands) => {
      expect(parseAmount(`${thousands / 100}L`)).toEqual({ amount: thousands * 1000 });
    }),
    PROPERTY_OPTIONS,
  );
});
