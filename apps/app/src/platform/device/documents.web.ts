import type * as Native from './documents';

const follow = (link: Partial<HTMLAnchorElement>) =>
  Promise.resolve(Object.assign(document.createElement('a'), link).click());

export const openDocument: typeof Native.openDocument = ({ url }) => follow({ href: url, target: '_blank' });

export const saveDocument: typeof Native.saveDocument = ({ url, name }) =>
  follow({ href: url, download: name });
