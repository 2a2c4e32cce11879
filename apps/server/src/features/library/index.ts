import { withAudiences } from '#features/members';
import type { Feature } from '#platform';
import createLibrary from './migrations/0090-library';
import { routes, topics } from './routes';

export const libraryFeature: Feature = {
  section: 'library',
  migrations: [createLibrary],
  routes,
  topics,
  provides: [
    withAudiences.provide({
      noun: 'folder',
      list: ({ db }) => db.selectFrom('libraryFolders').selectAll().execute(),
    }),
  ],
};

export { editDocument, publishDocument } from './commands/save-document';
export { createFolder } from './commands/save-folder';
