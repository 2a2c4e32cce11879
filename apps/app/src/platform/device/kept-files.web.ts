import { clear, del, get, set } from 'idb-keyval';
import type * as Native from './kept-files';

export const keepFile: typeof Native.keepFile = (key, { content }) => set(key, content);

export const keptFile: typeof Native.keptFile = async ({ key, name }) => {
  const content = await get<Blob>(key);
  return content && { name, content, uri: URL.createObjectURL(content) };
};

export const forgetFile: typeof Native.forgetFile = ({ key }) => del(key);

export const forgetAllFiles: typeof Native.forgetAllFiles = clear;
