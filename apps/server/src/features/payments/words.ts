import { formatMoney } from '@rollbook/contract/money';

/** What the server writes is in English, whatever machine it runs on. */
export const spellMoney = (amount: number, { currency }: { currency: string }) =>
  formatMoney(amount, currency, 'en');
