import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { findServer, readAddress } from './find-server';

const [RELEASE, DEVELOPMENT] = [{ allowsHttp: false }, { allowsHttp: true }];
const origin = 'https://members.example.org';

test.each([
  'members.example.org',
  ' Members.Example.ORG \n',
  'members.example.org.',
  'https://members.example.org/',
  'https:/members.example.org',
  'HTTPS://members.example.org:443',
  'http://members.example.org',
  '<https://members.example.org>',
  '“members.example.org”',
  '\u202amembers.example.org\u200b\u00a0',
  'ｍｅｍｂｅｒｓ．ｅｘａｍｐｌｅ．ｏｒｇ',
  'https://members.example.org/sign-in?next=%2Faccount',
])('%j names the server alone', (typed) => {
  expect(readAddress(typed, RELEASE)).toEqual({ origin });
});

test.each([
  ['members.example.org/join/guild', '/join/guild'],
  ['https://members.example.org/invitation/guild/aB3.x-Y_', '/invitation/guild/aB3.x-Y_'],
  ['Join us (https://members.example.org/join/guild). See you!', '/join/guild'],
  ['https://members.example.org/c/guild/courses?tab=available#top', '/c/guild/courses?tab=available'],
])('%j also names a screen', (typed, path) => {
  expect(readAddress(typed, RELEASE)).toEqual({ origin, path });
});

test.each([
  ['', 'Enter a web address'],
  ['guild', 'Enter a web address'],
  ['Institute of Bridge Engineers', 'Enter a web address'],
  ['rollbook://c/guild', 'Enter a web address'],
  ['https://members.example.org@other.example', 'Enter a web address'],
  ['ada@example.org', 'That is an e-mail address'],
])('%j is refused', (typed, message) => {
  expect(() => readAddress(typed, RELEASE)).toThrow(message);
});

async function siteThat(answer) {
  const site = createServer(answer).listen(0, '127.0.0.1');
  await once(site, 'listening');
  onTestFinished(() => void site.close());
  return `http://127.0.0.1:${site.address().port}`;
}
const serverThatIs = (state) => siteThat((_, reply) => reply.end(JSON.stringify({ state, reach: 'http' })));

test('only a development build speaks plain HTTP', async () => {
  const server = await serverThatIs('done');
  expect(await findServer(server, DEVELOPMENT)).toEqual({ origin: server });
  await expect(findServer(server, RELEASE)).rejects.toThrow('No secure connection');
});

test('an address that redirects gives the one that it leads to', async () => {
  const server = await serverThatIs('done');
  const alias = await siteThat(({ url }, reply) => reply.writeHead(301, { location: server + url }).end());
  expect(await findServer(`${alias}/join/guild`, DEVELOPMENT)).toEqual({
    origin: server,
    path: '/join/guild',
  });
});

test('another site, and a server with no owner yet, are each named for what they are', async () => {
  for (const body of ['<h1>Welcome</h1>', '{"ok":true}']) {
    const site = await siteThat((_, reply) => reply.end(body));
    await expect(findServer(site, DEVELOPMENT)).rejects.toThrow('is not a Rollbook server');
  }
  await expect(findServer(await serverThatIs('needs link'), DEVELOPMENT)).rejects.toThrow('not set up yet');
});
