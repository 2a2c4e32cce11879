import { hash } from 'node:crypto';
import type { MemberRecord, OwnRecord } from '@rollbook/contract/records';
import { forbidden, found, type Member, type Reader, type Tx } from '#platform';
import { permissionsOver, withinReach } from '../access';
import { fieldsOf } from '../fields/definitions';
import { readValues } from '../fields/values';
import { getMember } from '../queries';
import { dayOrNull } from '../status';
import type { MembershipRow } from '../tables';

const selectRecord = ({ db }: Reader, id: string) =>
  db.selectFrom('memberships').selectAll().where('id', '=', id);

export async function withValues(ctx: Reader, row: MembershipRow): Promise<OwnRecord> {
  const { name, email, phone, address, number, categoryId, chapterId, joinedOn } = row;
  const fields = await fieldsOf(ctx, 'record');
  const values = (await readValues(ctx, fields, [row.id]))(row.id);
  // A digest and not a counter, so that no writer has to remember to move it on.
  const details = JSON.stringify([
    name,
    email,
    phone,
    address,
    number,
    categoryId,
    chapterId,
    joinedOn,
    values,
  ]);
  return { name, email, phone, address, fields, values, version: hash('sha256', details, 'base64url') };
}

export const ownRecordOf = async (ctx: Reader, id: string) =>
  withValues(ctx, found(await selectRecord(ctx, id).executeTakeFirst()));

export async function getRecord(ctx: Reader<Member>, { id }: { id: string }): Promise<MemberRecord> {
  const entry = await getMember(ctx, { id });
  const row = found(await selectRecord(ctx, id).executeTakeFirst());
  const terms = await ctx.db
    .selectFrom('terms')
    .innerJoin('categories', 'categories.id', 'terms.categoryId')
    .select(['terms.id', 'startsOn', 'endsOn', 'name as category'])
    .where('membershipId', '=', id)
    .orderBy('startsOn', 'desc')
    .execute();
  return {
    ...entry,
    ...(await withValues(ctx, row)),
    categoryId: row.categoryId,
    chapterId: row.chapterId,
    terms: terms.map((term) => ({ ...term, endsOn: dayOrNull(term.endsOn) })),
    can: { ...entry.can, ...permissionsOver(ctx.actor, row) },
  };
}

/** Locks a record within the actor's chapters, if they may do this to it. */
export async function lockRecord(tx: Tx<Member>, id: string, deed: keyof ReturnType<typeof permissionsOver>) {
  const row = found(
    await selectRecord(tx, id).where(withinReach(tx.actor, 'membership')).forNoKeyUpdate().executeTakeFirst(),
  );
  if (!permissionsOver(tx.actor, row)[deed]) throw forbidden(REFUSALS[deed]);
  return row;
}

const REFUSALS = {
  edit: 'This person has deleted their account, so nothing more is kept about them.',
  changeStanding:
    'Only a present member has a number, category and terms to change, and only an owner changes their own.',
  admit: 'Only a guest or a former member can be admitted by hand, and only an owner admits themselves.',
  recordResignation:
    'Only a present member can resign. An owner records it for staff, and nobody for themselves.',
  recordDeath: 'A death is recorded once. An owner records it for staff, and nobody for themselves.',
  takeBackDeparture: 'There is no resignation or death here that you can take back.',
};
