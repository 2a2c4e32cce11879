import { memberFields } from '@rollbook/contract/member-fields';
import { members } from '@rollbook/contract/members';
import { records } from '@rollbook/contract/records';
import { roll } from '@rollbook/contract/roll';

export const addField = ({ owner }, id, kind, more) =>
  owner.call(memberFields.create, { scope: 'record', id, label: id, kind, ...more });

/** Edits a record as it stands, and gives the answer. */
export async function edit(caller, id, changes) {
  const { version } = await caller.call(records.get, { id });
  return caller.send(records.update, { id, version, ...changes });
}

export const namesMatching = async (caller, filter) =>
  (await caller.call(members.list, { ...filter, limit: 100 })).items.map(({ name }) => name);

export const countOf = async (caller, filter) => (await caller.call(roll.count, filter)).count;
export const lastRun = async (caller) => (await caller.call(roll.runs)).items.at(-1);
export const activityOf = async ({ owner }, id) => (await owner.call(members.activity, { id })).items;
