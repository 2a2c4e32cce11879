import type { communities } from '@rollbook/contract/communities';
import type { Input } from '@rollbook/contract/operation';
import { prepared, readPage, searchWords, type Community, type Reader } from '#platform';
import { presentCommunity } from './present';

const communityBy = (column: 'id' | 'slug') =>
  prepared((db, { value }: { value: string }) =>
    db.selectFrom('communities').selectAll().where(column, '=', value),
  );
const lookUp = { id: communityBy('id'), slug: communityBy('slug') };

export async function loadCommunity(
  ctx: Reader,
  by: 'id' | 'slug',
  value: string,
): Promise<Community | null> {
  return (await lookUp[by](ctx, { value }))[0] ?? null;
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
