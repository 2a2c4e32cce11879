import type { ServerFrame } from '@rollbook/contract/live';
import type { Args, Operation, Output } from '@rollbook/contract/operation';
import type { WebSocket } from 'ws';
import type { Community, Context } from '#platform';

// The tests' support has no types. These describe as much of it as the benchmark and the fault trials use.

export const fromTests = <Exports>(path: string) => import(`../test/${path}.ts`) as Promise<Exports>;

export interface Upload {
  name: string;
  bytes: Buffer | Blob | string;
}
export type Call<Op extends Operation> = Args<Op> & { file?: Upload };

export interface Answer {
  status: number;
  body: unknown;
}

export interface Listener {
  socket: WebSocket;
  frames: ServerFrame[];
  closed: Promise<number>;
  hints: () => ServerFrame[];
}

export interface Person {
  id: string;
  userId: string;
  slug: string;
  email: string;
  /** A visitor has neither. */
  signInId?: string;
  token?: () => string;
  on(server: { url: string }): Person;
  send<Op extends Operation>(op: Op, args?: Call<Op>, options?: { idempotencyKey: string }): Promise<Answer>;
  call<Op extends Operation>(op: Op, args?: Call<Op>): Promise<Output<Op>>;
  download(address: string): Promise<{ status: number; bytes: Buffer }>;
  listen(...topics: string[]): Promise<Listener>;
}

export interface Guild extends Community {
  owner: Person;
  context(): Context;
  member(): Promise<Person>;
  applicant(): Promise<Person>;
}

export interface Case {
  operation: Operation;
  allowed: string[];
  damages?: boolean;
}

export interface World {
  guild: Guild;
  secrets: { text: string; seenBy: string[] }[];
}

export const personIn = (world: World, persona: string) => Reflect.get(world, persona) as Person;

export type MakeWorld = (server: object, existing?: Community) => Promise<World>;

/** Valid arguments for every operation, and the worlds in which they hold. */
export const loadCases = () =>
  fromTests<{
    cases: Case[];
    buildWorld: MakeWorld;
    castWorld: MakeWorld;
    inputFor: (entry: Case, world: World, persona: string) => Promise<Record<string, unknown>>;
  }>('every-operation/world');
