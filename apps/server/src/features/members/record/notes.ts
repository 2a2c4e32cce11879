import type { members } from '@rollbook/contract/members';
import type { Input } from '@rollbook/contract/operation';
import { newId, readPage, type Member, type Reader, type Tx } from '#platform';
import { getMember } from '../queries';

export async function listNotes(ctx: Reader<Member>, input: Input<typeof members.notes>) {
  const { id } = await getMember(ctx, input);
  const notes = ctx.db
    .selectFrom('notes')
    .innerJoin('memberships as author', 'author.id', 'notes.authorId')
    .select(['notes.id', 'text', 'at', 'author.name as author'])
    .where('membershipId', '=', id)
    // Notes never reach the person they are about, even one who is staff.
    .where('membershipId', '!=', ctx.actor.membership.id);
  return readPage(notes, input, { order: ['notes.id'], descending: true });
}

export async function addNote(tx: Tx<Member>, input: Input<typeof members.addNote>) {
  const member = await getMember(tx, input);
  const id = newId();
  await tx.db
    .insertInto('notes')
    .values({ id, membershipId: member.id, authorId: tx.actor.membership.id, text: input.text, at: tx.now })
    .execute();
  return { id };
}
