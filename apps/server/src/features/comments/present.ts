import type { ReactionKind, Writing } from '@rollbook/contract/comments';
import { mentionedIn, withNames } from '@rollbook/contract/mentions';
import { namesOf, presentPerson } from '#features/members';
import type { Reader } from '#platform';

type WritingRow = Parameters<typeof presentPerson>[1] &
  Pick<Writing, 'id' | 'text' | 'createdAt' | 'edited'> &
  Record<ReactionKind, number | null>;

/** Makes the presenter for these rows, having looked up everyone whom they mention at once. */
export async function writingPresenter(ctx: Reader, rows: WritingRow[]) {
  const names = await namesOf(
    ctx,
    rows.flatMap(({ text }) => mentionedIn(text)),
  );
  return (row: WritingRow, myReaction: ReactionKind | null): Writing => ({
    id: row.id,
    author: presentPerson(ctx, row),
    text: row.text,
    mentions: mentionedIn(row.text).map((id) => ({ id, name: names.get(id) ?? 'someone' })),
    createdAt: row.createdAt,
    edited: row.edited,
    reactionCounts: {
      like: row.like ?? 0,
      love: row.love ?? 0,
      insight: row.insight ?? 0,
      celebrate: row.celebrate ?? 0,
      support: row.support ?? 0,
    },
    myReaction,
  });
}

export async function asPlainText(ctx: Reader, text: string) {
  const names = await namesOf(ctx, mentionedIn(text));
  return withNames(
    text,
    [...names].map(([id, name]) => ({ id, name })),
  );
}
