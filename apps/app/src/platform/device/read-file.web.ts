import type * as Native from './read-file';

export const readFile: typeof Native.readFile = async (uri, name) => ({
  name,
  uri,
  content: await (await fetch(uri)).blob(),
});
