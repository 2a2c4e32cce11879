import { channels } from '@rollbook/contract/channels';
import { imports } from '@rollbook/contract/imports';
import { members } from '@rollbook/contract/members';
import { verification } from '@rollbook/contract/verification';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { drawPdf, testServer } from '#test';
import { buildWorld } from './world';

const server = await testServer();

test("an owner's download holds the records and their files, and no chat, hidden field or secret", async () => {
  const { owner, member, colleague, secret, secrets, guild } = await buildWorld(server);
  await owner.call(channels.connect, {
    gateway: { ...server.twilio.account, authToken: secret('twilio', []) },
  });
  await owner.call(verification.ask, { id: colleague.id });
  await colleague.call(verification.attach, {
    file: { name: `${secret('unsent', ['colleague'])}.pdf`, bytes: drawPdf('Not yet') },
  });

  const { url } = await owner.call(imports.prepareCommunity);
  const archive = unzipSync(new Uint8Array(await (await fetch(server.url + url)).arrayBuffer()));
  const records = (table) =>
    strFromU8(archive[`records/${table}.jsonl`]).split('\n').filter(Boolean).map(JSON.parse);
  const everything = Object.entries(archive).map(([path, bytes]) => path + strFromU8(bytes));
  const labelsOf = (marked) => [...new Set(marked.map(({ text }) => text.replace(/\d+zq$/, '')))];
  const held = secrets.filter(({ text }) => everything.some((entry) => entry.includes(text)));

  expect(labelsOf(held.filter(({ seenBy }) => !seenBy.includes('owner')))).toEqual([]);
  expect(labelsOf(secrets.filter((marked) => !held.includes(marked)))).toEqual(
    expect.arrayContaining(['$argon2', 'message', 'hidden', 'twilio', 'rival', 'unsent']),
  );
  expect(labelsOf(held)).toEqual(
    expect.arrayContaining(['note', 'answer', 'document', 'proof', 'post', 'bill', 'public']),
  );

  expect(everything.join()).not.toMatch(/sealed/i);

  expect(JSON.parse(strFromU8(archive['community.json']))).toMatchObject({
    version: 1,
    community: { slug: guild.slug },
  });
  const roll = await guild.context().db.selectFrom('memberships').select('id').orderBy('id').execute();
  expect(records('memberships')).toMatchObject(roll);
  expect(strFromU8(archive['members.csv'])).toContain((await owner.call(members.get, member)).email);
  expect(records('files').map(({ path, sizeBytes }) => [path, sizeBytes])).toEqual(
    Object.entries(archive).flatMap(([path, bytes]) =>
      path.startsWith('files/') ? [[path, bytes.length]] : [],
    ),
  );
  expect((await owner.call(members.activity, { id: owner.id })).items[0]).toMatchObject({
    action: 'Exported',
  });

  server.clock.advance({ minutes: 2 });
  expect((await fetch(server.url + url)).status).toBe(403);
});
