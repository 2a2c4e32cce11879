import { sso } from '@rollbook/contract/sso';
import { anyone, read, signedIn, write } from '#platform';
import { confirmHolder } from '../confirm';
import { arrive, clearHurdle, resendCode } from './arrive';
import { unlink } from './links';
import { passAnswerToApp, startTrip } from './trip';

export const ssoRoutes = [
  read(sso.start, anyone, startTrip),
  read(sso.startLink, signedIn, async (ctx, input) => {
    await confirmHolder(ctx, input);
    return startTrip(ctx, input, ctx.actor.user.signInId);
  }),
  read(sso.callback, anyone, passAnswerToApp),
  // Which command runs depends on what the provider says, so these open their own transaction.
  read(sso.finish, anyone, arrive),
  read(sso.resendCode, anyone, resendCode),
  read(sso.clearHurdle, anyone, clearHurdle),
  write(sso.unlink, signedIn, unlink),
];
