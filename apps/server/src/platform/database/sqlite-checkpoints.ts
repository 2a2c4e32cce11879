import type Sqlite from 'better-sqlite3';
import type { Logger } from 'pino';
import { Thread, type Answerer } from '../thread';
import type { SqliteWriter } from './sqlite-writer';

/** A page that changes many times between two checkpoints is copied once. */
const PAGES_BETWEEN = 25_000;

const checkpointer: Answerer<typeof Sqlite, 'copy', void> = (Database, path) => () => {
  const connection = new Database(path, { fileMustExist: true });
  try {
    connection.exec('pragma synchronous = full; pragma wal_checkpoint(passive)');
  } finally {
    connection.close();
  }
};

/**
 * Copies the write-ahead log into the database on another thread. SQLite would do that inside a commit, which stops
 * the event loop for as long as the disk takes.
 */
export class Checkpoints {
  readonly #pagesLogged: () => number;
  readonly #thread: Thread<'copy', void>;
  #running: Promise<void> | undefined;
  #pagesAtLast = 0;

  constructor(
    connection: Sqlite.Database,
    private readonly writer: SqliteWriter,
    private readonly log: Logger,
  ) {
    this.#thread = new Thread('better-sqlite3', checkpointer, { given: connection.name });
    connection.pragma('wal_autocheckpoint = 0');
    // A long read, such as a backup's, lets the log grow. This gives the room back afterwards.
    connection.pragma(`journal_size_limit = ${2 * PAGES_BETWEEN * 4096}`);
    const look = connection.prepare<[], { log: number }>('pragma wal_checkpoint(noop)');
    this.#pagesLogged = () => look.get()?.log ?? 0;
  }

  afterCommit() {
    if (this.#running) return;
    const pages = this.#pagesLogged();
    if (pages < this.#pagesAtLast) this.#pagesAtLast = 0;
    if (pages < this.#pagesAtLast + PAGES_BETWEEN) return;
    this.#pagesAtLast = pages;
    this.#running = this.#run().finally(() => (this.#running = undefined));
  }

  async close() {
    await this.#running;
    await this.#thread.end();
  }

  async #run() {
    const copy = () => this.#thread.ask('copy');
    try {
      // The second round is short, since it has only what came during the first.
      await copy();
      await copy();
      // The log starts over only once all of it is copied, so writes wait for the little that came meanwhile.
      await this.writer.paused(copy);
    } catch (error) {
      this.log.error({ err: error }, 'could not copy the write-ahead log into the database');
    }
  }
}
