import type { FieldValue } from '@rollbook/contract/fields';
import { TARGET_NAMES, type imports } from '@rollbook/contract/imports';
import type { MemberField } from '@rollbook/contract/member-fields';
import type { Input } from '@rollbook/contract/operation';
import type { PageInput } from '@rollbook/contract/schemas';
import {
  dayOrNull,
  FOR_LIFE,
  pageOfRoll,
  sendTable,
  statusOn,
  tableOf,
  type Columns,
} from '#features/members';
import {
  everyPage,
  readPage,
  toPlainNumber,
  type Cell,
  type Context,
  type Member,
  type RequestContext,
} from '#platform';
import { statusWordOf } from './plan/describe';
import { headerOfField } from './read/columns';
import { readListed, type Listed } from './records';
import { surroundingsOf, type Surroundings } from './surroundings';

// The roll in the words that the importer reads back.

const isOptedOut = ({ optOuts }: Listed) => optOuts.includes('announcements');

function cellOf({ kind }: MemberField, value: FieldValue | undefined): Cell {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return { decimal: toPlainNumber(value) };
  return Array.isArray(value) ? value.join('\n') : value && kind === 'date' ? { day: value } : value;
}

const columnsOf = ({ fields, today }: Surroundings, readerId?: string): Columns<Listed> => ({
  [TARGET_NAMES.number]: ({ number }) => number,
  [TARGET_NAMES.name]: ({ name }) => name,
  [TARGET_NAMES.email]: ({ email }) => email,
  [TARGET_NAMES.phone]: ({ phone }) => phone,
  [TARGET_NAMES.address]: ({ address }) => address,
  [TARGET_NAMES.category]: ({ category }) => category,
  [TARGET_NAMES.chapter]: ({ chapter }) => chapter,
  [TARGET_NAMES.status]: (person) => statusWordOf(today, person),
  [TARGET_NAMES.joinedOn]: ({ joinedOn: day }) => day && { day },
  [TARGET_NAMES.expiresOn]: ({ expiresOn: day }) => (day === FOR_LIFE ? 'Never' : day && { day }),
  [TARGET_NAMES.optedOut]: (person) => (isOptedOut(person) ? 'Yes' : 'No'),
  // Notes never reach the person they are about.
  [TARGET_NAMES.notes]: ({ id, notes }) => (id === readerId ? '' : notes.join('\n\n')),
  ...Object.fromEntries(
    fields.map((field) => [headerOfField(field), ({ values }: Listed) => cellOf(field, values[field.id])]),
  ),
});

/** A roll that fits one page is not worth a thread. */
const readerOf = (ctx: Context, { after }: PageInput) => (after ? ctx.aside() : ctx);

export async function exportRoll(ctx: RequestContext<Member>, input: Input<typeof imports.exportRoll>) {
  const around = await surroundingsOf(ctx, ctx.actor);
  const list = (page: PageInput) =>
    pageOfRoll(ctx, { ...input, ...page }, (ids) => readListed(readerOf(ctx, page), around, ids));
  // A refusal must come before the first byte.
  await list({ limit: 1 });
  return sendTable(ctx, 'Members', input.format, tableOf(columnsOf(around, ctx.actor.membership.id), list));
}

/** Everyone on record, the oldest record first, as a table and as objects. */
export async function wholeRoll(ctx: Context<Member>) {
  const around = await surroundingsOf(ctx, ctx.actor);
  async function list(page: PageInput) {
    const { items, next } = await readPage(ctx.db.selectFrom('memberships').select('id'), page, {
      order: ['id'],
    });
    const people =
      items.length > 0
        ? await readListed(
            readerOf(ctx, page),
            around,
            items.map(({ id }) => id),
          )
        : [];
    return { items: people.sort((a, b) => (a.id < b.id ? -1 : 1)), next };
  }
  const toObject = (person: Listed) => {
    const { number, name, email, phone, address, category, chapter, departure, notes, values } = person;
    return {
      ...{ number, name, email, category, chapter },
      status: statusOn(around.today, person),
      joinedOn: dayOrNull(person.joinedOn),
      expiresAt: dayOrNull(person.expiresOn),
      ...{ phone, address, departure, optedOut: isOptedOut(person), notes },
      fields: Object.fromEntries(around.fields.map(({ id, label }) => [label, values[id]])),
    };
  };
  async function* objects() {
    for await (const people of everyPage((after) => list({ limit: 500, after }))) yield people.map(toObject);
  }
  return { table: () => tableOf(columnsOf(around), list), objects };
}
