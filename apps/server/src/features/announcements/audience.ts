import { setImmediate } from 'node:timers/promises';
import type { AnnouncementAudience, Reach } from '@rollbook/contract/announcements';
import { Channel } from '@rollbook/contract/channels';
import { MemberFilter } from '@rollbook/contract/members';
import { sumOf } from '@rollbook/contract/money';
import type { Named } from '@rollbook/contract/schemas';
import { expressionBuilder, sql } from 'kysely';
import { getsMessages, isSelected, listCategories, listChapters, listSavedLists } from '#features/members';
import { channelsSetUp, obstacleTo } from '#features/notifications';
import { covers, invalid, reachOf, rowLimit, type Member, type Reader, type Tables } from '#platform';
import type { Target } from './tables';

const COUNTED_AT_ONCE = 5000;
const ABOVE_EVERY_ID = '~';

const STATUS_NAMES = {
  active: 'Active members',
  expired: 'Expired members',
  suspended: 'Suspended members',
  applicant: 'Applicants',
  guest: 'Guests',
};

export async function audienceChoices(ctx: Reader<Member>) {
  const reach = reachOf(ctx.actor.membership, 'communications');
  return {
    chapters: (await listChapters(ctx)).items.filter(({ id }) => covers(reach, id)),
    categories: (await listCategories(ctx)).items,
    lists: (await listSavedLists(ctx)).items,
  };
}

const chosenFrom = <Choice extends Named>(choices: Choice[], ids: string[], noun: string) =>
  ids.map((id) => {
    const choice = choices.find((one) => one.id === id);
    if (!choice) throw invalid({ audience: `A ${noun} that was chosen is not available. Choose again.` });
    return choice;
  });

export async function targetOf(ctx: Reader<Member>, audience: AnnouncementAudience): Promise<Target> {
  const { chapters, categories, lists } = await audienceChoices(ctx);
  const reach = reachOf(ctx.actor.membership, 'communications');
  const chapterIds = audience.chapterIds.length > 0 || reach === 'everywhere' ? audience.chapterIds : reach;
  const parts = [
    chosenFrom(lists, audience.listId ? [audience.listId] : [], 'list').map(({ name, view }) => ({
      name,
      filter: MemberFilter.parse(view),
    })),
    audience.statuses.map((status) => ({ name: STATUS_NAMES[status], filter: { status } })),
    chosenFrom(chapters, chapterIds, 'chapter').map(({ id, name }) => ({ name, filter: { chapterId: id } })),
    chosenFrom(categories, audience.categoryIds, 'category').map(({ id, name }) => ({
      name,
      filter: { categoryId: id },
    })),
  ].filter((part) => part.length > 0);
  return {
    name: parts.map((part) => part.map(({ name }) => name).join(', ')).join(' · ') || 'Everyone on record',
    duty: 'communications',
    groups:
      parts.length > 0 ? parts.map((part) => part.map(({ filter }) => ({ filter }))) : [[{ filter: {} }]],
  };
}

/** A condition on `memberships`. */
export async function isTargeted(ctx: Reader<Member>, { groups, duty, inAnyChapter }: Target) {
  const reach = inAnyChapter ? null : duty;
  const eb = expressionBuilder<Tables, 'memberships'>();
  const conditions = [];
  for (const group of groups)
    conditions.push(eb.or(await Promise.all(group.map((selection) => isSelected(ctx, selection, reach)))));
  return eb.and([getsMessages(), ...conditions]);
}

/** The next `size` records by id, whether or not they are targeted, so that no step takes long. */
export async function stretchAfter({ db }: Reader, afterId: string, size: number) {
  const last = await db
    .selectFrom('memberships')
    .select('id')
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(rowLimit(1))
    .offset(rowLimit(size - 1))
    .executeTakeFirst();
  const eb = expressionBuilder<Tables, 'memberships'>();
  return {
    lastId: last?.id ?? null,
    isWithin: eb('memberships.id', '>', afterId).and('memberships.id', '<=', last?.id ?? ABOVE_EVERY_ID),
  };
}

export async function countReach(
  ctx: Reader<Member>,
  { audience }: { audience: AnnouncementAudience },
): Promise<Reach> {
  const targeted = await isTargeted(ctx, await targetOf(ctx, audience));
  const setUp = await channelsSetUp(ctx);
  const channels = Channel.options.filter((channel) => setUp[channel]);
  const tallies: (Record<Channel, string | null> & { count: number })[] = [];
  for (let afterId: string | null = ''; afterId !== null; await setImmediate()) {
    const stretch = await stretchAfter(ctx, afterId, COUNTED_AT_ONCE);
    const counted = await ctx.db
      .selectFrom('memberships')
      .select(channels.map((channel) => obstacleTo(ctx, channel, 'announcements').as(channel)))
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where(stretch.isWithin)
      .where(targeted)
      .groupBy(channels.map((_, column) => sql.lit(column + 1)))
      .execute();
    tallies.push(...counted);
    afterId = stretch.lastId;
  }

  return {
    people: sumOf(tallies, 'count'),
    channels: channels.map((channel) => {
      const countOf = (reason: string | null) =>
        sumOf(
          tallies.filter((tally) => tally[channel] === reason),
          'count',
        );
      const reasons = [...new Set(tallies.flatMap((tally) => tally[channel] ?? []))].sort();
      return {
        channel,
        reached: countOf(null),
        missed: reasons.map((reason) => ({ reason, count: countOf(reason) })),
      };
    }),
  };
}
