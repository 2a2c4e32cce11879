import { feed, type Post } from '@rollbook/contract/feed';
import { patchCached, useInstantWrite } from '@/platform/api';
import { Column, dotted, formatCount, formatWhen, ShareBar, Text } from '@/ui';

type PollState = NonNullable<Post['poll']>;

const withVote = (poll: PollState, myVote: number | null): PollState => ({
  ...poll,
  myVote,
  options: poll.options.map(({ text, votes }, index) => ({
    text,
    votes: votes + Number(index === myVote) - Number(index === poll.myVote),
  })),
});

export function Poll({ post: { id, can }, poll }: { post: Post; poll: PollState }) {
  const write = useInstantWrite(feed.vote);
  const total = poll.options.reduce((sum, { votes }) => sum + votes, 0);
  const showsResults = poll.closed || poll.myVote !== null || can.change;

  function vote(option: number) {
    const showing = (mine: number | null) => () =>
      patchCached<Post>(id, (cached) => ({ ...cached, poll: cached.poll && withVote(cached.poll, mine) }));
    write({ id, option }, { show: showing(option), takeBack: showing(poll.myVote) });
  }

  return (
    <Column gap={8}>
      <Column gap={8} role={poll.closed ? 'group' : 'radiogroup'} aria-label="Poll">
        {poll.options.map(({ text, votes }, index) => (
          <ShareBar
            key={index}
            label={text}
            share={showsResults ? votes / (total || 1) : undefined}
            checked={index === poll.myVote}
            onPress={poll.closed ? undefined : () => vote(index)}
          />
        ))}
      </Column>
      <Text variant="small" color="muted">
        {dotted(
          formatCount(total, 'vote'),
          'Anonymous',
          poll.closed ? 'Closed' : `Closes ${formatWhen(poll.closesAt)}`,
        )}
      </Text>
    </Column>
  );
}
