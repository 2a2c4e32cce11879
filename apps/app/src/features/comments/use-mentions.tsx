import { useState } from 'react';
import { PeopleFound } from '@/features/moderation/people-search';
import { mentionBeingTyped, type Typed } from './typing';

/** Props for a text control, and the people to suggest beneath it while an @name is being typed. */
export function useMentions({ text, mentions }: Typed, onChange: (typed: Typed) => void) {
  const [typing, setTyping] = useState<ReturnType<typeof mentionBeingTyped>>();

  function change(next: string) {
    setTyping(mentionBeingTyped(text, next));
    onChange({ text: next, mentions: mentions.filter(({ name }) => next.includes(`@${name}`)) });
  }

  const suggestions = typing && text !== '' && (
    <PeopleFound
      q={typing.q}
      onChoose={({ id, name }) => {
        setTyping(undefined);
        onChange({
          text: `${text.slice(0, typing.start)}@${name} ${text.slice(typing.end)}`,
          mentions: [...mentions, { id, name }],
        });
      }}
    />
  );
  return { control: { value: text, onChange: change }, suggestions };
}
