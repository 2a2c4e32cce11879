import { Kind } from '@rollbook/contract/channels';
import type { FieldValues } from '@rollbook/contract/fields';
import { grantCredits } from '#features/credits';
import { adoptRenewalBills } from '#features/dues';
import {
  createCategory,
  createChapter,
  createMemberships,
  emailReplaced,
  followTerms,
  FOR_LIFE,
  lastDayOfGrace,
  logActivities,
  NO_DAY,
  recordDeparture,
  saveValues,
  settleNumbers,
  updateMembership,
  valueRowsOf,
  type MembershipRow,
} from '#features/members';
import { mailIsAChoice } from '#features/notifications';
import { CARRIED_OVER, carryOverBalances } from '#features/payments';
import { fold, found, insertAll, newId, type Member, type Tx } from '#platform';
import { changesOf } from '../plan/describe';
import { NOBODY, type Details, type Plan } from '../plan/plan';
import type { Known } from '../records';
import type { Surroundings } from '../surroundings';

export const IMPORTED = 'Imported';
const OPTED_OUT_OF = Kind.options.filter((kind) => kind !== 'work' && mailIsAChoice(kind));

export interface Work {
  id: string;
  known: Known;
  plan: Plan;
}

export type Stored = Partial<
  Pick<MembershipRow, Exclude<keyof Details, 'category' | 'chapter'> | 'categoryId' | 'chapterId'>
>;

/** What an undo needs of a record that was there before: what it held, and what the import made of that. */
export interface Before {
  was: Stored;
  became: Stored;
  valuesWere: FieldValues;
  valuesBecame: FieldValues;
  termsWere: Known['terms'];
  termsAdded: Known['terms'];
  noteIds: string[];
  optOutsAdded: Kind[];
  isBilled: boolean;
  isCredited: boolean;
}

/** Gives the id of each category and chapter by its name, making those that are missing. */
async function ensureNames(tx: Tx, around: Surroundings, works: Work[]) {
  async function ensure(
    known: Surroundings['chapters'],
    create: typeof createChapter,
    names: (string | null | undefined)[],
  ) {
    const ids = new Map(known.map(({ id, name }) => [fold(name), id]));
    const byName = new Map<string | null | undefined, string | undefined>();
    for (const name of new Set(names)) {
      if (name && !ids.has(fold(name))) ids.set(fold(name), (await create(tx, { name })).id);
      byName.set(name, ids.get(fold(name ?? '')));
    }
    return byName;
  }
  const categories = works.flatMap(({ plan }) =>
    [plan.details, ...plan.terms].map(({ category }) => category),
  );
  return {
    categoryIds: await ensure(around.categories, createCategory, categories),
    chapterIds: await ensure(
      around.chapters,
      createChapter,
      works.map(({ plan }) => plan.details.chapter),
    ),
  };
}

/** Turns plans into rows. */
async function draft(tx: Tx<Member>, around: Surroundings, works: Work[]) {
  const { categoryIds, chapterIds } = await ensureNames(tx, around, works);
  const needing = works.filter(
    ({ plan, known }) => plan.details.number ?? (plan.details.stage === 'admitted' && !known.number),
  );
  const numbers = await settleNumbers(
    tx,
    needing.map(({ plan }) => plan.details.number ?? null),
  );
  for (const [at, { plan }] of needing.entries()) plan.details.number = numbers[at];

  return works.map(({ id: membershipId, known, plan }) => {
    const { category, chapter, ...details } = plan.details;
    const terms = plan.terms.map(({ startsOn, endsOn, ...term }) => {
      const categoryId = found(categoryIds.get(term.category));
      const months = around.plans.find((each) => each.categoryId === categoryId)?.graceMonths;
      const graceEndsOn = endsOn === FOR_LIFE || details.departure ? endsOn : lastDayOfGrace(endsOn, months);
      return { id: newId(), membershipId, categoryId, startsOn, endsOn, graceEndsOn };
    });
    const stored: Stored = details;
    if (category) stored.categoryId = categoryIds.get(category);
    if (chapter) stored.chapterId = chapterIds.get(chapter);
    return {
      membershipId,
      known,
      plan,
      stored,
      terms,
      notes: plan.notes.map((text) => ({
        id: newId(),
        membershipId,
        authorId: tx.actor.membership.id,
        text,
        at: tx.now,
      })),
      optOuts: (plan.optsOut ? OPTED_OUT_OF : [])
        .filter((kind) => !known.optOuts.includes(kind))
        .map((kind) => ({ membershipId, kind, channel: 'email' as const })),
    };
  });
}

type Draft = Awaited<ReturnType<typeof draft>>[number];

/** Carries out a batch of plans, and tells nobody. Gives what an undo needs of each record that changed. */
export async function writePeople(tx: Tx<Member>, around: Surroundings, works: Work[]) {
  const drafts = await draft(tx, around, works);
  const fresh = drafts.filter(({ known }) => known === NOBODY);
  await createMemberships(
    tx,
    fresh.map(({ membershipId: id, stored, plan: { expiresOn }, terms }) => ({
      name: '',
      ...stored,
      id,
      expiresOn,
      graceEndsOn: terms.find(({ endsOn }) => endsOn === expiresOn)?.graceEndsOn ?? NO_DAY,
    })),
  );
  const values = fresh.flatMap(({ membershipId, plan }) =>
    around.fields.flatMap((field) => valueRowsOf(membershipId, field, plan.values[field.id])),
  );
  await insertAll(tx.db, 'recordValues', values);
  await insertAll(
    tx.db,
    'terms',
    drafts.flatMap(({ terms }) => terms),
  );
  await insertAll(
    tx.db,
    'notes',
    drafts.flatMap(({ notes }) => notes),
  );
  await insertAll(
    tx.db,
    'optOuts',
    drafts.flatMap(({ optOuts }) => optOuts),
  );

  const befores = new Map<string, Before>();
  for (const changed of drafts)
    if (changed.known !== NOBODY) befores.set(changed.membershipId, await update(tx, around, changed));

  await grantCredits(
    tx,
    { source: 'import', sourceId: CARRIED_OVER, title: 'Credits earned before' },
    drafts
      .filter(({ plan }) => plan.credits.length > 0)
      .map(({ membershipId, plan }) => ({
        membershipId,
        awards: plan.credits,
        earnedOn: plan.credits[0]?.on ?? tx.today,
      })),
  );
  const owing = drafts.filter(({ plan }) => plan.balance > 0);
  const bills = await carryOverBalances(
    tx,
    owing.map(({ membershipId, plan }) => ({ membershipId, amount: plan.balance })),
  );
  await adoptRenewalBills(
    tx,
    bills.filter((_, at) => owing[at]?.plan.isRenewal),
  );
  await logActivities(
    tx,
    IMPORTED,
    drafts.map(({ membershipId, known, plan }) => ({
      membershipId,
      changes: known === NOBODY ? [] : changesOf(plan, known, around),
    })),
  );
  return befores;
}

async function update(
  tx: Tx,
  around: Surroundings,
  { membershipId, known, plan, stored, terms, notes, optOuts }: Draft,
): Promise<Before> {
  const { departure, ...columns } = stored;
  const fields = around.fields.filter(({ id }) => Object.hasOwn(plan.values, id));
  if (Object.keys(columns).length > 0) await updateMembership(tx, membershipId, columns);
  if (stored.email) await emailReplaced.publish(tx, { membershipId });
  if (terms.length > 0) await followTerms(tx, membershipId);
  if (departure) await recordDeparture(tx, membershipId, departure);
  await saveValues(tx, [membershipId], { fields, values: plan.values });
  return {
    was: Object.fromEntries(Object.keys(stored).map((key) => [key, known[key as keyof Stored]])),
    became: stored,
    valuesWere: Object.fromEntries(fields.map(({ id }) => [id, known.values[id]])),
    valuesBecame: plan.values,
    termsWere: departure ? known.terms : [],
    termsAdded: terms,
    noteIds: notes.map(({ id }) => id),
    optOutsAdded: optOuts.map(({ kind }) => kind),
    isBilled: plan.balance > 0,
    isCredited: plan.credits.length > 0,
  };
}
