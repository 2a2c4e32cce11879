import type { feed } from '@rollbook/contract/feed';
import type { Input } from '@rollbook/contract/operation';
import { conflict, invalid, type Member, type Tx } from '#platform';
import { lockPost } from './write-post';

export async function vote(tx: Tx<Member>, { id, option }: Input<typeof feed.vote>) {
  const { poll } = (await lockPost(tx, id)).post;
  if (!poll?.options[option]) throw invalid({ option: 'The post has no such option.' });
  if (poll.closesAt <= tx.now) throw conflict('This poll has closed.');

  const key = { postId: id, voterId: tx.actor.membership.id };
  const old = await tx.db
    .deleteFrom('pollVotes')
    .where((eb) => eb.and(key))
    .returning('option')
    .executeTakeFirst();
  await tx.db
    .insertInto('pollVotes')
    .values({ ...key, option })
    .execute();
  const options = poll.options.map(({ text, votes }, index) => ({
    text,
    votes: votes + Number(index === option) - Number(index === old?.option),
  }));
  await tx.db
    .updateTable('posts')
    .set({ poll: { ...poll, options } })
    .where('id', '=', id)
    .execute();
}
