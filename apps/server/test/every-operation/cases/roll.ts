import { chapters } from '@rollbook/contract/chapters';
import { numbering } from '@rollbook/contract/numbering';
import { roll } from '@rollbook/contract/roll';
import { newId } from '#platform';
import { times } from '#test';
import { STAFF } from '../personas';

const OFFICE = ['owner', 'membership'];
const KEEPERS = [...OFFICE, 'officer'];
const aList = (view = {}) => ({ name: crypto.randomUUID(), view });
const aSelection = async ({ guild }) => ({ ids: [await guild.record()] });

/** The caller's own, where they can have one. */
async function aRun({ guild, owner }, caller) {
  const id = newId();
  const membershipId = (await caller.send(roll.runs)).status === 200 ? caller.id : owner.id;
  const run = {
    id,
    membershipId,
    title: 'Invite',
    state: 'stopped',
    total: 1,
    done: 0,
    skipped: 0,
    reachedId: '',
  };
  await guild.transaction(({ db }) => db.insertInto('bulkRuns').values(run).execute());
  return { id };
}

export const cases = [
  { operation: roll.choices, allowed: KEEPERS },
  {
    operation: roll.count,
    allowed: KEEPERS,
    input: () => ({ status: 'active', fields: 'permit:filled:yes' }),
  },
  { operation: roll.rememberColumns, allowed: KEEPERS, input: () => ({ columns: 'number,email' }) },
  { operation: roll.lists, allowed: KEEPERS },
  { operation: roll.saveList, allowed: KEEPERS, input: () => aList() },
  { operation: roll.deleteList, allowed: OFFICE, input: ({ owner }) => owner.call(roll.saveList, aList()) },
  {
    operation: roll.assignChapter,
    allowed: KEEPERS,
    input: async (world) => ({ selection: await aSelection(world), chapterId: world.officersChapterId }),
  },
  {
    operation: roll.fillField,
    allowed: KEEPERS,
    input: async (world) => ({ selection: await aSelection(world), fieldId: 'permit', value: 'L-2' }),
  },
  { operation: roll.runs, allowed: STAFF },
  { operation: roll.stopRun, allowed: STAFF, input: aRun },
  { operation: roll.dismissRun, allowed: STAFF, input: aRun },

  ...Object.values(chapters).map((operation) => ({
    operation,
    allowed: OFFICE,
    input: async ({ guild }) => ({ id: await guild.chapter(), name: crypto.randomUUID(), intoId: null }),
  })),
  ...Object.values(numbering).map((operation) => ({
    operation,
    allowed: OFFICE,
    input: () => ({ prefix: crypto.randomUUID().slice(0, 8), digits: 4, next: 1 }),
  })),
];

export const seed = ({ owner, secret }) =>
  owner.call(roll.saveList, aList({ q: secret('searched', OFFICE) }));

export const grow = ({ owner }, rows) => times(rows, () => owner.call(roll.saveList, aList()));
