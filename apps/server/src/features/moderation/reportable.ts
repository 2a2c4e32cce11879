import type { ReportKind } from '@rollbook/contract/moderation';
import { standingOf } from '#features/members';
import { found, slot, type Member, type Reader, type Tx } from '#platform';

interface Reportable {
  kind: ReportKind;
  /** Refuses unless the reporter may see it. What it gives is all that a moderator is shown. */
  show: (
    ctx: Reader<Member>,
    id: string,
  ) => Promise<{ authorId: string; excerpt: string; imageIds?: string[]; path?: string[] }>;
  /** It may be gone already. */
  remove?: (tx: Tx, id: string) => Promise<void>;
}

export const reportable = slot<Reportable>('reportable');

export const reportableOf = (ctx: Reader, kind: ReportKind) =>
  found(ctx.provided(reportable).find((known) => known.kind === kind));

export const reportablePerson = reportable.provide({
  kind: 'person',
  show: async (ctx, id) => ({
    authorId: (await standingOf(ctx, id)).id,
    excerpt: '',
    path: ['directory', id],
  }),
});
