import { comments, ReactionKind, type Writing } from '@rollbook/contract/comments';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Heart from 'lucide-react-native/icons/heart';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useState } from 'react';
import { patchCached, useInstantWrite } from '@/platform/api';
import { useIsOnline } from '@/platform/connection';
import { CountButton, IconButton, Row } from '@/ui';

const REACTIONS = {
  like: { label: 'Like', icon: ThumbsUp },
  love: { label: 'Love', icon: Heart },
  insight: { label: 'Insightful', icon: Lightbulb },
  celebrate: { label: 'Celebrate', icon: PartyPopper },
  support: { label: 'Support', icon: HandHeart },
};

function withReaction(writing: Writing, myReaction: ReactionKind | null): Writing {
  const reactionCounts = { ...writing.reactionCounts };
  if (writing.myReaction) reactionCounts[writing.myReaction]--;
  if (myReaction) reactionCounts[myReaction]++;
  return { ...writing, reactionCounts, myReaction };
}

/** Like and whichever others have been given; the rest are one tap away. */
export function Reactions({ kind, writing }: { kind: string; writing: Writing }) {
  const [tap, setTap] = useState<{ on: Writing; gives: Writing }>();
  const { id, reactionCounts, myReaction } = tap?.on === writing ? tap.gives : writing;
  const isOnline = useIsOnline();
  const [openedOn, setOpenedOn] = useState<string>();
  const write = useInstantWrite(comments.react);
  const shown = ReactionKind.options.filter(
    (reaction) => openedOn === id || reaction === 'like' || reactionCounts[reaction] > 0,
  );

  function react(reaction: ReactionKind | null) {
    const showing = (mine: ReactionKind | null) => () =>
      patchCached<Writing>(id, (cached) => withReaction(cached, mine));
    const send = () =>
      write({ kind, id, reaction }, { show: showing(reaction), takeBack: showing(myReaction) });
    // The button is painted first, and then every list that holds the writing hears of it.
    if (isOnline) setTap({ on: writing, gives: withReaction(writing, reaction) });
    requestAnimationFrame(() => setTimeout(send));
  }

  return (
    <Row wrap grow>
      {shown.map((reaction) => (
        <CountButton
          key={reaction}
          {...REACTIONS[reaction]}
          count={reactionCounts[reaction]}
          isOn={reaction === myReaction}
          onPress={() => react(reaction === myReaction ? null : reaction)}
        />
      ))}
      {shown.length < ReactionKind.options.length && (
        <IconButton label="More reactions" icon={CirclePlus} color="muted" onPress={() => setOpenedOn(id)} />
      )}
    </Row>
  );
}
