import type { PageInput } from '@rollbook/contract/schemas';
import { presentStanding, selectStandings, standingOf } from '#features/members';
import { ownOrganization } from '#features/profiles';
import { readPage, type Member, type Reader } from '#platform';
import { checksCardsEverywhere } from './access';
import { issueCode } from './code';
import { presentScan } from './present';
import type { ScanRow } from './tables';

export async function getCard(ctx: Reader<Member>) {
  const { id } = ctx.actor.membership;
  return {
    code: issueCode(ctx, id),
    issuedAt: ctx.now,
    organization: await ownOrganization(ctx),
    ...(await standingOf(ctx, id)),
  };
}

const peopleIn = ({ scannerId, membershipId }: ScanRow) =>
  membershipId ? [scannerId, membershipId] : [scannerId];

export async function describeScan(ctx: Reader, scan: ScanRow) {
  return presentScan(scan, await Promise.all(peopleIn(scan).map((id) => standingOf(ctx, id))));
}

export async function listScans(ctx: Reader<Member>, input: PageInput) {
  const all = ctx.db.selectFrom('scans').selectAll();
  const visible = checksCardsEverywhere(ctx.actor)
    ? all
    : all.where('scannerId', '=', ctx.actor.membership.id);
  const { items, next } = await readPage(visible, input, { order: ['id'], descending: true });
  if (items.length === 0) return { items: [], next };

  const rows = await selectStandings(ctx.db).where('memberships.id', 'in', items.flatMap(peopleIn)).execute();
  const people = rows.map((row) => presentStanding(ctx, row));
  return { items: items.map((scan) => presentScan(scan, people)), next };
}
