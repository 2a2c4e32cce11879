import type { Rule } from '../access';
import type { Actor } from '../actor';
import type { Reader } from '../context';

export interface Topic {
  name: string;
  admits(ctx: Reader, key: string): boolean | Promise<boolean>;
}

/** Who may listen to `name` or `name:key`. `admitsKey` judges the one thing that the key names. */
export const topic = <A extends Actor>(
  name: string,
  rule: Rule<A>,
  admitsKey: (ctx: Reader<A>, key: string) => boolean | Promise<boolean> = (_, key) => key === '',
): Topic => ({ name, admits: (ctx, key) => rule(ctx.actor) && admitsKey(ctx as Reader<A>, key) });
