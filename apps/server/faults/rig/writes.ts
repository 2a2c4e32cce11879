import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { EVERYONE } from '@rollbook/contract/audience';
import { chat } from '@rollbook/contract/chat';
import type { ErrorBody } from '@rollbook/contract/errors';
import { events } from '@rollbook/contract/events';
import { feed } from '@rollbook/contract/feed';
import { library } from '@rollbook/contract/library';
import type { Operation, Output } from '@rollbook/contract/operation';
import { organizing } from '@rollbook/contract/organizing';
import { payments } from '@rollbook/contract/payments';
import { seededRandom } from '../../dev/large/random';
import { drawPdf, drawPortrait } from '../../dev/pictures';
import { times, type Trial } from '../trial';
import type { Guild, Call, Person } from '../../dev/test-support';

export const MONEY = { price: 5000, refund: 1500 };
const PATIENCE_MS = 300_000;
const RETRY_MS = 50;

export type Writes = Awaited<ReturnType<typeof prepareWrites>>;

/** Members and their office at work. Each write is sent until it is answered, under one idempotency key, as the app does. */
export async function prepareWrites(trial: Trial, guild: Guild, memberCount = 12) {
  const random = seededRandom(trial.options.seed);
  const { owner } = guild;
  const members = await times(memberCount, () => guild.member());
  const photo = { name: 'site.jpg', bytes: await drawPortrait() };

  /** What the server has said that it saved: for each row, its id and what marks it. */
  const acknowledged = {
    posts: [] as string[],
    messages: [] as string[],
    images: [] as string[],
    documents: [] as string[],
    registrations: [] as string[],
    receipts: [] as string[],
    refunds: [] as string[],
  };
  const tally = { answered: 0, cutOff: 0, savedUnanswered: 0 };
  /** Each kind of 5xx, as its status and message. */
  const failures = new Set<string>();

  async function surely<Op extends Operation>(person: Person, operation: Op, args: Call<Op>) {
    const options = { idempotencyKey: randomUUID() };
    const deadline = Date.now() + PATIENCE_MS;
    for (let triedAt; (triedAt = Date.now()) < deadline; await sleep(RETRY_MS)) {
      const answer = await person.send(operation, args, options).catch((error: unknown) => {
        if ((error as { cause?: { code?: string } }).cause?.code !== 'ECONNREFUSED') tally.cutOff++;
      });
      if (!answer) continue;
      if (answer.status < 400) {
        tally.answered++;
        if (madeAt((answer.body as { id?: string }).id) < triedAt) tally.savedUnanswered++;
        return answer.body as Output<Op>;
      }
      const failure = `${answer.status} ${(answer.body as ErrorBody).message}`;
      if (answer.status < 500) throw new Error(`${operation.id} was refused: ${failure}`);
      failures.add(failure);
    }
    throw new Error(`${operation.id} was never saved: ${[...failures].join(' ')}`);
  }

  const { id: spaceId } = await surely(owner, feed.createSpace, { name: 'Site notes' });
  const { id: folderId } = await surely(owner, library.createFolder, { name: 'Minutes', audience: EVERYONE });

  async function post() {
    const [author, text] = [random.pick(members), randomUUID()];
    const images = await times(random.below(3), () => surely(author, feed.uploadImage, { file: photo }));
    acknowledged.images.push(...images.map(({ id }) => id));
    const { id } = await surely(author, feed.post, { spaceId, text, images });
    acknowledged.posts.push([id, text, ...images.map((image) => image.id)].join(' '));
  }

  async function message(from = random.pick(members), to = owner) {
    const text = randomUUID();
    const { id } = await surely(from, chat.send, { id: to.id, text });
    acknowledged.messages.push(`${id} ${text}`);
  }

  async function publish() {
    const title = randomUUID();
    const file = { name: `${title}.pdf`, bytes: drawPdf(title) };
    const { id } = await surely(owner, library.publish, { folderId, file });
    acknowledged.documents.push(`${id} ${file.name}`);
  }

  async function newEvent() {
    const { id } = await surely(owner, organizing.create, {
      title: 'Lecture',
      location: 'The Hall',
      startsAt: '2999-01-01T18:00',
      endsAt: '2999-01-01T20:00',
      tickets: [{ id: 'member', name: 'Member', price: MONEY.price }],
    });
    await surely(owner, organizing.publish, { id });
    return id;
  }

  const eventIds: Promise<string>[] = [];
  let seats = 0;

  async function registerAndPay() {
    const seat = seats++;
    const member = members[seat % members.length] as Person;
    const eventId = await (eventIds[Math.floor(seat / members.length)] ??= newEvent());
    const id = String((await surely(member, events.register, { id: eventId })).billId);
    acknowledged.registrations.push(`${eventId} ${member.id} ${id}`);

    const reference = randomUUID();
    const receipt = await surely(owner, payments.record, { id, amount: MONEY.price, reference });
    acknowledged.receipts.push(`${receipt.id} ${reference}`);
    if (random.chance(0.5)) return;
    await surely(owner, payments.refund, {
      id,
      entryId: receipt.id,
      amount: MONEY.refund,
      reason: 'No meal',
    });
    acknowledged.refunds.push(receipt.id);
  }

  // Nobody may write twice to someone who has not answered.
  await Promise.all(members.map((member) => message(owner, member).then(() => message(member))));

  /** Goes on until the function that it gives is called, which waits for what is under way. */
  function keepWriting({ writers = 8, pauseMs = 0 } = {}) {
    let goesOn = true;
    const writing = times(writers, async () => {
      while (goesOn)
        await Promise.all([random.pick([post, message, publish, registerAndPay])(), sleep(pauseMs)]);
    });
    // A failure is reported by whoever stops it.
    writing.catch(() => undefined);
    trial.atEnd(() => (goesOn = false));
    return async () => {
      goesOn = false;
      await writing;
    };
  }

  return { guild, members, spaceId, folderId, photo, acknowledged, tally, failures, message, keepWriting };
}

/** The instant inside a UUIDv7. */
const madeAt = (id = '') => Number.parseInt(id.slice(0, 13).replace('-', ''), 16);
