import { globSync } from 'tinyglobby';

const ID = /^[\da-f-]{36}$/;

/** The app's routes below a community, each as its parts. */
export const ROUTES = globSync('**/[!_+]*.tsx', { cwd: 'apps/app/app/c/[slug]' }).map((file) =>
  file
    .replace(/\.tsx$/, '')
    .split('/')
    .filter((part) => part !== 'index' && !part.startsWith('(')),
);

/** A part that is null is only known at run time. A word fits no `[id]`, or a misspelt one would. */
export const opensAScreen = (parts) =>
  ROUTES.some(
    (route) =>
      route.length === parts.length &&
      parts.every(
        (part, at) => part === null || (ID.test(part) ? route[at].startsWith('[') : part === route[at]),
      ),
  );
