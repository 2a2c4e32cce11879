import type { books, MoneySettings } from '@rollbook/contract/books';
import { parseDay } from '@rollbook/contract/calendar';
import { toDecimal } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import { ENTRY_NAMES } from '@rollbook/contract/payments';
import { sendTable } from '#features/members';
import {
  everyBatch,
  remembered,
  unindexed,
  type Cell,
  type Member,
  type Reader,
  type RequestContext,
} from '#platform';
import { getBooks } from '../books';
import { postingsOf } from './postings';

type Request = Input<typeof books.journal>;

interface Line {
  journal: string;
  narration: string;
  on: string;
  account: MoneySettings['accounts']['tax'];
  description: string;
  name: string;
  amount: number;
  currency: string;
}

const money = (amount: number, currency: string): Cell => ({ decimal: toDecimal(amount, currency) });

/** The one spelling that Xero reads alike in every country. */
const spellForXero = remembered((day: string) => parseDay(day).toFormat('d MMM y', { locale: 'en' }));

const FORMATS = {
  quickbooks: {
    header: ['Journal No.', 'Journal Date', 'Account Name', 'Description', 'Debits', 'Credits', 'Name'],
    cells: ({ journal, on, account, narration, description, amount, currency, name }: Line) => [
      journal,
      on,
      account.name,
      `${narration}: ${description}`,
      amount > 0 ? money(amount, currency) : null,
      amount < 0 ? money(-amount, currency) : null,
      name,
    ],
  },
  xero: {
    header: ['*Narration', '*Date', 'Description', '*AccountCode', '*TaxRate', '*Amount'],
    cells: (line: Line, { xeroTaxRate }: MoneySettings) => [
      line.narration,
      spellForXero(line.on),
      line.description,
      line.account.code,
      xeroTaxRate,
      money(line.amount, line.currency),
    ],
  },
};

async function* rowsOf(ctx: Reader, { from, to, format }: Request, settings: MoneySettings) {
  const { header, cells } = FORMATS[format];
  const entries = ctx.db
    .selectFrom('entries')
    .innerJoin('bills', 'bills.id', 'entries.billId')
    .select(['entries.id', 'kind', 'amount', 'entries.tax', 'on', 'method'])
    .select(['number', 'payerName', 'purpose', 'title', 'currency', 'coversFrom', 'coversTo'])
    .where('on', '>=', from)
    .where('on', '<=', to)
    .$if(settings.basis === 'cash', (all) => all.where(unindexed('method'), 'is not', null));

  yield [[...header, 'Service From', 'Service To']];
  for await (const page of everyBatch(entries, ['on', 'entries.id']))
    yield page.flatMap((entry) =>
      postingsOf(entry, settings.basis)
        .filter(([, amount]) => amount !== 0)
        .map(([account, amount]) => {
          const line = {
            journal: `${entry.number}-${entry.id.slice(-8)}`,
            narration:
              entry.kind === 'bill'
                ? `Bill ${entry.number}`
                : `${ENTRY_NAMES[entry.kind]}, bill ${entry.number}`,
            on: entry.on,
            account: settings.accounts[account],
            description: `${entry.payerName}, ${entry.title}`,
            // QuickBooks wants a name on what is owed, and refuses elsewhere any name that it does not know.
            name: account === 'receivable' ? entry.payerName : '',
            amount,
            currency: entry.currency,
          };
          return [...cells(line, settings), entry.coversFrom, entry.coversTo];
        }),
    );
}

export async function downloadJournal(ctx: RequestContext<Member>, request: Request) {
  return sendTable(
    ctx,
    `Journal from ${request.from} to ${request.to}, made`,
    'csv',
    rowsOf(ctx, request, await getBooks(ctx)),
  );
}
