import { formatMoney } from '@rollbook/contract/money';
import { remembered } from '#platform';

/** What the server writes is in English, whatever machine it runs on. */
const inEnglish = remembered((amount: number, currency: string) => formatMoney(amount, currency, 'en'));

export const spellMoney = (amount: number, { currency }: { currency: string }) => inEnglish(amount, currency);
