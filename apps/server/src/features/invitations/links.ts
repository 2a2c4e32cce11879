import { invitationPath } from '@rollbook/contract/links';
import type { Reader } from '#platform';

// A token is an invitation's id and its signature, so a link can be shown again while the database holds no secret.

const PURPOSE = 'invitation';
const SEPARATOR = '~';

export const linkTo = ({ settings, community, keys }: Reader, id: string) =>
  settings.PUBLIC_URL + invitationPath(community.slug, keys.sign(PURPOSE, id) + SEPARATOR + id);

export function idIn({ keys }: Reader, token: string): string | null {
  const [signature = '', id = ''] = token.split(SEPARATOR);
  return keys.verify(PURPOSE, id, signature) ? id : null;
}
