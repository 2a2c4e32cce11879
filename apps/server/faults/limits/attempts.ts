import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { accounts } from '@rollbook/contract/accounts';
import { applications } from '@rollbook/contract/applications';
import { chat } from '@rollbook/contract/chat';
import { comments, threadTopic } from '@rollbook/contract/comments';
import { communities } from '@rollbook/contract/communities';
import type { ErrorBody } from '@rollbook/contract/errors';
import { feed, feedTopics, POST_LIMITS } from '@rollbook/contract/feed';
import { IMPORT_LIMITS, imports } from '@rollbook/contract/imports';
import { library } from '@rollbook/contract/library';
import { LIMITS } from '@rollbook/contract/limits';
import { LIVE_PATH } from '@rollbook/contract/live';
import { mentionOf } from '@rollbook/contract/mentions';
import { VIDEO_LIMITS, videoFiles } from '@rollbook/contract/video-files';
import sharp from 'sharp';
import { WebSocket } from 'ws';
import { recordFile } from '#features/files';
import { newId, toZip } from '#platform';
import { drawPdf } from '../../dev/pictures';
import type { Rig } from '../rig/rig';
import type { Answer, Person, Upload } from '../../dev/test-support';
import type { Writes } from '../rig/writes';
import { times, within } from '../trial';

const MB = 1024 ** 2;

type Scene = Writes & { rig: Rig; owner: Person };

export interface Attempt {
  what: string;
  /** What the server must say. */
  words: RegExp;
  /** Gives the step that is timed, which gives what the server said. */
  prepare: (scene: Scene) => Promise<() => Promise<string>> | (() => Promise<string>);
  isSlow?: true;
}

const spell = ({ status, body }: Answer) => `${status} ${(body as Partial<ErrorBody>).message ?? 'Taken'}`;
const text = (length: number) => 'x'.repeat(length);
const many = <Item>(length: number, make: (index: number) => Item) =>
  Array.from({ length }, (_, index) => make(index));

const request = (what: string, words: RegExp, send: (scene: Scene) => Promise<Answer>): Attempt => ({
  what,
  words,
  prepare: (scene) => () => send(scene).then(spell),
});

const post = (what: string, words: RegExp, content: object) =>
  request(what, words, ({ owner, spaceId }) => owner.send(feed.post, { spaceId, text: 'Hello', ...content }));

/** Its parts are one piece of memory, however large it is. */
function pdfOf(sizeBytes: number): Upload {
  const filling = new Blob([Buffer.alloc(MB)]);
  const bytes = new Blob([drawPdf('Large'), ...many(Math.ceil(sizeBytes / MB), () => filling)]);
  return { name: 'Large.pdf', bytes: bytes.slice(0, sizeBytes) };
}

/** A square, but for `wider`. */
function blank(pixels: number, wider = 0) {
  const height = Math.sqrt(pixels);
  return sharp({ create: { width: height + wider, height, channels: 3, background: 'white' } });
}

const images = (what: string, words: RegExp, count: number, draw: () => Promise<Buffer>): Attempt => ({
  what,
  words,
  async prepare({ owner }) {
    const file = { name: 'Large', bytes: await draw() };
    const upload = () => owner.send(feed.uploadImage, { file }).then(spell);
    return async () => [...new Set(await times(count, upload))].join(' ');
  },
});

const memberList = (what: string, words: RegExp, write: () => string | Promise<Buffer>): Attempt => ({
  what: `A member list of ${what}`,
  words,
  async prepare({ owner }) {
    const file = { name: 'List', bytes: await write() };
    return async () => {
      const { id } = await owner.call(imports.upload, { file });
      await within(600, async () => (await owner.call(imports.get, { id })).state !== 'rehearsing');
      const { obstacle, state } = await owner.call(imports.get, { id });
      return obstacle?.message ?? state;
    };
  },
});

/** A row stands for the earlier uploads, whose bytes the quota never reads. */
async function useUp({ guild }: Scene, sizeBytes: number, whose: { ownerId: string } | { byStranger: true }) {
  await guild.context().transaction(async (tx) => {
    const earlier = {
      id: newId(),
      name: 'Earlier',
      mime: 'application/pdf',
      sizeBytes,
      storagePath: newId(),
    };
    await tx.db
      .updateTable('files')
      .set(whose)
      .where('id', '=', await recordFile(tx, earlier))
      .execute();
  });
}

async function closingWords(socket: WebSocket) {
  const [code, reason] = (await once(socket, 'close', { signal: AbortSignal.timeout(8000) })) as unknown[];
  return `Closed with ${String(code)} ${String(reason)}`;
}

/** The disk's reserve is tried where there is a small disk to fill. */
type Limit = Exclude<keyof typeof LIMITS, 'diskReserveBytes'> | 'ofFeatures';

export const overTheLine: Record<Limit, Attempt | Attempt[]> = {
  jsonBytes: post('A body of 1 MB and a byte', /^413 .*max 1 MB/, {
    text: text(LIMITS.jsonBytes + 1 - '{"text":""}'.length),
  }),
  jsonDepth: post('JSON 33 levels deep', /^400 .*32 levels/, {
    more: JSON.parse('['.repeat(LIMITS.jsonDepth) + ']'.repeat(LIMITS.jsonDepth)) as unknown,
  }),
  pageRows: request('A page of 101 rows', /^400 .*at most 100/, ({ owner }) =>
    owner.send(feed.list, { limit: LIMITS.pageRows + 1 }),
  ),
  uploadBytes: request('An upload of 10 MB and a byte', /^413 .*max 10 MB/, ({ owner }) =>
    owner.send(feed.uploadImage, { file: pdfOf(LIMITS.uploadBytes + 1) }),
  ),
  staffFileMegabytes: [
    request('Allowing staff 501 MB', /^400 .*at most 500/, ({ owner }) =>
      owner.send(communities.update, { staffFileMegabytes: LIMITS.staffFileMegabytes.most + 1 }),
    ),
    {
      ...request('A document of 500 MB and a byte', /^413 .*max 500 MB/, async ({ owner, folderId }) => {
        const { most } = LIMITS.staffFileMegabytes;
        await owner.call(communities.update, { staffFileMegabytes: most });
        return owner.send(library.publish, { folderId, file: pdfOf(most * MB + 1) });
      }),
      isSlow: true,
    },
  ],
  imagePixels: images('An image of 10,001 by 10,000', /^413 .*100 megapixels/, 1, () =>
    blank(LIMITS.imagePixels, 1).jpeg({ optimiseCoding: false }).toBuffer(),
  ),
  progressiveImagePixels: images('A progressive one of 5,001 by 5,000', /^413 .*25 megapixels/, 1, () =>
    blank(LIMITS.progressiveImagePixels, 1).jpeg({ progressive: true }).toBuffer(),
  ),
  uploadQuotaBytes: request('An upload past a member’s quota', /^413 .*max 1 GB/, async (scene) => {
    const member = await scene.guild.member();
    await useUp(scene, LIMITS.uploadQuotaBytes, { ownerId: member.userId });
    return member.send(feed.uploadImage, { file: scene.photo });
  }),
  strangersQuotaBytes: request('An upload past the strangers’ quota', /^413 .*max 10 GB/, async (scene) => {
    await useUp(scene, LIMITS.strangersQuotaBytes, { byStranger: true });
    return (await scene.guild.applicant()).send(applications.attach, {
      slotId: 'supporting',
      file: scene.photo,
    });
  }),
  socketFrameBytes: {
    what: 'A frame of 16 kB and a byte',
    // The protocol's own code for "message too big".
    words: /1009/,
    prepare:
      ({ owner }) =>
      async () => {
        const { socket } = await owner.listen(feedTopics.spaces);
        socket.send(text(LIMITS.socketFrameBytes + 1));
        return closingWords(socket);
      },
  },
  socketsPerUser: {
    what: 'A 21st socket',
    words: /At most 20 sockets/,
    async prepare({ guild, rig }) {
      const member = await guild.member();
      await times(LIMITS.socketsPerUser, () => member.listen(feedTopics.spaces));
      return async () => {
        const socket = new WebSocket(rig.url + LIVE_PATH);
        await once(socket, 'open');
        socket.send(JSON.stringify({ type: 'hello', token: member.token?.(), slug: guild.slug }));
        return closingWords(socket);
      };
    },
  },
  topicsPerSocket: {
    what: 'A 201st topic',
    words: /^200 subscribed, then At most 200 topics/,
    async prepare({ owner, spaceId }) {
      const posts = await times(LIMITS.topicsPerSocket + 1, () =>
        owner.call(feed.post, { spaceId, text: 'Hi' }),
      );
      return async () => {
        const { frames } = await owner.listen(...posts.map(({ id }) => threadTopic({ kind: 'post', id })));
        const reasons = frames.flatMap((frame) => (frame.type === 'refused' ? [frame.reason] : []));
        return `${frames.filter(({ type }) => type === 'subscribed').length} subscribed, then ${reasons.join()}`;
      };
    },
  },
  ofFeatures: [
    post('A post of 10,001 characters', /^400 .*10,000 characters/, {
      text: text(POST_LIMITS.characters + 1),
    }),
    post('A post with 11 images', /^400 images.*at most 10/, {
      images: many(POST_LIMITS.images + 1, () => ({ id: newId() })),
    }),
    post('A post with 51 mentions', /^400 .*50 mentions/, {
      text: many(51, () => mentionOf(newId())).join(),
    }),
    request('A comment of 5,001 characters', /^400 .*5,000 characters/, async ({ owner, spaceId }) => {
      const { id } = await owner.call(feed.post, { spaceId, text: 'Hello' });
      return owner.send(comments.add, { kind: 'post', id, text: text(5001) });
    }),
    request('A message of 5,001 characters', /^400 .*5,000 characters/, async ({ owner, guild }) =>
      owner.send(chat.send, { id: (await guild.member()).id, text: text(5001) }),
    ),
    request('A 151st space', /^409 .*150/, async ({ rig }) => {
      const { owner } = await rig.community();
      const create = () => owner.send(feed.createSpace, { name: randomUUID() });
      await times(150 - (await owner.call(feed.spaces)).items.length, create);
      return create();
    }),
    request('A video of 2 GB and a byte', /^413 .*max 2 GB/, ({ owner }) =>
      owner.send(videoFiles.begin, { name: 'Long.mp4', sizeBytes: VIDEO_LIMITS.bytes + 1 }),
    ),
    request('A member list of 100 MB and a byte', /^413 .*max 100 MB/, ({ owner }) =>
      owner.send(imports.upload, { file: pdfOf(IMPORT_LIMITS.bytes + 1) }),
    ),
    memberList('501 columns', /columns \(max 500\)/, () =>
      ['Name', ...many(IMPORT_LIMITS.columns, (index) => `Field ${index}`)].join().concat('\nAda Okon'),
    ),
    {
      ...memberList('500,001 rows in 95 MB', /rows \(max 500,000\)/, () => {
        const row = (index: number) => `Person ${index},person${index}@example.org,${text(160)}`;
        return ['Name,E-mail,Address', ...many(IMPORT_LIMITS.rows + 1, row)].join('\n');
      }),
      isSlow: true,
    },
    {
      ...memberList('1 GB and a byte, unpacked', /max 1 GB unpacked/, () => {
        const part = text(MB);
        const parts = many(IMPORT_LIMITS.unpackedBytes / MB, (index) => ({ path: `${index}`, text: part }));
        return buffer(toZip([{ path: 'xl/workbook.xml', text: 'x' }, ...parts]));
      }),
      isSlow: true,
    },
    {
      ...request('A 3,001st write in a minute, not signed in', /^429 Too many requests/, async ({ rig }) => {
        const signOut = () => rig.visitor.send(accounts.signOut, {});
        for (let hundreds = 0; hundreds < 30; hundreds++) await times(100, signOut);
        return signOut();
      }),
      isSlow: true,
    },
  ],
};

/** The costliest things that are allowed, which must fit under the same cap. */
export const withinTheLine: Attempt[] = [
  images('Four photos of 100 megapixels at once', /^200 Taken$/, 4, () =>
    blank(LIMITS.imagePixels).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  ),
  images('Four progressive ones of 25', /^200 Taken$/, 4, () =>
    blank(LIMITS.progressiveImagePixels).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
  ),
].map((attempt) => ({ ...attempt, isSlow: true }));
