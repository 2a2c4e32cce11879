import type { Input } from '@rollbook/contract/operation';
import type { records } from '@rollbook/contract/records';
import { found, invalid, type Member, type Tx } from '#platform';
import { logActivity } from '../activity-log';
import { recordDeparture } from '../commands/record-departure';
import { updateMembership } from '../commands/save-membership';
import { followTerms, termsOf } from '../commands/terms';
import { listCategories } from '../queries';
import { NO_DAY } from '../status';
import { spellDay } from '../words';
import { lockRecord } from './details';

export async function enterDeparture(tx: Tx<Member>, { id, kind, on }: Input<typeof records.depart>) {
  const { departure, joinedOn } = await lockRecord(
    tx,
    id,
    kind === 'died' ? 'recordDeath' : 'recordResignation',
  );
  if (on > tx.today) throw invalid({ on: 'Choose today or an earlier day.' });
  if (on < joinedOn)
    throw invalid({ on: `They joined on ${spellDay(joinedOn)}. Choose that day or a later one.` });

  const before = { departureBefore: departure, termsBefore: await termsOf(tx, id) };
  await tx.db
    .insertInto('departures')
    .values({ membershipId: id, kind, ...before })
    .onConflict((earlier) => earlier.columns(['communityId', 'membershipId', 'kind']).doUpdateSet(before))
    .execute();
  await recordDeparture(tx, id, kind, on);
}

/** Duties stay ended, since only an owner may give them. */
export async function takeBackDeparture(tx: Tx<Member>, { id }: { id: string }) {
  const person = await lockRecord(tx, id, 'takeBackDeparture');
  const kept = await tx.db
    .deleteFrom('departures')
    .where('membershipId', '=', id)
    .where('kind', '=', person.departure)
    .returningAll()
    .executeTakeFirst();

  const categories = (await listCategories(tx)).items;
  for (const term of kept?.termsBefore ?? []) {
    // Its category may have been merged into another since.
    const categoryId =
      categories.find((category) => category.id === term.categoryId)?.id ?? found(person.categoryId);
    await tx.db
      .insertInto('terms')
      .values({ ...term, categoryId, membershipId: id })
      .onConflict((cutShort) =>
        cutShort
          .columns(['communityId', 'id'])
          .doUpdateSet({ endsOn: term.endsOn, graceEndsOn: term.graceEndsOn }),
      )
      .execute();
  }
  await followTerms(tx, id);
  await updateMembership(tx, id, {
    departure: kept?.departureBefore ?? null,
    stage: person.joinedOn === NO_DAY ? person.stage : 'admitted',
  });
  await logActivity(tx, id, 'Taken back', {
    detail: `The ${person.departure === 'died' ? 'death' : 'resignation'} was recorded by mistake.`,
  });
}
