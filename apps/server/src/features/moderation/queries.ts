import type { moderation, Report } from '@rollbook/contract/moderation';
import type { Input } from '@rollbook/contract/operation';
import { presentPicture } from '#features/files';
import { namesOf, presentPerson, selectPeople, withinReach } from '#features/members';
import { readPage, type Member, type Reader } from '#platform';
import { reportableOf } from './reportable';

/** Those about people in the moderator's chapters, and never those about the moderator. */
export const selectReports = ({ db, actor }: Reader<Member>) =>
  selectPeople(db)
    .innerJoin('reports', 'reports.authorId', 'memberships.id')
    .selectAll('reports')
    .where('authorId', '!=', actor.membership.id)
    .where(withinReach(actor, 'moderation'));

export async function listReports(ctx: Reader<Member>, input: Input<typeof moderation.queue>) {
  const open = input.status === 'open';
  const reports = selectReports(ctx)
    .leftJoin('mutes', (join) => join.onRef('mutedId', '=', 'authorId').on('mutedUntil', '>', ctx.now))
    .select('mutedUntil')
    .where('open', '=', open);
  const { items, next } = await readPage(reports, input, { order: ['reports.id'], descending: !open });
  const names = await namesOf(
    ctx,
    items.flatMap(({ reporterId, decision }) => [reporterId, decision?.byId ?? reporterId]),
  );

  const present = (row: (typeof items)[number]): Report => ({
    ...row,
    author: presentPerson(ctx, row),
    reporter: names.get(row.reporterId) ?? '',
    link: row.decision?.remove ? null : row.link,
    images: open ? row.imageIds.map((id) => presentPicture(ctx, id)) : [],
    decision: row.decision && { ...row.decision, by: names.get(row.decision.byId) ?? '' },
    can: { remove: reportableOf(ctx, row.kind).remove !== undefined },
  });
  return { items: items.map(present), next };
}
