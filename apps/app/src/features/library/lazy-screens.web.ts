import { createElement, lazy } from 'react';
import type * as Screens from './screens';

/** The three come as one script, since what routes share directly lands in the script that Home loads. */
function screen(name: keyof typeof Screens) {
  const loaded = lazy(async () => ({ default: (await import('./screens'))[name] }));
  // The route is lazy too, and one lazy component cannot resolve to another.
  return function LazyScreen() {
    return createElement(loaded);
  };
}

export const LibraryScreen = screen('LibraryScreen');
export const FolderScreen = screen('FolderScreen');
export const DocumentScreen = screen('DocumentScreen');
