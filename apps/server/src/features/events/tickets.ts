import { ticketPath } from '@rollbook/contract/events';
import { notFound, prepared, type Reader } from '#platform';
import type { RegistrationRow } from './tables';

// A ticket's code is worn on a badge, and only gets its holder through the door. Its key opens its page, and is secret.
// Both sign the position, so they end when someone cancels and registers again.

const [CODE, KEY] = ['ticket code', 'ticket key'];
const PREFIX = 'ticket';

type Ticket = Pick<RegistrationRow, 'id' | 'position'>;

const claimOf = ({ id, position }: Ticket) => `${id} ${position}`;

const readById = prepared((db, { id }: { id: string }) =>
  db.selectFrom('registrations').selectAll().where('id', '=', id),
);

async function findSigned(ctx: Reader, purpose: string, id: string, signature: string) {
  const [row] = await readById(ctx, { id });
  return row && ctx.keys.verify(purpose, claimOf(row), signature) ? row : undefined;
}

export const codeOf = ({ keys }: Reader, registration: Ticket) =>
  `${PREFIX}.${registration.id}.${keys.sign(CODE, claimOf(registration))}`;

export async function findByCode(ctx: Reader, code: string) {
  const [prefix, id = '', signature = ''] = code.trim().split('.');
  return prefix === PREFIX ? findSigned(ctx, CODE, id, signature) : undefined;
}

export type TicketKey = Record<'id' | 'key', string>;

export const keyOf = ({ keys }: Reader, registration: RegistrationRow): TicketKey => ({
  id: registration.id,
  key: keys.sign(KEY, claimOf(registration)),
});

export const ticketUrlOf = (ctx: Reader, registration: RegistrationRow) =>
  ctx.settings.PUBLIC_URL + ticketPath(ctx.community.slug, keyOf(ctx, registration));

export async function openTicket(ctx: Reader, { id, key }: TicketKey) {
  const registration = await findSigned(ctx, KEY, id, key);
  if (!registration) throw notFound('This link opens no ticket. Use the one in your latest e-mail.');
  return registration;
}
