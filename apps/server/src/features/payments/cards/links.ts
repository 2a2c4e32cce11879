import type { GatewayName } from '@rollbook/contract/books';
import { API_PREFIX } from '@rollbook/contract/operation';
import type { Reader } from '#platform';

const PURPOSE = 'pay link';

/** Whoever has this address may see and pay that one bill. */
export const payUrlOf = ({ settings, community, keys }: Reader, billId: string) =>
  `${settings.PUBLIC_URL}/pay/${community.slug}/${billId}/${keys.sign(PURPOSE, billId)}`;

export const isPayLink = ({ keys }: Reader, billId: string, key: string) => keys.verify(PURPOSE, billId, key);

export const webhookUrlOf = ({ settings, community }: Reader, gateway: GatewayName) =>
  `${settings.PUBLIC_URL}${API_PREFIX}/c/${community.slug}/gateways/${gateway}/webhook`;
