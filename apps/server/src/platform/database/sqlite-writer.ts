import { setImmediate, setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';

const BATCH_MS = 25;
/** While transactions keep arriving, a batch waits this long at most for more. */
const GATHER_MS = 4;
const LOCK_WAIT_MS = 10_000;

interface Waiting {
  /** Does the work and returns the way to announce its result once it is on disk. */
  work: () => Promise<() => void>;
  reject: (error: unknown) => void;
}

export const isBusy = (error: unknown) =>
  error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/**
 * Runs transactions one at a time on the writing connection. Those that wait together share one commit, and so one
 * sync to disk. None resolves before that commit is durable. They also share a savepoint, since each one copies every
 * page that is touched: a failure goes back to it, and the statements of the others are run again.
 */
export class SqliteWriter {
  readonly #connection: Sqlite.Database;
  readonly #queue: Waiting[] = [];
  #draining: Promise<void> | undefined;
  #latestTurn: Promise<unknown> = Promise.resolve();
  #sinceSavepoint: (() => unknown)[] | undefined;
  isWriting = false;

  constructor(
    connection: Sqlite.Database,
    private readonly hooks: Record<'beforeBegin' | 'afterCommit', () => void>,
  ) {
    this.#connection = connection;
  }

  /** Call after each statement that has written, with the way to run it again. */
  readonly noteWrite = (again: () => unknown) => void this.#sinceSavepoint?.push(again);

  transaction<T>(work: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.#queue.push({ work: async () => resolve.bind(null, await work()), reject });
      this.#draining ??= this.#drain();
    });
  }

  /** No transaction is open while `work` runs. */
  paused(work: () => Promise<void>) {
    const turn = this.#latestTurn.then(work);
    this.#latestTurn = turn.catch(() => undefined);
    return turn;
  }

  async idle() {
    await this.#draining;
  }

  async #drain() {
    while (this.#queue.length > 0) {
      await this.#gather();
      await this.paused(() =>
        this.#begin().then(
          () => this.#commitBatch(),
          (error: unknown) => {
            for (const waiting of this.#queue.splice(0)) waiting.reject(error);
          },
        ),
      );
    }
    this.#draining = undefined;
  }

  async #gather() {
    const deadline = performance.now() + GATHER_MS;
    await setImmediate();
    for (let waiting = 1; this.#queue.length > waiting && performance.now() < deadline; await setImmediate())
      waiting = this.#queue.length;
  }

  /** The command line may hold the lock. SQLite's own waiting would block the event loop. */
  async #begin() {
    const deadline = performance.now() + LOCK_WAIT_MS;
    while (!this.isWriting) {
      try {
        this.hooks.beforeBegin();
        this.#connection.exec('begin immediate');
        this.isWriting = true;
      } catch (error) {
        if (!isBusy(error) || performance.now() > deadline) throw error;
        await setTimeout(2);
      }
    }
  }

  async #commitBatch() {
    const batch: Waiting[] = [];
    const announcements: (() => void)[] = [];
    const deadline = performance.now() + BATCH_MS;
    try {
      for (let next; performance.now() < deadline && (next = this.#queue.shift());) {
        // The first needs no savepoint, which spares long work a copy of each page that it changes.
        announcements.push(await (batch.push(next) === 1 ? next.work() : this.#failingAlone(next)));
      }
      this.#connection.exec('commit');
      for (const announce of announcements) announce();
      this.hooks.afterCommit();
    } catch (error) {
      for (const waiting of batch) waiting.reject(error);
      if (this.#connection.inTransaction) this.#connection.exec('rollback');
    } finally {
      this.isWriting = false;
      this.#sinceSavepoint = undefined;
    }
  }

  async #failingAlone({ work, reject }: Waiting) {
    if (!this.#sinceSavepoint) this.#connection.exec('savepoint work');
    const writes = (this.#sinceSavepoint ??= []);
    const byOthers = writes.length;
    try {
      return await work();
    } catch (error) {
      // A full disk ends the whole transaction, and with it the work of the others.
      if (!this.#connection.inTransaction) throw error;
      if (writes.length > byOthers) {
        this.#connection.exec('rollback to work; release work');
        this.#sinceSavepoint = undefined;
        for (const again of writes.slice(0, byOthers)) again();
      }
      return reject.bind(null, error);
    }
  }
}
