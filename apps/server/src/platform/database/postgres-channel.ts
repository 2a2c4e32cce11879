import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';

const CHANNEL = 'rollbook';
/** NOTIFY takes under 8,000 bytes, and the envelope needs some. */
const MAX_BYTES = 7500;
const RECONNECT_MS = 1000;
/** Every running server holds it, shared, which is how a restore knows of them. */
export const SERVING_LOCK = `hashtext('rollbook server'), hashtext(current_schema())`;

/** Carries messages between the servers on one database, by LISTEN and NOTIFY. */
export class PostgresChannel {
  readonly #sender = randomUUID();
  #listener: pg.Client | undefined;
  #retry: NodeJS.Timeout | undefined;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Logger,
  ) {}

  async broadcast(messages: readonly unknown[]): Promise<void> {
    const payload = JSON.stringify({ sender: this.#sender, messages });
    if (Buffer.byteLength(payload) <= MAX_BYTES || messages.length === 1) {
      await this.pool.query('select pg_notify($1, $2)', [CHANNEL, payload]);
    } else {
      await this.broadcast(messages.slice(0, messages.length / 2));
      await this.broadcast(messages.slice(messages.length / 2));
    }
  }

  async listen(onMessages: (messages: unknown[]) => void, onGap: () => void) {
    const warn = (error: unknown) =>
      this.log.warn({ reason: String(error) }, 'Live updates between servers are interrupted');
    const listener = (this.#listener = new pg.Client(this.pool.options));
    listener.on('error', warn);
    listener.on('notification', ({ payload = '' }) => {
      const { sender, messages } = JSON.parse(payload) as { sender: string; messages: unknown[] };
      if (sender !== this.#sender) onMessages(messages);
    });
    listener.once('end', () => {
      if (this.#listener !== listener) return;
      this.#retry = setTimeout(() => void this.listen(onMessages, onGap).then(onGap, warn), RECONNECT_MS);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}; select pg_advisory_lock_shared(${SERVING_LOCK})`);
  }

  async close() {
    const listener = this.#listener;
    this.#listener = undefined;
    clearTimeout(this.#retry);
    await listener?.end();
  }
}
