import { holdsValuesOf } from '@rollbook/contract/fields';
import { changingField, deletingField, lockMembership } from '#features/members';
import { conflict, invalid, job, rowLimit, type Tx } from '#platform';
import { saveListing } from './directory/listing';
import { loadSubject } from './queries';

const PROFILES_A_JOB = 100;

async function relist(tx: Tx, { membershipId }: { membershipId: string }) {
  await lockMembership(tx, membershipId);
  const hasProfile = await tx.db
    .selectFrom('profiles')
    .select('listed')
    .where('membershipId', '=', membershipId)
    .executeTakeFirst();
  if (hasProfile) await saveListing(tx, await loadSubject(tx, membershipId));
}

export const relistProfiles = job(
  'list profiles again',
  {},
  (ctx, { people }: { people: { membershipId: string }[] }) =>
    ctx.transaction(async (tx) => {
      for (const person of people) await relist(tx, person);
    }),
);

/** Staff learn no more than this: a count, or a word on one option, would tell them about hidden values. */
const isInUse = ({ db }: Tx, fieldId: string) =>
  db
    .selectFrom('profileValues')
    .select('fieldId')
    .where('fieldId', '=', fieldId)
    .where('parts', 'is not', null)
    .limit(rowLimit(1))
    .executeTakeFirst();

export const reactions = [
  changingField.handle(async (tx, { before, after }) => {
    if (
      before.scope === 'profile' &&
      !holdsValuesOf(after.kind, before.kind) &&
      (await isInUse(tx, before.id))
    )
      throw invalid({ kind: 'Members have filled this in, so its kind must stay. Add a new field instead.' });
  }),

  deletingField.handle(async (tx, { field, withValues }) => {
    if (field.scope !== 'profile') return;
    if (!withValues && (await isInUse(tx, field.id)))
      throw conflict(`${field.label} is filled in on members’ profiles.`);
    const holders = await tx.db
      .deleteFrom('profileValues')
      .where('fieldId', '=', field.id)
      .returning('membershipId')
      .execute();
    while (holders.length > 0)
      await relistProfiles.enqueue(tx, { people: holders.splice(0, PROFILES_A_JOB) });
  }),
];
