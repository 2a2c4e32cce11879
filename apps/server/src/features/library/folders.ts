import { perRevision } from '#features/communities';
import { found, type Member, type Reader } from '#platform';
import { mayRead } from './access';

const currentFolders = perRevision(({ db }) =>
  db
    .selectFrom('libraryFolders')
    .select(['id', 'name', 'audience'])
    .select((eb) =>
      eb
        .selectFrom('libraryDocuments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('folderId', '=', 'libraryFolders.id')
        .$asScalar()
        .$notNull()
        .as('documentCount'),
    )
    .orderBy('sortName')
    .execute(),
);

/** Every way to a document leads through this. */
export const readableFolders = async (ctx: Reader<Member>) =>
  (await currentFolders(ctx)).filter((folder) => mayRead(ctx.actor, folder));

export const openFolder = async (ctx: Reader<Member>, id: string) =>
  found((await readableFolders(ctx)).find((folder) => folder.id === id));
