import { z } from 'zod';

// An amount is a whole number of its currency's minor units.

/** From ISO 4217. `Intl` differs from it for some currencies, and between devices. */
const CURRENCIES_BY_DECIMALS = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF',
  3: 'BHD IQD JOD KWD LYD OMR TND',
  4: 'CLF UYW',
};

const DECIMALS = new Map(
  Object.entries(CURRENCIES_BY_DECIMALS).flatMap(([decimals, codes]) =>
    codes.split(' ').map((code) => [code, Number(decimals)]),
  ),
);

export const decimalsOf = (currency: string) => DECIMALS.get(currency) ?? 2;

export const Amount = z.int('Enter an amount.').min(0).max(1e12, 'This amount is too large.');
export const PositiveAmount = z
  .int('Enter an amount.')
  .min(1, 'Enter an amount greater than 0.')
  .max(1e12, 'This amount is too large.');

export const Tax = z.object({
  percent: z
    .number('Enter a percentage.')
    .min(0)
    .max(100)
    .refine((percent) => Number(percent.toFixed(3)) === percent, 'Use at most three decimals.'),
  included: z.boolean().describe('Whether the price already holds the tax.'),
});
export type Tax = z.infer<typeof Tax>;
export const NO_TAX: Tax = { percent: 0, included: true };

/** `amount * part / whole`, exactly, rounded half up. */
export const shareOf = (amount: number, part: number, whole: number) =>
  Number((2n * BigInt(amount) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));

const HUNDRED_PERCENT = 100_000;

export function withTax(price: number, { percent, included }: Tax) {
  const rate = Math.round(percent * 1000);
  const tax = shareOf(price, rate, HUNDRED_PERCENT + (included ? rate : 0));
  const total = included ? price : price + tax;
  return { net: total - tax, tax, total };
}

export const sumOf = <Key extends string>(items: readonly Record<Key, number>[], key: Key) =>
  items.reduce((sum, item) => sum + item[key], 0);

/** As a spreadsheet wants it: `-1234.50`. */
export const toDecimal = (amount: number, currency: string) =>
  (amount / 10 ** decimalsOf(currency)).toFixed(decimalsOf(currency));

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

/** With no locale, in the device's. */
export function formatMoney(amount: number, currency: string, locale?: string) {
  const digits = decimalsOf(currency);
  const key = currency + (locale ?? '');
  let formatter = formatters.get(key);
  if (!formatter) {
    const decimals = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    formatter = new Intl.NumberFormat(locale, { style: 'currency', currency, ...decimals });
    formatters.set(key, formatter);
  }
  return formatter.format(amount / 10 ** digits);
}

/** Thousands in threes, or the Indian way. */
const GROUPED = /^[1-9]\d{0,2}([.,])(?:\d{2,3}\1)*\d{3}$/;

/** Reads an amount however its writer separates thousands and decimals. What could mean two things is asked about. */
export function parseAmount(typed: string, currency: string): { amount: number } | { problem: string } {
  const digits = decimalsOf(currency);
  const text = typed
    .toUpperCase()
    .replace(currency, '')
    .replace(/[\s'’\p{Sc}]/gu, '');
  const minorUnits = (whole: string, fraction = '') =>
    Number(whole.replace(/\D/g, '') + fraction.padEnd(digits, '0'));

  const readings = /^\d+$/.test(text) || GROUPED.test(text) ? [minorUnits(text)] : [];
  const [, whole = '', mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const isWhole = /^\d*$/.test(whole) || (GROUPED.test(whole) && !whole.includes(mark ?? ''));
  if (mark && isWhole && whole + fraction !== '' && fraction.length <= digits)
    readings.push(minorUnits(whole, fraction));

  const [amount, other] = readings;
  if (amount === undefined)
    return { problem: `Enter an amount such as ${toDecimal(1250 * 10 ** digits, currency)}.` };
  if (other === undefined) return { amount };
  return { problem: `This can be read in two ways. Type ${whole + fraction}, or else 0${text}.` };
}
