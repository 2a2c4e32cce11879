import type { Rule } from '../access';
import type { Actor, Member } from '../actor';
import type { Reader } from '../context';
import { Refusal } from '../refusal';

export interface Topic {
  name: string;
  admits(ctx: Reader, key: string): unknown;
}

/** Who may listen to `name` or `name:key`. `admitsKey` judges the one thing that the key names, and may refuse by throwing. */
export const topic = <A extends Actor>(
  name: string,
  rule: Rule<A>,
  admitsKey: (ctx: Reader<A>, key: string) => unknown = (_, key) => key === '',
): Topic => ({
  name,
  async admits(ctx, key) {
    try {
      return rule(ctx.actor) && (await admitsKey(ctx as Reader<A>, key));
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
  },
});

/** `name:ID`, which only the member with that id may listen to. */
export const ownTopic = (name: string, rule: Rule<Member>) =>
  topic(name, rule, ({ actor }, id) => id === actor.membership.id);
