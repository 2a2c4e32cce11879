import { certificates } from '@rollbook/contract/certificates';
import type { Input } from '@rollbook/contract/operation';
import { toRequest } from '@rollbook/contract/request';
import type { Reader } from '#platform';

const PURPOSE = 'certificate address';

export const checkUrlOf = ({ settings, community }: Reader, code: string) =>
  `${settings.PUBLIC_URL}/check/${community.slug}/${code}`;

export function pdfPathOf({ keys, community: { slug } }: Reader, id: string, expires: string) {
  return toRequest(
    certificates.pdf,
    { id, expires, signature: keys.sign(PURPOSE, `${id} ${expires}`) },
    { slug },
  ).path;
}

export const isSigned = ({ keys, now }: Reader, { id, expires, signature }: Input<typeof certificates.pdf>) =>
  now < expires && keys.verify(PURPOSE, `${id} ${expires}`, signature);
