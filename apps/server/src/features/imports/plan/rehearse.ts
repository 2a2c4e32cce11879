import { setImmediate } from 'node:timers/promises';
import {
  Obstacle,
  Remark,
  REMARKS,
  type ImportSettings,
  type Outcome,
  type Summary,
} from '@rollbook/contract/imports';
import type { Updateable } from 'kysely';
import { fold, insertAll, newId, Refusal, type Context, type Member, type Tables, type Tx } from '#platform';
import { Fault, merge, type Person } from '../read/person';
import { readList } from '../read/read-list';
import { cellsOf, type KeptRow } from '../read/rows-by-person';
import { readKnown } from '../records';
import { surroundingsOf, type Surroundings } from '../surroundings';
import type { ImportRow, StagedRow } from '../tables';
import { changesOf } from './describe';
import { matcher } from './match';
import { NOBODY, obstacleTo, planFor, type Plan } from './plan';

const PEOPLE_AT_ONCE = { inServer: 250, apart: 4000 };

type List = Awaited<ReturnType<typeof readList>>;
type Verdict = Omit<StagedRow, 'communityId' | 'round' | 'position' | 'before' | 'keptBecause'>;

/** Says whether this is still the import's latest rehearsal. */
async function note({ db }: Tx, { id, round }: ImportRow, changes: Updateable<Tables['imports']>) {
  const current = db
    .updateTable('imports')
    .set(changes)
    .where((eb) => eb.and({ id, round, state: 'rehearsing' }));
  return (await current.returning('id').executeTakeFirst()) !== undefined;
}

/** Reads a file, and stages what it would do to each person. It changes nothing on the roll. */
export async function rehearse(ctx: Context<Member>, row: ImportRow, bytes: Buffer) {
  const around = await surroundingsOf(ctx, ctx.actor);
  let list: List | undefined;
  try {
    list = await readList(bytes, row.settings, around);
    const newFields = list.settle();
    const summary = await stage(ctx, row, list, { ...around, fields: [...around.fields, ...newFields] });
    const outcome = {
      survey: list.survey,
      newFields,
      summary: summary && { ...summary, newFields: newFields.map(({ label }) => label) },
    };
    await ctx.transaction((tx) => note(tx, row, { state: 'ready', ...outcome }));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const obstacle = Obstacle.parse({
      about: Object.keys(error.fields ?? {})[0] ?? 'file',
      message: error.message,
    });
    await ctx.transaction((tx) =>
      note(tx, row, { state: 'blocked', obstacle, survey: list?.survey ?? null }),
    );
  }
}

async function stage(ctx: Context, row: ImportRow, list: List, around: Surroundings) {
  const groups = list.people.finish();
  const tally = new Tally(around);
  const judge = judging(ctx, list, row.settings, around, tally);
  let staged = 0;
  while (groups.length > 0) {
    const verdicts = await judge(groups.splice(0, PEOPLE_AT_ONCE[ctx.isServing ? 'inServer' : 'apart']));
    const rows = verdicts.map((verdict) => Object.assign(verdict, { round: row.round, position: staged++ }));
    for (const { outcome } of verdicts) tally.counts[outcome]++;
    const isCurrent = await ctx.transaction(async (tx) => {
      const goesOn = await note(tx, row, { done: staged, total: staged + groups.length });
      if (goesOn) await insertAll(tx.db, 'importRows', rows);
      return goesOn;
    });
    if (!isCurrent) return null;
    await setImmediate();
  }
  return tally.summary();
}

function judging(ctx: Context, list: List, settings: ImportSettings, around: Surroundings, tally: Tally) {
  const match = matcher(ctx, list.people.hasNumber);

  return async (groups: KeptRow[][]) => {
    const verdicts: Verdict[] = [];
    function refuse(row: KeptRow, cause: string, membershipId: string | null = null) {
      const cells = cellsOf(row);
      const name = cells.filter(Boolean).slice(0, 3).join(', ').slice(0, 120).toWellFormed();
      const outcome = 'refused';
      verdicts.push({
        line: row.line,
        outcome,
        membershipId,
        name,
        notes: [cause],
        isRemarked: false,
        person: null,
        changes: null,
        cells,
      });
      return [];
    }

    const people: { person: Person; rows: KeptRow[]; line: number }[] = [];
    for (const group of groups) {
      const good = group.flatMap((row) => {
        if (row.clashesWith)
          return refuse(
            row,
            `Row ${row.clashesWith} has the same number, with another name and e-mail address.`,
          );
        const person = list.read(cellsOf(row));
        return person instanceof Fault ? refuse(row, person.message) : { row, person };
      });
      if (good[0])
        people.push({
          person: merge(good.map(({ person }) => person)),
          rows: good.map(({ row }) => row),
          line: good[0].row.line,
        });
    }

    const matches = await match(people.map(({ person }) => person));
    const records = new Map(
      (
        await readKnown(
          ctx,
          around,
          matches.flatMap(({ id }) => id ?? []),
        )
      ).map((known) => [known.id, known]),
    );
    for (const [at, { person, rows, line }] of people.entries()) {
      const { id, refusal, lookalike } = matches[at] ?? {};
      const known = records.get(id ?? '') ?? NOBODY;
      const plan = planFor(person, known, settings, around);
      const cause = refusal ?? obstacleTo(plan, known, around);
      if (cause) {
        for (const row of rows) refuse(row, cause, id);
        continue;
      }
      const sharedWith = id ? line : (list.people.firstLineOf(person.email) ?? line);
      const twin = lookalike ?? (sharedWith < line && `row ${sharedWith}, which has the same e-mail address`);
      const notes = [
        ...plan.remarks.map((remark) => REMARKS[remark]),
        ...(twin ? [`${REMARKS.duplicate} of ${twin}`] : []),
      ];
      tally.add(plan, twin ? [...plan.remarks, 'duplicate'] : plan.remarks);
      const outcome = !id ? 'created' : plan.isIdle ? 'unchanged' : 'updated';
      verdicts.push({
        line,
        outcome,
        membershipId: id ?? newId(),
        name: plan.details.name ?? known.name,
        notes,
        isRemarked: notes.length > 0,
        person: outcome === 'unchanged' ? null : person,
        changes: outcome === 'updated' ? changesOf(plan, known, around) : null,
        cells: null,
      });
    }
    return verdicts;
  };
}

class Tally {
  readonly counts: Record<Outcome, number> = { created: 0, updated: 0, unchanged: 0, refused: 0 };
  readonly #remarks = new Map<Remark, number>();
  readonly #named = { categories: new Set<string>(), chapters: new Set<string>() };
  #owed = 0;

  constructor(private readonly around: Surroundings) {}

  add({ details, terms, balance }: Plan, remarks: Remark[]) {
    for (const remark of remarks) this.#remarks.set(remark, (this.#remarks.get(remark) ?? 0) + 1);
    for (const { category } of [details, ...terms]) if (category) this.#named.categories.add(category);
    if (details.chapter) this.#named.chapters.add(details.chapter);
    this.#owed += balance;
  }

  summary(): Omit<Summary, 'newFields'> {
    const unknown = (kind: 'categories' | 'chapters') =>
      [...this.#named[kind]].filter(
        (name) => !this.around[kind].some((known) => fold(known.name) === fold(name)),
      );
    return {
      counts: this.counts,
      remarks: Remark.options
        .map((remark) => ({ remark, people: this.#remarks.get(remark) ?? 0 }))
        .filter(({ people }) => people > 0),
      newCategories: unknown('categories'),
      newChapters: unknown('chapters'),
      owed: this.#owed,
    };
  }
}
