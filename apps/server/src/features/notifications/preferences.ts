import { Kind, type OptOutChannel, type Preferences } from '@rollbook/contract/channels';
import { invalid, prepared, type Member, type Reader, type Tx } from '#platform';
import { mailIsAChoice } from './kinds';
import { gatewayOf } from './messaging/gateway';

interface Choice {
  kind: Kind;
  channel: OptOutChannel;
  on: boolean;
}

export const optOutsOf = prepared((db, { membershipId }: { membershipId: string }) =>
  db.selectFrom('optOuts').select(['kind', 'channel']).where('membershipId', '=', membershipId),
);

export const isOptedOut = async (ctx: Reader, membershipId: string, kind: Kind, channel: OptOutChannel) =>
  (await optOutsOf(ctx, { membershipId })).some((out) => out.kind === kind && out.channel === channel);

/** Turns a kind on or off for up to a few thousand people at once. */
export async function setPreference({ db }: Tx, membershipIds: string[], { kind, channel, on }: Choice) {
  if (channel === 'email' && !mailIsAChoice(kind))
    throw invalid({ channel: 'E-mail cannot be chosen for this kind.' });
  if (membershipIds.length === 0) return;
  const change = on
    ? db
        .deleteFrom('optOuts')
        .where('membershipId', 'in', membershipIds)
        .where((eb) => eb.and({ kind, channel }))
    : db
        .insertInto('optOuts')
        .values(membershipIds.map((membershipId) => ({ membershipId, kind, channel })))
        .onConflict((existing) => existing.doNothing());
  await change.execute();
}

export async function showChatText({ db, actor }: Tx<Member>, { on }: { on: boolean }) {
  const membershipId = actor.membership.id;
  const change = on
    ? db
        .insertInto('chatTextShown')
        .values({ membershipId })
        .onConflict((existing) => existing.doNothing())
    : db.deleteFrom('chatTextShown').where('membershipId', '=', membershipId);
  await change.execute();
}

export const choicesOf = ({ db }: Reader, membershipId: string) =>
  db
    .selectFrom('memberships')
    .leftJoin('chatTextShown', 'chatTextShown.membershipId', 'memberships.id')
    .leftJoin('messagingNumbers', 'messagingNumbers.membershipId', 'memberships.id')
    .select([
      'phone',
      'messagingNumbers.number',
      'stopped',
      'optedInAt',
      'chatTextShown.membershipId as shown',
    ])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow();

export async function getPreferences(ctx: Reader<Member>): Promise<Preferences> {
  const { id: membershipId, role } = ctx.actor.membership;
  const optOuts = await optOutsOf(ctx, { membershipId });
  const { phone, number, stopped, shown } = await choicesOf(ctx, membershipId);
  const gateway = await gatewayOf(ctx);
  const isOn = (kind: Kind, channel: OptOutChannel) =>
    !optOuts.some((out) => out.kind === kind && out.channel === channel);
  // Someone who is named in an approval step can unsubscribe from its mail, and must find the way back.
  const hasWork = role !== 'member' || !isOn('work', 'email');
  return {
    kinds: Kind.options
      .filter((kind) => kind !== 'work' || hasWork)
      .map((kind) => ({
        kind,
        push: isOn(kind, 'push'),
        email: mailIsAChoice(kind) ? isOn(kind, 'email') : null,
      })),
    showChatText: shown !== null,
    messaging: gateway && { provider: gateway.provider, number: number ?? phone, on: stopped === false },
  };
}
