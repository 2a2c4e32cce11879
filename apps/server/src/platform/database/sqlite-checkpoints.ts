import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker, type MessagePort } from 'node:worker_threads';
import type Sqlite from 'better-sqlite3';
import type { Logger } from 'pino';
import type { SqliteWriter } from './sqlite-writer';

/** A page that changes many times between two checkpoints is copied once. */
const PAGES_BETWEEN = 25_000;
const THREAD_KEPT_MS = 5000;

/** Runs on the thread from its own text, so it may use nothing but its arguments. */
function checkpointWhenAsked(Database: typeof Sqlite, path: string, port: MessagePort) {
  port.on('message', () => {
    const connection = new Database(path, { fileMustExist: true });
    try {
      connection.exec('pragma synchronous = full; pragma wal_checkpoint(passive)');
    } finally {
      connection.close();
    }
    port.postMessage('done');
  });
}

const SCRIPT = `const { parentPort, workerData } = require('node:worker_threads');
  (${checkpointWhenAsked.toString()})(require(workerData.library), workerData.path, parentPort);`;

/**
 * Copies the write-ahead log into the database on another thread. SQLite would do that inside a commit, which stops
 * the event loop for as long as the disk takes.
 */
export class Checkpoints {
  readonly #pagesLogged: () => number;
  #thread: Worker | undefined;
  #idle: NodeJS.Timeout | undefined;
  #running: Promise<void> | undefined;
  #pagesAtLast = 0;

  constructor(
    private readonly connection: Sqlite.Database,
    private readonly writer: SqliteWriter,
    private readonly log: Logger,
  ) {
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
    await this.#endThread();
  }

  async #run() {
    clearTimeout(this.#idle);
    try {
      // The second round is short, since it has only what came during the first.
      await this.#copy();
      await this.#copy();
      // The log starts over only once all of it is copied, so writes wait for the little that came meanwhile.
      await this.writer.paused(() => this.#copy());
      this.#idle = setTimeout(() => void this.#endThread(), THREAD_KEPT_MS).unref();
    } catch (error) {
      this.log.error({ err: error }, 'could not copy the write-ahead log into the database');
      await this.#endThread();
    }
  }

  async #copy() {
    const library = createRequire(import.meta.url).resolve('better-sqlite3');
    const workerData = { library, path: this.connection.name };
    this.#thread ??= new Worker(SCRIPT, { eval: true, execArgv: [], workerData });
    this.#thread.postMessage('copy');
    await once(this.#thread, 'message');
  }

  async #endThread() {
    const thread = this.#thread;
    this.#thread = undefined;
    clearTimeout(this.#idle);
    await thread?.terminate();
  }
}
