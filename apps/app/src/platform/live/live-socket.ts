import { LIVE_PATH, type ClientFrame, type ServerFrame } from '@rollbook/contract/live';
import { onlineManager } from '@tanstack/react-query';
import { serverUrl } from '../server-url';
import { accessToken } from '../session/session';

const RETRY_MS = { first: 250, longest: 20_000 };

/** Called with the ids that changed, or with none where anything may have. */
type Listener = (ids: string[]) => void;

/** One community's socket. It is open while anything listens, and reconnects by itself. */
export class LiveSocket {
  private readonly listeners = new Map<string, Set<Listener>>();
  private socket: WebSocket | undefined;
  private retry: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly slug: string) {
    onlineManager.subscribe(() => this.restart(0));
  }

  /** The listener is also called each time the subscription begins, since changes before then were not heard. */
  listen(topic: string, listener: Listener): () => void {
    const group = this.listeners.get(topic) ?? new Set();
    if (this.listeners.size === 0) this.restart(0);
    if (group.size === 0) this.send({ type: 'subscribe', topic });
    else listener([]);
    this.listeners.set(topic, group.add(listener));

    return () => {
      group.delete(listener);
      if (group.size > 0) return;
      this.listeners.delete(topic);
      this.send({ type: 'unsubscribe', topic });
      if (this.listeners.size === 0) this.close();
    };
  }

  private send(frame: ClientFrame) {
    if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(frame));
  }

  private close() {
    const { socket } = this;
    this.socket = undefined;
    clearTimeout(this.retry);
    socket?.close();
  }

  private restart(
    afterMs = Math.min(RETRY_MS.first * 2 ** this.failures++, RETRY_MS.longest) * (0.5 + Math.random()),
  ) {
    this.close();
    this.retry = setTimeout(() => void this.connect().catch(() => this.restart()), afterMs);
  }

  private async connect() {
    const token = onlineManager.isOnline() && this.listeners.size > 0 && (await accessToken());
    if (!token || this.socket || this.listeners.size === 0) return;

    const socket = (this.socket = new WebSocket(serverUrl(LIVE_PATH).replace('http', 'ws')));
    socket.onopen = () => {
      this.send({ type: 'hello', token, slug: this.slug });
      for (const topic of this.listeners.keys()) this.send({ type: 'subscribe', topic });
    };
    socket.onmessage = ({ data }) => {
      const frame = JSON.parse(data as string) as ServerFrame;
      this.failures = 0;
      for (const listener of this.listeners.get(frame.topic) ?? [])
        listener(frame.type === 'hint' ? frame.ids : []);
    };
    socket.onclose = () => {
      if (this.socket === socket) this.restart();
    };
  }
}
