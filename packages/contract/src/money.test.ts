import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, parseAmount, toDecimal, withTax } from './money';

test.each([
  ['5,000', 'JPY', 5000],
  ['¥5.000', 'JPY', 5000],
  ['1,000.00', 'USD', 100_000],
  ['1.000,00', 'EUR', 100_000],
  ['1.000', 'EUR', 100_000],
  ['1 000,5 €', 'EUR', 100_050],
  ["1'000.50 chf", 'CHF', 100_050],
  ['12,34,567.80', 'INR', 123_456_780],
  ['19.99', 'GBP', 1999],
  [',5', 'EUR', 50],
  ['12.', 'USD', 1200],
  ['0.125', 'KWD', 125],
  ['01.250', 'KWD', 1250],
  ['1,000.125', 'KWD', 1_000_125],
])('%s in %s is %i minor units', (typed, currency, amount) => {
  expect(parseAmount(typed, currency)).toEqual({ amount });
});

test.each([
  ['', 'USD'],
  ['.', 'USD'],
  ['-5', 'USD'],
  ['1e3', 'USD'],
  ['0.125', 'USD'],
  ['1234.567', 'USD'],
  ['1,000,00', 'USD'],
  ['12.5', 'JPY'],
  ['1,000', 'KWD'],
])('"%s" in %s is asked about', (typed, currency) => {
  expect(parseAmount(typed, currency)).toEqual({ problem: expect.any(String) });
});

const amount = fc.integer({ min: 0, max: 1e12 });

test('an amount reads back as any locale writes it', () => {
  const locale = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH', 'en-IN');
  fc.assert(
    fc.property(amount, locale, (amount, locale) => {
      expect(parseAmount(formatMoney(amount, 'EUR', locale), 'EUR')).toEqual({ amount });
      expect(Number(toDecimal(amount, 'KWD').replace('.', ''))).toBe(amount);
    }),
  );
});

test('tax is rounded half up, and is never more than half a unit out', () => {
  expect(withTax(999, { percent: 19, included: true })).toEqual({ net: 839, tax: 160, total: 999 });
  expect(withTax(1010, { percent: 5, included: false })).toEqual({ net: 1010, tax: 51, total: 1061 });
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(100_000), fc.boolean(), (price, rate, included) => {
      const { net, tax, total } = withTax(price, { percent: rate / 1000, included });
      expect([net + tax, included ? total : net]).toEqual([total, price]);
      expect(Math.abs(tax - (price * rate) / (100_000 + (included ? rate : 0)))).toBeLessThan(0.500001);
    }),
  );
});
