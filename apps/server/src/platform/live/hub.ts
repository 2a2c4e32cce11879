import type { ServerFrame } from '@rollbook/contract/live';
import type { Logger } from 'pino';
import type { WebSocket } from '@fastify/websocket';
import type { Engine } from '../database/engine';

const COALESCE_MS = 25;
/** Past this many ids, a hint says "anything" instead. */
const MAX_IDS = 20;
const CLOSE_TO_RECONNECT = 1012;
/** Beyond what the system buffers. It is room for a hint on every topic that a socket may have. */
const MAX_UNREAD_BYTES = 256 * 1024;

/** What a socket does not read waits in our memory. Its app will connect again, and fetch what it missed. */
export function dropIfBehind(socket: WebSocket) {
  if (socket.bufferedAmount > MAX_UNREAD_BYTES) socket.terminate();
}

interface Hint {
  communityId: string;
  topic: string;
  ids: string[];
}
export type Signal = Hint | { disconnect: string };

/** Sockets in named groups. */
class Groups {
  readonly #groups = new Map<string, Set<WebSocket>>();

  add(name: string, socket: WebSocket) {
    this.#groups.set(name, this.get(name).add(socket));
  }
  remove(name: string, socket: WebSocket) {
    const group = this.get(name);
    group.delete(socket);
    if (group.size === 0) this.#groups.delete(name);
  }
  get(name: string) {
    return this.#groups.get(name) ?? new Set<WebSocket>();
  }
  names() {
    return [...this.#groups.keys()];
  }
}

export const channelOf = (communityId: string, topic: string) => `${communityId}/${topic}`;

/** Passes hints to the sockets that listen for them, on this server and on the others. */
export class Hub {
  readonly byUser = new Groups();
  readonly byChannel = new Groups();
  readonly #hints = new Map<string, Hint>();
  readonly #disconnects = new Set<string>();
  #timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly broadcast: (signals: Signal[]) => Promise<void>,
    private readonly log: Logger,
  ) {}

  async listenToOtherServers({ channel }: Engine) {
    await channel?.listen(
      (signals) => this.deliver(signals as Signal[]),
      // An app that reconnects fetches again, which makes up for whatever was missed.
      () => this.deliver(this.byUser.names().map((disconnect) => ({ disconnect }))),
    );
  }

  hint(communityId: string, topic: string, id: string | undefined) {
    const channel = channelOf(communityId, topic);
    const earlier = this.#hints.get(channel)?.ids;
    const anything = !id || earlier?.length === 0 || earlier?.length === MAX_IDS;
    this.#hints.set(channel, { communityId, topic, ids: anything ? [] : [...new Set(earlier).add(id)] });
    this.#flushSoon();
  }

  disconnect(userId: string) {
    this.deliver([{ disconnect: userId }]);
    this.#disconnects.add(userId);
    this.#flushSoon();
  }

  async flush() {
    clearTimeout(this.#timer);
    this.#timer = undefined;
    const hints = [...this.#hints.values()];
    const signals = [...[...this.#disconnects].map((disconnect) => ({ disconnect })), ...hints];
    this.#hints.clear();
    this.#disconnects.clear();
    if (signals.length === 0) return;
    this.deliver(hints);
    await this.broadcast(signals).catch((error: unknown) =>
      this.log.warn({ err: error }, 'Hints did not reach the other servers'),
    );
  }

  #flushSoon() {
    this.#timer ??= setTimeout(() => void this.flush(), COALESCE_MS);
  }

  deliver(signals: Signal[]) {
    for (const signal of signals) {
      if ('disconnect' in signal) {
        for (const socket of this.byUser.get(signal.disconnect)) socket.close(CLOSE_TO_RECONNECT);
      } else {
        const frame = JSON.stringify({
          type: 'hint',
          topic: signal.topic,
          ids: signal.ids,
        } satisfies ServerFrame);
        for (const socket of this.byChannel.get(channelOf(signal.communityId, signal.topic))) {
          socket.send(frame);
          dropIfBehind(socket);
        }
      }
    }
  }
}
