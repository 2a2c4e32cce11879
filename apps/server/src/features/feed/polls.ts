import type { PostContent } from '@rollbook/contract/feed';
import { invalid } from '#platform';
import type { PostRow } from './tables';

/** The poll that a post has after being written or edited. Its options freeze at the first vote. */
export function revisePoll(
  before: PostRow['poll'],
  wanted: PostContent['poll'],
  now: string,
): PostRow['poll'] {
  const hasVotes = before?.options.some(({ votes }) => votes > 0);
  if (
    before &&
    hasVotes &&
    before.options.map(({ text }) => text).join('\n') !== wanted?.options.join('\n')
  ) {
    throw invalid({ 'poll.options': 'The options cannot change once someone has voted.' });
  }
  if (!wanted) return null;
  if (wanted.closesAt !== before?.closesAt && wanted.closesAt <= now)
    throw invalid({ 'poll.closesAt': 'Choose a closing date that is still to come.' });
  return {
    closesAt: wanted.closesAt,
    options: before && hasVotes ? before.options : wanted.options.map((text) => ({ text, votes: 0 })),
  };
}
