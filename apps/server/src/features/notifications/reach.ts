import type { Channel, Kind, OptOutChannel } from '@rollbook/contract/channels';
import { expressionBuilder, sql, type AliasableExpression, type Expression } from 'kysely';
import type { Reader, Tables } from '#platform';
import { gatewayOf } from './messaging/gateway';
import { pushServices } from './push/devices';

// Expressions on `memberships`.

const eb = expressionBuilder<Tables, 'memberships'>();

export const hasOptedOut = (kind: Kind, channel: OptOutChannel) =>
  eb.exists(
    eb
      .selectFrom('optOuts')
      .select('optOuts.kind')
      .whereRef('optOuts.membershipId', '=', 'memberships.id')
      .where('optOuts.kind', '=', kind)
      .where('optOuts.channel', '=', channel),
  );

export const devicesOfMember = eb
  .selectFrom('pushDevices')
  .select('pushDevices.service')
  .whereRef('pushDevices.userId', '=', 'memberships.userId');

const numberOfMember = eb
  .selectFrom('messagingNumbers')
  .select('messagingNumbers.number')
  .whereRef('messagingNumbers.membershipId', '=', 'memberships.id')
  .where('messagingNumbers.stopped', '=', false);

/** What a channel's `to` is for this person. */
export const addressIn = (channel: Channel): AliasableExpression<string | null> =>
  ({
    push: eb.ref('memberships.userId'),
    email: eb.ref('memberships.email'),
    messaging: sql<string | null>`${numberOfMember}`,
  })[channel];

/** Why a channel cannot bring this person news of a kind, in words; or null if it can. */
export function obstacleTo(ctx: Reader, channel: Channel, kind: Kind) {
  const obstacles: Record<Channel, Record<string, Expression<unknown>>> = {
    push: {
      'No account': eb('memberships.userId', 'is', null),
      'No device with push turned on': eb.not(
        eb.exists(devicesOfMember.where('pushDevices.service', 'in', pushServices(ctx))),
      ),
      'Opted out': hasOptedOut(kind, 'push'),
    },
    email: {
      'No e-mail address': eb('memberships.email', 'is', null),
      'Opted out': hasOptedOut(kind, 'email'),
    },
    messaging: { 'Not opted in': eb.not(eb.exists(numberOfMember)) },
  };
  const cases = Object.entries(obstacles[channel]).map(
    ([words, holds]) => sql`when ${holds} then ${sql.lit(words)}`,
  );
  return sql<string | null>`(case ${sql.join(cases, sql` `)} end)`;
}

export const channelsSetUp = async (ctx: Reader): Promise<Record<Channel, boolean>> => ({
  push: true,
  email: await ctx.mail.isSetUp(ctx),
  messaging: (await gatewayOf(ctx)) !== null,
});
