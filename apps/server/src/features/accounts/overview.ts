import type { PageInput } from '@rollbook/contract/schemas';
import type { Security } from '@rollbook/contract/security';
import { later, readPage, type Reader, type SignedIn } from '#platform';
import { mustSignInAgain } from './confirm';
import { describeDevice } from './devices';
import { identitiesOf, ownAccount } from './queries';
import { nameOfProvider } from './sso/providers';
import { SIGN_IN_IDLE_DAYS } from './tokens';
import { mayBeginTwoStep } from './two-step/commands';
import { countRecoveryCodes } from './two-step/recovery-codes';

export async function getSecurity(ctx: Reader<SignedIn>): Promise<Security> {
  const user = await ownAccount(ctx);
  const identities = await identitiesOf(ctx, user.id);
  return {
    hasPassword: user.passwordHash !== null,
    twoStep: user.authenticatorKey ? { recoveryCodesLeft: await countRecoveryCodes(ctx, user.id) } : null,
    mustSignInAgain: await mustSignInAgain(ctx, user),
    identities: identities.map((identity) => ({ ...identity, name: nameOfProvider(ctx, identity) })),
    can: { beginTwoStep: await mayBeginTwoStep(ctx) },
  };
}

export function listSignIns({ db, actor, now }: Reader<SignedIn>, page: PageInput) {
  const live = db
    .selectFrom('signIns')
    .select(['id', 'userAgent', 'createdAt as since', 'refreshedAt as lastUsedAt'])
    .where('userId', '=', actor.user.id)
    .where('refreshedAt', '>', later(now, { days: -SIGN_IN_IDLE_DAYS }));
  return readPage(live, page, {
    order: ['refreshedAt', 'id'],
    descending: true,
    present: (row) => ({
      ...row,
      ...describeDevice(row.userAgent),
      isCurrent: row.id === actor.user.signInId,
    }),
  });
}
