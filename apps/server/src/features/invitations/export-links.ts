import type { invitations } from '@rollbook/contract/invitations';
import type { Input } from '@rollbook/contract/operation';
import type { PageInput } from '@rollbook/contract/schemas';
import { dayCell, isSelected, sendTable, tableOf } from '#features/members';
import { readPage, type Member, type RequestContext } from '#platform';
import { invite } from './commands/invite';
import { mayBeInvited } from './commands/invite-many';
import { linkTo } from './links';

/** For a mail merge. Whoever has no link that works gets one, and nothing is mailed. */
export async function exportLinks(
  ctx: RequestContext<Member>,
  { selection, format }: Input<typeof invitations.exportLinks>,
) {
  const selected = ctx.db
    .selectFrom('memberships')
    .select('id')
    .where(await isSelected(ctx, selection, 'membership'));

  async function list(page: PageInput) {
    const { items, next } = await readPage(selected, { ...page, limit: 200 }, { order: ['id'] });
    const ids = items.map(({ id }) => id);
    if (ids.length === 0) return { items: [], next };
    return ctx.transaction(async (tx) => {
      const locked = await tx.db
        .selectFrom('memberships')
        .selectAll()
        .where('id', 'in', ids)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
      const people = locked.filter((person) => person.role === 'member' && mayBeInvited(tx.actor, person));
      const open = tx.db
        .selectFrom('invitations')
        .selectAll()
        .where('membershipId', 'in', ids)
        .where('expiresAt', '>', tx.now)
        .where('ownersOnly', '=', false);
      const byPerson = async () => new Map((await open.execute()).map((row) => [row.membershipId, row]));
      const before = await byPerson();
      await invite(
        tx,
        people.filter(({ id }) => !before.has(id)),
        { byMail: false },
      );
      const links = await byPerson();
      return { items: people.map((person) => ({ ...person, invitation: links.get(person.id) })), next };
    });
  }

  return sendTable(
    ctx,
    'Invitations',
    format,
    tableOf<Awaited<ReturnType<typeof list>>['items'][number]>(
      {
        Number: ({ number }) => number,
        Name: ({ name }) => name,
        'E-mail': ({ email }) => email,
        Address: ({ address }) => address,
        Link: ({ invitation }) => invitation && linkTo(ctx, invitation.id),
        'Works until': ({ invitation }) => invitation && dayCell(ctx, invitation.expiresAt),
      },
      list,
    ),
  );
}
