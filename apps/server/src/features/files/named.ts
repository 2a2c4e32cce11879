import type { Db } from '#platform';
import { thumbPath } from './store';

/**
 * Selects the `key` of everything that rows say is in the store. An upload that is still arriving is left out. This
 * also runs on data that is about to be upgraded, so it must fit every release's tables.
 */
export const NAMED_FILES = `with named as not materialized (
    select storage_path, mime like 'image/%' or has_poster as has_thumb from files
    left join video_files using (community_id, id) where state is null or state != 'uploading'
  )
  select storage_path as key from named
  union all select storage_path || '${thumbPath('')}' from named where has_thumb`;

/** For restored data, which has the rows of such uploads but not their bytes. */
export async function dropUnfinishedUploads(db: Db) {
  // They may have arrived after the backup, and must not then be taken for orphans.
  await db.deleteFrom('arrivingFiles').execute();
  const unfinished = await db
    .selectFrom('videoFiles')
    .select(['communityId', 'id'])
    .where('state', '=', 'uploading')
    .execute();
  for (const file of unfinished)
    await db
      .deleteFrom('files')
      .where((eb) => eb.and(file))
      .execute();
}
