import { LIMITS } from '@rollbook/contract/limits';
import { ClientFrame, type ServerFrame } from '@rollbook/contract/live';
import type { WebSocket } from '@fastify/websocket';
import type { Actor } from '../actor';
import { ACCESS_TOKEN_SECONDS } from '../http/access-tokens';
import type { Identify } from '../http/identify';
import type { Runtime } from '../runtime';
import { channelOf, dropIfBehind } from './hub';

const HELLO_WITHIN_MS = 10_000;
const MAX_FRAMES_WAITING = 2 * LIMITS.topicsPerSocket;
const CLOSE_FOR_POLICY = 1008;

/** Speaks with one app. A socket serves one user in one community, for as long as an access token lasts. */
export function serveSocket(runtime: Runtime, identify: Identify, socket: WebSocket) {
  const { byUser, byChannel } = runtime.hub;
  const channels = new Set<string>();
  const refuse = (reason: string) => socket.close(CLOSE_FOR_POLICY, reason);
  const isOpen = () => socket.readyState === socket.OPEN;
  let deadline = setTimeout(refuse, HELLO_WITHIN_MS, 'Say hello first');
  let caller: { userId: string; actor: Actor; communityId: string } | undefined;

  function answer(frame: ServerFrame) {
    socket.send(JSON.stringify(frame));
    dropIfBehind(socket);
  }

  async function greet(token: string, slug: string) {
    const { actor, community } = await identify(token, slug);
    if (!actor.user || !community || caller || !isOpen()) return refuse('Not admitted');
    if (byUser.get(actor.user.id).size >= LIMITS.socketsPerUser)
      return refuse(`At most ${LIMITS.socketsPerUser} sockets a user`);
    caller = { userId: actor.user.id, actor, communityId: community.id };
    byUser.add(caller.userId, socket);
    clearTimeout(deadline);
    deadline = setTimeout(refuse, ACCESS_TOKEN_SECONDS * 1000, 'Connect again with a new token');
  }

  async function receive(frame: ClientFrame) {
    if (frame.type === 'hello') return greet(frame.token, frame.slug);
    if (!caller) return refuse('Say hello first');

    const channel = channelOf(caller.communityId, frame.topic);
    if (frame.type === 'unsubscribe') {
      channels.delete(channel);
      return byChannel.remove(channel, socket);
    }
    if (channels.size >= LIMITS.topicsPerSocket && !channels.has(channel)) {
      const reason = `At most ${LIMITS.topicsPerSocket} topics a socket`;
      return answer({ type: 'refused', topic: frame.topic, reason });
    }
    const [name, key = ''] = frame.topic.split(':');
    const topic = runtime.topics.find((known) => known.name === name);
    // Read again, since its settings and spaces may have changed while the socket was open.
    const community = await runtime.loadCommunity(runtime.context(), 'id', caller.communityId);
    const admitted = await topic?.admits(runtime.context(caller.actor, community), key);
    if (admitted && isOpen()) {
      channels.add(channel);
      byChannel.add(channel, socket);
    }
    answer({ type: admitted ? 'subscribed' : 'refused', topic: frame.topic });
  }

  let inOrder = Promise.resolve();
  let waiting = 0;
  socket.on('message', (data: Buffer) => {
    if (++waiting > MAX_FRAMES_WAITING) return socket.terminate();
    inOrder = inOrder
      .then(() => receive(ClientFrame.parse(JSON.parse(data.toString()))))
      .catch(() => refuse('Not admitted'))
      .finally(() => waiting--);
  });

  socket.on('close', () => {
    clearTimeout(deadline);
    if (caller) byUser.remove(caller.userId, socket);
    for (const channel of channels) byChannel.remove(channel, socket);
  });
}
