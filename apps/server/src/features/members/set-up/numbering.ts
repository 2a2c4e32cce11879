import { YEAR_MARK, type NumberPattern } from '@rollbook/contract/numbering';
import { invalid, type Member, type Reader, type Tx } from '#platform';
import { withinReach } from '../access';

const AT_FIRST = { prefix: '', digits: 5, last: 0 };
const MAX_TRIED_AT_ONCE = 5000;

const toPattern = ({ prefix, digits, last }: typeof AT_FIRST): NumberPattern => ({
  prefix,
  digits,
  next: last + 1,
});

export const getPattern = async ({ db }: Reader) =>
  toPattern((await db.selectFrom('numbering').selectAll().executeTakeFirst()) ?? AT_FIRST);

/** Whoever gives out a number holds this lock, so no two people get the same one. */
async function lockPattern({ db }: Tx) {
  return toPattern(
    await db
      .insertInto('numbering')
      .values(AT_FIRST)
      .onConflict((existing) =>
        existing.column('communityId').doUpdateSet((eb) => ({ last: eb.ref('numbering.last') })),
      )
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export async function savePattern(tx: Tx, { prefix, digits, next }: NumberPattern) {
  await lockPattern(tx);
  await tx.db
    .updateTable('numbering')
    .set({ prefix, digits, last: next - 1 })
    .execute();
}

/** Numbers given by hand or by an import are passed over, in longer and longer strides. */
async function firstFree({ db, today }: Reader, { prefix, digits, next }: NumberPattern) {
  const start = prefix.replaceAll(YEAR_MARK, today.slice(0, 4));
  for (let length = 1; ; next += length, length = Math.min(length * 10, MAX_TRIED_AT_ONCE)) {
    const numbers = Array.from({ length }, (_, index) => start + String(next + index).padStart(digits, '0'));
    const rows = await db.selectFrom('memberships').select('number').where('number', 'in', numbers).execute();
    const taken = new Set(rows.map(({ number }) => number));
    const number = numbers.find((each) => !taken.has(each));
    if (number) return { number, serial: next + numbers.indexOf(number) };
  }
}

export async function previewPattern(ctx: Reader, pattern: NumberPattern) {
  const numbers = [];
  for (let { next } = pattern; numbers.length < 3;) {
    const { number, serial } = await firstFree(ctx, { ...pattern, next });
    numbers.push(number);
    next = serial + 1;
  }
  return { numbers };
}

export async function nextNumber(tx: Tx) {
  const { number, serial } = await firstFree(tx, await lockPattern(tx));
  await tx.db.updateTable('numbering').set({ last: serial }).execute();
  return number;
}

/** Refuses, beside `input`, a number that someone else has. It names them only to those who may see their record. */
export async function claimNumber(tx: Tx<Member>, membershipId: string, number: string, input: string) {
  const pattern = await lockPattern(tx);
  const holders = tx.db
    .selectFrom('memberships')
    .select('name')
    .where('number', '=', number)
    .where('id', '!=', membershipId);
  if (!(await holders.executeTakeFirst())) return;
  const known = await holders.where(withinReach(tx.actor, 'membership')).executeTakeFirst();
  const free = await firstFree(tx, pattern);
  throw invalid({
    [input]: `${known?.name ?? 'Someone else'} already has this number. The next free one is ${free.number}.`,
  });
}
