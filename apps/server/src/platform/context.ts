import type { Logger } from 'pino';
import type { Actor, Community } from './actor';
import type { Adapters } from './adapters';
import type { Db } from './database/database';
import type { Lane } from './jobs/job';
import type { Keys } from './keys';
import type { Mail } from './mail';
import type { Settings } from './settings';
import type { Slot } from './slots';

/** What all feature code gets: enough to read, inside a transaction or not. */
export interface Reader<A extends Actor = Actor> {
  /** Nobody, in a job or on the command line. */
  readonly actor: A;
  /** Throws outside a community. */
  readonly community: Community;
  /** Confined to `community`, or outside one to the tables that belong to none. */
  readonly db: Db;
  readonly dbAcrossCommunities: Db;
  /** The instant at which this request or job began. */
  readonly now: string;
  /** The community's calendar date. */
  readonly today: string;
  readonly settings: Settings;
  readonly keys: Keys;
  readonly mail: Mail;
  readonly log: Logger;
  provided<Value>(slot: Slot<Value>): Value[];
  /** The ids of this community's operations whose access rule admits the actor. */
  permittedOperations(): string[];
}

/** Outside any transaction: the place for hashing, files and the network. */
export interface Context<A extends Actor = Actor> extends Reader<A> {
  readonly adapters: Adapters;
  /** Aborts when the server is told to stop. A stop waits for the jobs in hand, so a long one watches this. */
  readonly stopping: AbortSignal;
  /** Whether this process answers requests, which wait while it works. */
  readonly isServing: boolean;
  /** `work` may run again after a deadlock, so it changes nothing but the database. */
  transaction<T>(work: (tx: Tx<A>) => Promise<T>): Promise<T>;
  within(community: Community): Context;
  /** For a job that works on someone's behalf. */
  as<Other extends Actor>(actor: Other): Context<Other>;
  /** For long reads. Its queries run beside the event loop and each other, and each takes a moment longer to start. */
  aside(): Context<A>;
}

export interface Tx<A extends Actor = Actor> extends Reader<A> {
  /** After commit, tells those who listen to `topic` to fetch again. */
  hint(topic: string, id?: string): void;
  /** After commit, closes a user's sockets, so that their access is judged again. */
  disconnect(userId: string): void;
  /** After commit, has the worker look for due jobs at once. */
  wakeWorker(lane?: Lane): void;
  /** The same transaction, in a community. */
  within(community: Community): Tx;
}
