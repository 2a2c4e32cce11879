import { isDeepStrictEqual } from 'node:util';
import { YEAR_MARK, type NumberPattern } from '@rollbook/contract/numbering';
import { found, invalid, type Member, type Reader, type Tx } from '#platform';
import { withinReach } from '../access';
import { patternOfRoll } from './pattern-of';

const AT_FIRST = { prefix: '', digits: 5, last: 0 };
const MAX_TRIED_AT_ONCE = 5000;

const toPattern = ({ prefix, digits, last }: typeof AT_FIRST): NumberPattern => ({
  prefix,
  digits,
  next: last + 1,
});

/** Until a pattern is chosen or used, numbers go on from those that an import or the office has brought. */
const inForce = async (ctx: Reader, stored: NumberPattern, arriving: (string | null)[] = []) =>
  (isDeepStrictEqual(stored, toPattern(AT_FIRST)) && (await patternOfRoll(ctx, arriving))) || stored;

export const getPattern = async (ctx: Reader) =>
  inForce(ctx, toPattern((await ctx.db.selectFrom('numbering').selectAll().executeTakeFirst()) ?? AT_FIRST));

export const spellNumber = (
  { today }: Reader,
  { prefix, digits }: Omit<NumberPattern, 'next'>,
  serial: string | number,
) => prefix.replaceAll(YEAR_MARK, today.slice(0, 4)) + String(serial).padStart(digits, '0');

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

async function takenOf({ db }: Reader, numbers: string[]) {
  const holders = db.selectFrom('memberships').select('number').where('number', 'in', numbers);
  return new Set(numbers.length > 0 ? (await holders.execute()).map(({ number }) => number) : []);
}

/** Numbers given by hand or by an import are passed over, in longer and longer strides. */
async function firstFree(
  ctx: Reader,
  { next, ...pattern }: NumberPattern,
  count: number,
  spoken = new Set<unknown>(),
) {
  const free = [];
  for (
    let length = count;
    free.length < count;
    next += length, length = Math.min(length * 10, MAX_TRIED_AT_ONCE)
  ) {
    const numbers = Array.from({ length }, (_, index) => spellNumber(ctx, pattern, next + index));
    const taken = await takenOf(ctx, numbers);
    for (const [index, number] of numbers.entries())
      if (!taken.has(number) && !spoken.has(number)) free.push({ number, serial: next + index });
  }
  return free.slice(0, count);
}

export const previewPattern = async (ctx: Reader, pattern: NumberPattern) => ({
  numbers: (await firstFree(ctx, pattern, 3)).map(({ number }) => number),
});

export const nextNumber = async (tx: Tx) => found((await settleNumbers(tx, [null]))[0]);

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
  const free = found((await firstFree(tx, await inForce(tx, pattern), 1))[0]);
  throw invalid({
    [input]: `${known?.name ?? 'Someone else'} already has this number. The next free one is ${free.number}.`,
  });
}

/** Gives each of many people the number they bring or, where they bring none or it is taken, the next free one. */
export async function settleNumbers(tx: Tx, brought: (string | null)[]) {
  const stored = await lockPattern(tx);
  const taken = await takenOf(
    tx,
    brought.filter((number) => number !== null),
  );
  const kept = brought.map((number) => (number && !taken.has(number) ? number : null));
  const pattern = kept.includes(null) ? await inForce(tx, stored, kept) : stored;
  const free = await firstFree(tx, pattern, kept.filter((number) => !number).length, new Set(kept));
  const last = free.at(-1)?.serial;
  if (last)
    await tx.db
      .updateTable('numbering')
      .set({ prefix: pattern.prefix, digits: pattern.digits, last })
      .execute();
  return kept.map((number) => number ?? found(free.shift()).number);
}
