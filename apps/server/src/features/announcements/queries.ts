import {
  DeliveryState,
  type Communication,
  type communications,
  type DeliveryCounts,
} from '@rollbook/contract/announcements';
import { Channel } from '@rollbook/contract/channels';
import { sumOf } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import { sql, type NotNull } from 'kysely';
import { presentDocument } from '#features/files';
import {
  exportTable,
  numberCell,
  nameOf,
  namesOf,
  presentPerson,
  readFound,
  searchFor,
  selectPeople,
} from '#features/members';
import { found, prepared, readPage, type Member, type Reader } from '#platform';
import { isManagedBy } from './access';
import { mergeName } from './merge';
import type { AnnouncementRow } from './tables';

type Heading = Omit<AnnouncementRow, 'communityId' | 'noticeId' | 'body' | 'content' | 'audience'>;

export const selectManaged = ({ db, actor }: Reader<Member>, id: string) =>
  db.selectFrom('announcements').selectAll().where('id', '=', id).where(isManagedBy(actor));

export const findManaged = async (ctx: Reader<Member>, id: string) =>
  found(await selectManaged(ctx, id).executeTakeFirst());

export const attachmentsOf = prepared((db, { id }: { id: string }) =>
  db
    .selectFrom('announcementFiles')
    .innerJoin('files', 'files.id', 'announcementFiles.fileId')
    .select(['files.id', 'name', 'mime', 'sizeBytes', 'storagePath'])
    .where('announcementId', '=', id)
    .orderBy('announcementFiles.fileId'),
);

export async function channelsOf({ db }: Reader, ...ids: string[]) {
  const rows = await db
    .selectFrom('announcementChannels')
    .selectAll()
    .where('announcementId', 'in', ['', ...ids])
    .execute();
  return rows.sort((a, b) => Channel.options.indexOf(a.channel) - Channel.options.indexOf(b.channel));
}

const totalOf = (tallies: DeliveryCounts[]) =>
  Object.fromEntries(DeliveryState.options.map((state) => [state, sumOf(tallies, state)])) as DeliveryCounts;

export function statusOf({ box, cancelled, reachedId }: Heading, tallies: DeliveryCounts[]) {
  if (box !== 'sent') return box;
  if (cancelled) return 'cancelled';
  return reachedId !== null || totalOf(tallies).queued > 0 ? 'sending' : 'sent';
}

async function present(ctx: Reader, rows: Heading[]): Promise<Communication[]> {
  const channels = await channelsOf(ctx, ...rows.map(({ id }) => id));
  const authors = await namesOf(ctx, ['', ...rows.map(({ authorId }) => authorId)]);
  return rows.map((row) => {
    const own = channels.filter(({ announcementId }) => announcementId === row.id);
    return {
      ...row,
      status: statusOf(row, own),
      author: authors.get(row.authorId) ?? '',
      audienceName: row.target?.name ?? null,
      channels: own.map(({ channel }) => channel),
      deliveryCounts: totalOf(own),
      byChannel: own.map((tally) => ({ channel: tally.channel, counts: totalOf([tally]) })),
    };
  });
}

export async function listCommunications(ctx: Reader<Member>, input: Input<typeof communications.list>) {
  const { box, channel } = input;
  let query = ctx.db
    .selectFrom('announcements')
    .select(['id', 'authorId', 'box', 'title', 'target', 'sendAt', 'sentAt'])
    .select(['reachedId', 'recipients', 'cancelled', 'problem'])
    .where('box', '=', box)
    .where(isManagedBy(ctx.actor));
  if (channel) {
    query = query.where((eb) =>
      eb.exists(
        eb
          .selectFrom('announcementChannels')
          .select('channel')
          .whereRef('announcementId', '=', 'announcements.id')
          .where('channel', '=', channel),
      ),
    );
  }
  const { items, next } = await readPage(query, input, { order: ['noticeId'], descending: true });
  return { items: await present(ctx, items), next };
}

export async function getCommunication(ctx: Reader<Member>, { id }: { id: string }) {
  const row = await findManaged(ctx, id);
  const shown = found((await present(ctx, [row]))[0]);
  return {
    ...row,
    ...shown,
    attachments: (await attachmentsOf(ctx, { id })).map((file) => presentDocument(ctx, file)),
    preview: mergeName(row, await nameOf(ctx, ctx.actor.membership.id)),
    can: { edit: shown.status === 'draft', cancel: ['scheduled', 'sending'].includes(shown.status) },
  };
}

export async function listDeliveries(ctx: Reader<Member>, input: Input<typeof communications.deliveries>) {
  const { id, channel, state, q } = input;
  await findManaged(ctx, id);
  const query = selectPeople(ctx.db)
    .leftJoin('deliveries', (join) =>
      join
        .onRef('deliveries.membershipId', '=', 'memberships.id')
        .on('announcementId', '=', id)
        .on('channel', '=', channel),
    )
    .select(['memberships.id', 'state', 'reason', 'tries'])
    .$narrowType<{ state: NotNull; tries: NotNull }>();
  const states = state ? [state] : DeliveryState.options;
  const search = await searchFor(ctx, q);
  const { items, next } = search
    ? // `coalesce` keeps the join a left one, so that the search leads and the deliveries are only looked up.
      await readFound(query.where(sql`coalesce(state, '')`, 'in', states), input, {
        search,
        present: (row) => row,
      })
    : await readPage(state ? query.where('state', '=', state) : query.where('channel', '=', channel), input, {
        order: [...(state ? (['tries'] as const) : []), 'deliveries.membershipId'],
      });
  return { items: items.map((row) => ({ ...row, person: presentPerson(ctx, row) })), next };
}

export const exportDeliveries = exportTable('Deliveries', listDeliveries, () => ({
  Member: ({ person }) => person.name,
  Category: ({ person }) => person.category,
  Chapter: ({ person }) => person.chapter,
  Result: ({ state }) => state,
  Reason: ({ reason }) => reason,
  Tries: ({ tries }) => numberCell(tries),
}));
