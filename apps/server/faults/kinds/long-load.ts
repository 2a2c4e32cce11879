import { connect, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { EVERYONE } from '@rollbook/contract/audience';
import { cards } from '@rollbook/contract/cards';
import { chat } from '@rollbook/contract/chat';
import { events } from '@rollbook/contract/events';
import { feed, feedTopics } from '@rollbook/contract/feed';
import { home } from '@rollbook/contract/home';
import { imports } from '@rollbook/contract/imports';
import { library } from '@rollbook/contract/library';
import type { ClientFrame } from '@rollbook/contract/live';
import { members } from '@rollbook/contract/members';
import { payments } from '@rollbook/contract/payments';
import { percentile } from '../../bench/load';
import { seededRandom } from '../../dev/large/random';
import { drawPdf } from '../../dev/pictures';
import { audit } from '../rig/audit';
import { canMeasure, CANNOT_MEASURE, openDescriptors, peakMegabytes } from '../rig/memory';
import { setUp, type Rig } from '../rig/rig';
import type { Listener, Person } from '../../dev/test-support';
import { prepareWrites } from '../rig/writes';
import { times, type Trial } from '../trial';

const MEMBERS_READ = [home.get, feed.list, chat.list, events.list, library.list, cards.get, payments.mine];
const STAFF_READ = [members.list, payments.list, imports.exportRoll];
const BUDGET_MB = 400;
/** How far the last fifth of the run may stand above the middle one. */
const LEVEL = 1.1;

export async function loadForLong(trial: Trial) {
  if (!canMeasure) return trial.skip(CANNOT_MEASURE);
  const size = trial.sized({
    quick: { seconds: 8, members: 20, sockets: 100, storms: 2 },
    full: { seconds: 600, members: 200, sockets: 1000, storms: 20 },
  });
  const random = seededRandom(trial.options.seed);
  const rig = await setUp(trial);
  rig.smtp.envelopesOnly();
  const server = await rig.start();
  const writes = await prepareWrites(trial, await rig.community(), size.members);
  const topic = feedTopics.space(writes.spaceId);
  let retries = 0;
  /** The system may turn away some of a crowd, and an app then connects again. */
  async function listen(index: number, triesLeft = 3): Promise<Listener> {
    const listener = await (writes.members[index % size.members] as Person)
      .listen(topic)
      .catch(() => undefined);
    if (listener?.frames[0]?.type === 'subscribed') return listener;
    if (triesLeft === 0) throw new Error('A socket was turned away four times');
    retries++;
    return sleep(1000).then(() => listen(index, triesLeft - 1));
  }
  const stallDownload = await stalledDownloads(trial, rig);

  const endsAt = performance.now() + size.seconds * 1000;
  /** Gives how many times it was done. */
  async function every(milliseconds: number, work: () => unknown) {
    let rounds = 0;
    for (; performance.now() < endsAt; rounds++) await Promise.all([work(), sleep(milliseconds)]);
    return rounds;
  }

  let listeners: Listener[] = [];
  async function reconnectAll() {
    for (const { socket } of listeners) socket.terminate();
    listeners = await times(size.sockets, listen);
    for (const { socket } of listeners.slice(0, size.sockets / 10)) socket.pause();
  }

  let deaf: Listener['socket'] | undefined;
  let deafSockets = 0;
  /** Each frame is owed an answer, and this socket reads none. */
  async function talkWithoutListening() {
    if (!deaf || deaf.readyState !== deaf.OPEN) (deaf = (await listen(deafSockets++)).socket).pause();
    const frame: ClientFrame = { type: 'subscribe', topic: '名'.repeat(120) };
    for (let frames = 0; frames < 50; frames++) deaf.send(JSON.stringify(frame));
  }

  const samples = { megabytes: [] as number[], descriptors: [] as number[] };
  const spentBefore = await server.processorMicroseconds();
  const stopWriting = writes.keepWriting({ writers: 2, pauseMs: 700 });
  const [reads, staffReads, downloads, storms] = await Promise.all([
    every(25, () => random.pick(writes.members).call(random.pick(MEMBERS_READ))),
    every(500, () => writes.guild.owner.call(random.pick(STAFF_READ))),
    every(1000, stallDownload),
    every((size.seconds * 1000) / size.storms, reconnectAll),
    every(100, talkWithoutListening),
    every(1000, () => {
      samples.megabytes.push(server.megabytes());
      samples.descriptors.push(openDescriptors(server));
    }),
  ]);
  await stopWriting();

  const cores = ((await server.processorMicroseconds()) - spentBefore) / 1e6 / size.seconds;
  trial.note(
    `${size.seconds} s at ${cores.toFixed(2)} of a core: ${reads + staffReads} reads, ${downloads} downloads that nobody read, ${deafSockets} sockets that only talked`,
  );
  trial.note(`${size.sockets} sockets connected at once, ${storms} times, with ${retries} second tries`);
  const peak = peakMegabytes(server);
  trial.check(`Memory peaks at ${peak} MB, under ${BUDGET_MB}`, peak < BUDGET_MB);
  if (trial.options.quick) trial.skip('Whether memory levels off shows only in the full form.');
  else {
    checkLevel(trial, 'Memory levels off, in MB', samples.megabytes);
    checkLevel(trial, 'Open files and connections level off', samples.descriptors);
  }
  trial.checkNone('No write gets a 5xx, and no error is logged', [...writes.failures, ...rig.errors()]);
  await audit(trial, rig, writes);
}

function checkLevel(trial: Trial, claim: string, samples: number[]) {
  const fifth = (index: number) =>
    percentile(samples.slice((samples.length * index) / 5, (samples.length * (index + 1)) / 5), 0.5);
  const medians = [0, 1, 2, 3, 4].map((index) => Math.round(fifth(index)));
  trial.check(`${claim}: ${medians.join(', ')} (the median of each fifth)`, fifth(4) <= fifth(2) * LEVEL);
}

/** Makes the function that asks for a file larger than the system's buffers, and neither reads it nor hangs up. */
async function stalledDownloads(trial: Trial, rig: Rig) {
  const { owner } = await rig.community();
  const { id: folderId } = await owner.call(library.createFolder, { name: 'Large', audience: EVERYONE });
  const file = { name: 'Large.pdf', bytes: Buffer.concat([drawPdf('Large'), Buffer.alloc(9 * 1024 ** 2)]) };
  const { url } = (await owner.call(library.get, await owner.call(library.publish, { folderId, file }))).file;

  const readers: Socket[] = [];
  trial.atEnd(() => readers.forEach((reader) => reader.destroy()));
  return () => {
    const reader = connect(Number(new URL(rig.url).port), '127.0.0.1').on('error', () => undefined);
    reader.pause().write(`GET ${url} HTTP/1.1\r\nhost: localhost\r\n\r\n`);
    readers.push(reader);
  };
}
