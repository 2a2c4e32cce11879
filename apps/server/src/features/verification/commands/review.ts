import { conflict, forbidden, found, type Member, type Tx } from '#platform';
import { permissions } from '../access';
import { verificationOf } from '../queries';
import { selectPerson } from '../queue';
import { moveTo } from './move-to';

const REFUSALS = {
  ask: 'Only someone who is on the roll, and has no open request, can be asked.',
  withdraw: 'No request is waiting for this member.',
  decide: 'This is not waiting for a decision. Someone else may have made it.',
};

async function lockFor(tx: Tx<Member>, deed: keyof typeof REFUSALS, id: string) {
  const person = found(await selectPerson(tx, id).forNoKeyUpdate().executeTakeFirst());
  const row = await verificationOf(tx, id);
  if (permissions(tx.actor, person, row?.status)[deed]) return row;
  throw deed !== 'ask' && id === tx.actor.membership.id
    ? forbidden('Nobody decides their own verification.')
    : conflict(REFUSALS[deed]);
}

export async function askMember(tx: Tx<Member>, { id, note }: { id: string; note: string }) {
  await lockFor(tx, 'ask', id);
  await moveTo(tx, 'pending', [id], note);
}

export async function withdrawRequest(tx: Tx<Member>, { id }: { id: string }) {
  await lockFor(tx, 'withdraw', id);
  await moveTo(tx, 'withdrawn', [id]);
}

export const decide =
  (outcome: 'verified' | 'failed') =>
  async (tx: Tx<Member>, { id, documentId, note }: { id: string; documentId: string; note?: string }) => {
    if ((await lockFor(tx, 'decide', id))?.documentId !== documentId)
      throw conflict('They have sent another document since. Look at that one first.');
    await moveTo(tx, outcome, [id], note);
  };
