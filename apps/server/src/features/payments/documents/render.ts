import type { Input } from '@rollbook/contract/operation';
import { METHOD_NAMES, type payments } from '@rollbook/contract/payments';
import { brandForPrint } from '#features/communities';
import { describeDownload } from '#features/files';
import { spellDay } from '#features/members';
import { found, renderPdf, type Context, type Member, type RequestContext } from '#platform';
import { getBooks } from '../books';
import { payUrlOf } from '../cards/links';
import { findVisibleBill } from '../detail';
import { entriesOf } from '../queries';
import { hasPdf } from '../receipts';
import type { BillRow, EntryRow } from '../tables';
import { spellMoney } from '../words';
import { drawDocument, type Contents } from './layout';

async function contentsOfBill(ctx: Context, bill: BillRow): Promise<Contents> {
  const { howToPay, gateway } = await getBooks(ctx);
  const isOpen = bill.state === 'open';
  return {
    heading: 'Bill',
    facts: [
      ['Number', String(bill.number)],
      ['Issued', spellDay(bill.issuedOn)],
      ['Due', spellDay(bill.dueOn)],
    ],
    lines: bill.lines,
    totalName: 'Total',
    standing: isOpen ? `${spellMoney(bill.balance, bill)} to pay` : `This bill is ${bill.state}`,
    note: isOpen ? `${howToPay}\nPlease quote bill ${bill.number}.`.trim() : '',
    payUrl: isOpen && gateway ? payUrlOf(ctx, bill.id) : undefined,
  };
}

function contentsOfEntry(bill: BillRow, { kind, amount, tax, on, method, reference }: EntryRow): Contents {
  const part = {
    description: `Part of bill ${bill.number}: ${bill.title}`,
    taxPercent: found(bill.lines[0]).taxPercent,
    net: tax - amount,
    tax: Math.abs(tax),
    total: -amount,
  };
  const lines = part.total === bill.total && part.tax === bill.tax ? bill.lines : [part];
  if (kind === 'credit')
    return {
      heading: 'Credit note',
      facts: [
        ['Number', reference ?? ''],
        ['Issued', spellDay(on)],
        ['For bill', String(bill.number)],
      ],
      lines,
      totalName: 'Credited',
    };
  return {
    heading: 'Receipt',
    facts: [
      ['For bill', String(bill.number)],
      ['Received', spellDay(on)],
      ['Paid by', METHOD_NAMES[method ?? 'other']],
      ['Reference', reference ?? ''],
    ],
    lines:
      lines[0] === part
        ? [{ ...part, description: `Payment toward bill ${bill.number}: ${bill.title}` }]
        : lines,
    totalName: 'Received',
    standing: 'Thank you',
  };
}

/** A bill as a PDF or, with an entry, that receipt or credit note. */
export async function renderDocument(ctx: Context, bill: BillRow, entry?: EntryRow) {
  const contents = entry ? contentsOfEntry(bill, entry) : await contentsOfBill(ctx, bill);
  const { details: issuer } = await ctx.db
    .selectFrom('letterheads')
    .select('details')
    .where('id', '=', bill.letterheadId)
    .executeTakeFirstOrThrow();
  const brand = await brandForPrint(ctx);
  const title = entry ? `${contents.heading} for bill ${bill.number}` : `Bill ${bill.number}`;
  return {
    filename: `${title}.pdf`,
    content: await renderPdf({ title }, (sheet) => drawDocument(sheet, { ...contents, bill, issuer, brand })),
  };
}

export async function downloadDocument(
  ctx: RequestContext<Member>,
  { id, entryId }: Input<typeof payments.pdf>,
) {
  const [bill, entries] = [await findVisibleBill(ctx, id), await entriesOf(ctx, id)];
  const entry = entryId
    ? found(entries.find((each) => each.id === entryId && hasPdf(each, entries)))
    : undefined;
  const { filename, content } = await renderDocument(ctx, bill, entry);
  describeDownload(ctx, { name: filename, mime: 'application/pdf' });
  return content;
}
