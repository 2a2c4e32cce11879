import type { Args, Operation } from '@rollbook/contract/operation';
import { toRequest } from '@rollbook/contract/request';
import type { SignedIn } from '../actor';
import type { Reader } from '../context';
import { forbidden } from '../refusal';
import { signAccessToken } from './access-tokens';

/** A lasting pass holds for one to two windows, and is the same throughout one, so that a player keeps what it has fetched. */
const WINDOW_MS = 12 * 3600_000;
const BRIEF_MS = 120_000;
const PURPOSE = 'pass';
const MARK = '?pass=';

/** An address that makes this one call as the actor. Each use is judged afresh, and it ends with their sign-in. */
export function addressWithPass<Op extends Operation & { takesPass: string }>(
  ctx: Reader<SignedIn>,
  operation: Op,
  args: Args<Op>,
) {
  const { path } = toRequest(
    operation,
    args,
    operation.path.includes(':slug') ? { slug: ctx.community.slug } : {},
  );
  const now = Date.parse(ctx.now);
  const endsAt =
    operation.takesPass === 'brief' ? now + BRIEF_MS : (Math.floor(now / WINDOW_MS) + 2) * WINDOW_MS;
  const claim = `${ctx.actor.user.signInId}~${endsAt}`;
  return `${path}${MARK}${claim}~${ctx.keys.sign(PURPOSE, `${path} ${claim}`)}`;
}

export function tokenForPass(ctx: Reader, address: string) {
  const [path = '', pass] = address.split(MARK);
  if (pass === undefined) return undefined;
  const [signInId = '', endsAt = '', signature = ''] = pass.split('~');
  if (
    Number(endsAt) > Date.parse(ctx.now) &&
    ctx.keys.verify(PURPOSE, `${path} ${signInId}~${endsAt}`, signature)
  )
    return signAccessToken(ctx, signInId);
  throw forbidden('This link has expired. Open it again from its page.');
}
