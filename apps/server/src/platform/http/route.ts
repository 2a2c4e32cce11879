import type { Readable } from 'node:stream';
import type { Input, Operation, Output } from '@rollbook/contract/operation';
import type { Section } from '@rollbook/contract/sections';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { anyone, type Rule } from '../access';
import type { Actor, Community } from '../actor';
import type { Context, Tx } from '../context';
import { UnknownOutcome } from '../database/engine';
import { idempotencyOf } from './idempotency';

export interface Exchange {
  request: FastifyRequest;
  reply: FastifyReply;
  /** Run if the write does not commit: the way to take back a stored file. */
  undo: (() => Promise<void>)[];
}

export type RequestContext<A extends Actor = Actor> = Context<A> & { http: Exchange };

export interface Route {
  operation: Operation;
  rule: Rule;
  section?: Section | undefined;
  handle(ctx: RequestContext, input: object): Promise<unknown>;
}

export const belongsToCommunity = ({ operation }: Route) => operation.path.startsWith('/c/:slug');

export const admits = ({ rule, section }: Route, actor: Actor, community: Community | null) =>
  rule(actor) && !(section && community?.sectionsOff.includes(section));

type Awaitable<T> = T | Promise<T>;
type Answer<Op extends Operation> = Op extends { transfer: 'download' }
  ? Readable | Buffer | string
  : Output<Op>;

/** Answers without opening a transaction. */
export function read<Op extends Operation, A extends Actor>(
  operation: Op,
  rule: Rule<A>,
  query: (ctx: RequestContext<NoInfer<A>>, input: Input<Op>) => Awaitable<Answer<Op>>,
): Route {
  return { operation, rule, handle: async (ctx: RequestContext<A>, input: Input<Op>) => query(ctx, input) };
}

/** What a command may return. It is stored under the idempotency key, so it holds ids and counts, never content. */
// eslint-disable-next-line @typescript-eslint/no-invalid-void-type -- most commands return nothing
type Ids = Record<string, string | number | boolean | null> | void;
type IdsAnswering<Op extends Operation> = Op extends { output: unknown } ? Output<Op> & Ids : Ids;

interface Steps<Op extends Operation, A extends Actor, Prepared, Result> {
  /** Before the transaction: hashing, files and the network. */
  prepare?: (ctx: RequestContext<A>, input: Input<Op>) => Awaitable<Prepared>;
  run: (tx: Tx<A>, input: Input<Op>, prepared: Prepared) => Promise<Result>;
  /** After commit, and again for a repeated request: turns the ids into the answer. */
  reply?: (ctx: RequestContext<A>, result: Result, input: Input<Op>) => Awaitable<Output<Op>>;
}

/** Runs a command in one transaction, once per idempotency key. */
export function write<Op extends Operation, A extends Actor, Prepared, Result extends Ids>(
  operation: Op,
  rule: Rule<A>,
  command:
    | Steps<Op, NoInfer<A>, Prepared, Result>
    | ((tx: Tx<NoInfer<A>>, input: Input<Op>) => Promise<IdsAnswering<Op>>),
): Route {
  const { prepare, run, reply } = (typeof command === 'function' ? { run: command } : command) as Steps<
    Op,
    A,
    Prepared,
    Result
  >;

  async function commit(ctx: RequestContext<A>, input: Input<Op>): Promise<Result> {
    // What anyone may call, such as signing in, has no user to bind a key to.
    const once = rule === anyone ? undefined : idempotencyOf<Result>(ctx, operation, input);
    const earlier = await once?.earlierResult(ctx);
    if (earlier) return earlier;

    let kept = false;
    try {
      const prepared = (await prepare?.(ctx, input)) as Prepared;
      const outcome = await ctx.transaction(async (tx) => {
        const rival = await once?.claim(tx);
        if (rival) return { result: rival, ran: false };
        const result = await run(tx, input, prepared);
        if (result) await once?.remember(tx, result);
        return { result, ran: true };
      });
      kept = outcome.ran;
      return outcome.result;
    } catch (error) {
      // A file without its row is swept away in time. A row without its file is a loss.
      kept = error instanceof UnknownOutcome;
      throw error;
    } finally {
      if (!kept) await Promise.allSettled(ctx.http.undo.map((undo) => undo()));
    }
  }

  return {
    operation,
    rule,
    async handle(ctx: RequestContext<A>, input: Input<Op>) {
      const result = await commit(ctx, input);
      return reply ? reply(ctx, result, input) : result;
    },
  };
}
