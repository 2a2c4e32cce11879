import { Readable } from 'node:stream';
import { EVERYONE } from '@rollbook/contract/audience';
import { library } from '@rollbook/contract/library';
import { accounts } from '@rollbook/contract/accounts';
import { books, GatewayName } from '@rollbook/contract/books';
import type { ErrorBody } from '@rollbook/contract/errors';
import { feed } from '@rollbook/contract/feed';
import { payments } from '@rollbook/contract/payments';
import { operator } from '@rollbook/contract/setup';
import { notify } from '#features/notifications';
import { later } from '#platform';
import { drawPdf } from '../../dev/pictures';
import { pollCheckouts } from '../../src/features/payments/cards/jobs';
import { startRelay } from '../rig/relay';
import { setUp, type Rig } from '../rig/rig';
import { fromTests, type Answer, type Guild, type Person } from '../../dev/test-support';
import { secondsSince, times, within, type Trial } from '../trial';

const { takeCards, billFor, payByCard } = await fromTests<{
  takeCards: (rig: Rig, guild: Guild, name: GatewayName) => Promise<unknown>;
  billFor: (guild: Guild, payer: Person) => Promise<string>;
  payByCard: (rig: Rig, payer: Person, billId: string) => Promise<unknown>;
}>('paying');
const { giveDevice } = await fromTests<{
  giveDevice: (person: Person, service: Rig['fcm']) => Promise<{ pushes: () => unknown[] }>;
}>('reaching');

/** More than a lane has hands, and than PostgreSQL's pool has connections. */
const BACKLOG = 12;

interface Service {
  name: string;
  relay: Rig['relays']['mail'];
  /** Gives the server jobs that need the service. */
  burden: () => Promise<unknown>;
  /** A request that waits for the service, and the words that it should get. */
  waiter?: [ask: (index: number) => Promise<Answer>, words: RegExp];
  hasCaughtUp: () => unknown;
}

/** The services hang one after another, and are then mended together. */
export async function hangServices(trial: Trial) {
  const bucket = await startBucket(trial);
  const rig = await setUp(trial, { prepare: () => Promise.resolve(bucket?.settings ?? {}) });
  await rig.start();
  const guild = await rig.community();
  const services = [await push(rig), await gateways(rig), await mail(rig)];
  if (bucket) services.unshift(await storage(rig, bucket.relay));
  else trial.skip('Storage does not hang: set TEST_WEED to the path of SeaweedFS’s weed.');

  const waits = [];
  for (const { name, relay, burden, waiter } of services) {
    if (relay === rig.relays.mail) {
      await rig.visitor.call(accounts.requestReset, { email: guild.owner.email });
      const hasCode = () => rig.smtp.received.some(({ to }) => to === guild.owner.email);
      trial.check('A sign-in code is mailed while all those hang', await within(8, hasCode));
    }
    relay.hang();
    await burden();
    if (waiter) waits.push(checkWaiters(trial, name, ...waiter));
    trial.check(`With ${name} hanging, other requests and jobs go on`, await otherWorkGoesOn(guild));
  }
  await Promise.all(waits);

  if (trial.options.quick) trial.note('The quick form cuts short each pause of over a minute between tries.');
  const mendedAt = performance.now();
  for (const { relay } of services) relay.mend();
  await Promise.all(
    services.map(async ({ name, hasCaughtUp }) => {
      const hasRecovered = await within(trial.sized({ quick: 120, full: 20 * 60 }), async () => {
        if (trial.options.quick) await endLongPauses(rig);
        return hasCaughtUp();
      });
      trial.check(`What waited for ${name} is done ${secondsSince(mendedAt)} after its return`, hasRecovered);
    }),
  );
  trial.checkNone('No error is logged', rig.errors());
}

const endLongPauses = ({ runtime }: Rig) =>
  runtime.context().transaction(async ({ dbAcrossCommunities: db, now }) => {
    const pastAnyLease = later(now, { seconds: 70 });
    const dueNow = db.updateTable('jobs').set({ runAt: now });
    await dueNow.where('lastError', 'is not', null).where('runAt', '>', pastAnyLease).execute();
    const { numUpdatedRows } = await db
      .updateTable('checkouts')
      .set({ checkAt: now })
      .where((eb) => eb.between('checkAt', pastAnyLease, later(now, { hours: 1 })))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await dueNow.where('id', '=', pollCheckouts.name).execute();
  });

async function checkWaiters(trial: Trial, name: string, ...[ask, words]: NonNullable<Service['waiter']>) {
  const began = performance.now();
  const answers = await times(BACKLOG, ask);
  const said = [...new Set(answers.map(({ status, body }) => `${status} ${(body as ErrorBody).message}`))];
  trial.check(
    `Those who wait for ${name} are told within ${secondsSince(began)}: ${said.join(' ')}`,
    said.every((one) => words.test(one)) && performance.now() - began < 60_000,
  );
}

/** A deleted space is emptied by a job. The time allowed is less than any service is waited for. */
async function otherWorkGoesOn(guild: Guild) {
  const { id } = await guild.owner.call(feed.createSpace, { name: crypto.randomUUID() });
  await guild.owner.call(feed.post, { spaceId: id, text: 'Still here' });
  await guild.owner.call(feed.deleteSpace, { id, withPosts: 'true' });
  const itsPost = guild.context().db.selectFrom('posts').select('id').where('spaceId', '=', id);
  return within(8, async () => !(await itsPost.executeTakeFirst()));
}

const tell = (guild: Guild, byMail: boolean) =>
  times(BACKLOG, () =>
    guild
      .context()
      .transaction((tx) =>
        notify(tx, guild.owner.id, { type: 'news', title: 'News', body: '', path: [], byMail }),
      ),
  );

async function startBucket(trial: Trial) {
  if (!process.env.TEST_WEED) return undefined;
  const { settingsFor, startSeaweed } = await import('../../dev/stand-ins/seaweed');
  const { bucket, close } = await startSeaweed(process.env.TEST_WEED);
  trial.atEnd(close);
  const relay = await startRelay(trial, bucket.endpoint);
  return { relay, settings: settingsFor({ ...bucket, endpoint: relay.url }) };
}

async function storage(rig: Rig, relay: Service['relay']): Promise<Service> {
  const { owner, id: itsFolder } = await rig.community();
  const { id: folderId } = await owner.call(library.createFolder, { name: 'Minutes', audience: EVERYONE });
  const document = { folderId, file: { name: 'Minutes.pdf', bytes: drawPdf('Minutes') } };
  const unwanted = await times(BACKLOG, () => owner.call(library.publish, document));
  const { file } = await owner.call(library.get, await owner.call(library.publish, document));
  async function download() {
    const { status, bytes } = await owner.download(file.url);
    return { status, body: status === 200 ? {} : (JSON.parse(String(bytes)) as unknown) };
  }
  return {
    name: 'storage',
    relay,
    burden: () => Promise.all(unwanted.map((one) => owner.call(library.remove, one))),
    waiter: [
      (index) => (index % 2 ? download() : owner.send(library.publish, document)),
      /^503 The file storage/,
    ],
    async hasCaughtUp() {
      const stored = await Readable.from(rig.runtime.adapters.fileStore.list(itsFolder)).toArray();
      return stored.length === 1 && (await download()).status === 200;
    },
  };
}

async function push(rig: Rig): Promise<Service> {
  const guild = await rig.community();
  const { pushes } = await giveDevice(guild.owner, rig.fcm);
  return {
    name: 'push',
    relay: rig.relays.push,
    burden: () => tell(guild, false),
    hasCaughtUp: () => pushes().length === BACKLOG,
  };
}

async function mail(rig: Rig): Promise<Service> {
  const [guild, admin] = [await rig.community(), await rig.user({ isOperator: true })];
  let test: Promise<Answer> | undefined;
  return {
    name: 'mail',
    relay: rig.relays.mail,
    burden: () => tell(guild, true),
    waiter: [() => (test ??= admin.send(operator.testMail, { to: admin.email })), /No mail server answered/],
    hasCaughtUp: () => rig.smtp.received.filter(({ to }) => to === guild.owner.email).length === BACKLOG,
  };
}

async function gateways(rig: Rig): Promise<Service> {
  const paid: { owner: Person; id: string; entryId: string }[] = [];
  for (const name of GatewayName.options) {
    const guild = await rig.community();
    await takeCards(rig, guild, name);
    const payer = await guild.member();
    const id = await billFor(guild, payer);
    await payByCard(rig, payer, id);
    const receipts = guild.context().db.selectFrom('entries').select('id').where('kind', '=', 'receipt');
    paid.push({ owner: guild.owner, id, entryId: (await receipts.executeTakeFirstOrThrow()).id });
  }
  const inTurn = (index: number) => paid[index % paid.length] as (typeof paid)[number];
  return {
    name: 'the gateways',
    relay: rig.relays.gateway,
    burden: () =>
      times(BACKLOG, (index) => {
        const { owner, ...receipt } = inTurn(index);
        return owner.call(payments.refund, { ...receipt, amount: 100, reason: 'Overcharged' });
      }),
    waiter: [(index) => inTurn(index).owner.send(books.checkGateway), /^503 The card service/],
    async hasCaughtUp() {
      const entries = rig.runtime.context().dbAcrossCommunities.selectFrom('entries').select('id');
      const booked = await entries.where('kind', '=', 'refund').execute();
      return booked.length === BACKLOG && rig.gateways.refunds.length === BACKLOG;
    },
  };
}
