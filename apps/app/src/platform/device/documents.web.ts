import type * as Native from './documents';

const follow = (link: Partial<HTMLAnchorElement>) =>
  Promise.resolve(Object.assign(document.createElement('a'), link).click());

export const openDocument: typeof Native.openDocument = ({ url }) => follow({ href: url, target: '_blank' });

export const saveDocument: typeof Native.saveDocument = ({ url, name }) =>
  follow({ href: url, download: name });

export const saveBytes: typeof Native.saveBytes = async (bytes, name) => {
  const href = URL.createObjectURL(new Blob([bytes]));
  await follow({ href, download: name });
  // Safari reads it only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};
