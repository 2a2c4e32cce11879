import type { communities } from '@rollbook/contract/communities';
import type { Input } from '@rollbook/contract/operation';
import { found, prepared, readPage, readTogether, searchWords, type Community, type Reader } from '#platform';
import { presentCommunity } from './present';

const communityBy = (column: 'id' | 'slug') =>
  readTogether(
    prepared((db, { ids }: { ids: string[] }) =>
      db.selectFrom('communities').selectAll().where(column, 'in', ids),
    ),
    (community) => community[column],
  );
const lookUp = { id: communityBy('id'), slug: communityBy('slug') };

export async function loadCommunity(
  ctx: Reader,
  by: 'id' | 'slug',
  value: string,
): Promise<Community | null> {
  return (await lookUp[by](ctx, [value])).get(value) ?? null;
}

/** For a job that has read rows across communities: works on each in its own. */
export async function inEachCommunity<Within, Row extends { communityId: string }>(
  outside: Reader & { within(community: Community): Within },
  rows: Row[],
  work: (within: Within, row: Row) => Promise<void>,
) {
  const loaded = new Map<string, Community>();
  for (const row of rows) {
    const community =
      loaded.get(row.communityId) ?? found(await loadCommunity(outside, 'id', row.communityId));
    loaded.set(community.id, community);
    await work(outside.within(community), row);
  }
}

export function searchCommunities({ db }: Reader, input: Input<typeof communities.search>) {
  const matches = db
    .selectFrom('communities')
    .selectAll()
    .where('listed', '=', true)
    .where((eb) =>
      eb.and(
        searchWords(input.q).map((word) =>
          eb('sortName', 'like', `%${word}%`).or('slug', 'like', `${word}%`),
        ),
      ),
    );
  return readPage(matches, input, { order: ['sortName', 'id'], present: presentCommunity });
}
