import { LRUCache } from 'lru-cache';
import { newId, type Reader, type Tx } from '#platform';

/**
 * Remembers something small that most requests need and few change. Each request reads its community's row anyway, and
 * with it the revision, so every server sees a change at once. Whoever makes one calls `revise`, and reads around this.
 */
export function perRevision<Value extends object>(load: (ctx: Reader) => Promise<Value>) {
  const known = new LRUCache<string, Value>({ max: 500 });
  return async (ctx: Reader) => {
    let value = known.get(ctx.community.revision);
    if (!value) known.set(ctx.community.revision, (value = await load(ctx)));
    return value;
  };
}

export async function revise({ db, community }: Tx) {
  await db.updateTable('communities').set({ revision: newId() }).where('id', '=', community.id).execute();
}
