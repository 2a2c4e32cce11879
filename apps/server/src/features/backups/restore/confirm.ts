import type { backups } from '@rollbook/contract/backups';
import type { Input } from '@rollbook/contract/operation';
import { loadCommunity } from '#features/communities';
import { continueNumbersFrom } from '#features/payments';
import { conflict, found, invalid, liftHold, restoredFrom, type Reader, type Tx } from '#platform';

/** Null unless the server is on hold. */
export async function describeRestore(ctx: Reader) {
  const takenAt = await restoredFrom(ctx);
  if (!takenAt) return null;
  const rows = await ctx.dbAcrossCommunities
    .selectFrom('communities')
    .leftJoin('books', 'books.communityId', 'communities.id')
    .select(['slug', 'name', 'lastBill', 'lastCreditNote'])
    .orderBy('sortName')
    .orderBy('slug')
    .execute();
  const communities = rows.map(({ lastBill, lastCreditNote, ...community }) => ({
    ...community,
    nextBill: (lastBill ?? 0) + 1,
    nextCreditNote: (lastCreditNote ?? 0) + 1,
  }));
  return { takenAt, communities };
}

export async function confirmRestore(tx: Tx, { communities }: Input<typeof backups.confirmRestore>) {
  const restored = await describeRestore(tx);
  if (!restored) throw conflict('This server is not waiting to be confirmed.');
  const stranger = communities.find(({ slug }) => !restored.communities.some((own) => own.slug === slug));
  if (stranger) throw invalid({ communities: `There is no community called ${stranger.slug}.` });

  for (const known of restored.communities) {
    const at = communities.findLastIndex(({ slug }) => slug === known.slug);
    const { nextBill, nextCreditNote = known.nextCreditNote } = communities[at] ?? {};
    const tooLow = (field: 'nextBill' | 'nextCreditNote', what: string) =>
      invalid({
        [`communities.${at}.${field}`]: `The next ${what} of ${known.name} is at least ${known[field]}.`,
      });
    if (!nextBill)
      throw invalid({ communities: `Give the next bill number of ${known.name} (${known.slug}).` });
    if (nextBill < known.nextBill) throw tooLow('nextBill', 'bill');
    if (nextCreditNote < known.nextCreditNote) throw tooLow('nextCreditNote', 'credit note');
    if (nextBill === known.nextBill && nextCreditNote === known.nextCreditNote) continue;
    const community = found(await loadCommunity(tx, 'slug', known.slug));
    await continueNumbersFrom(tx.within(community), { nextBill, nextCreditNote });
  }
  await liftHold(tx.db);
}
