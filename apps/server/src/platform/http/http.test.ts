import { get } from 'node:http';
import { Readable } from 'node:stream';
import { members } from '@rollbook/contract/members';
import { describe, expect, onTestFinished, test } from 'vitest';
import { testServer, times } from '#test';
import { WEB_ROOT } from '../../../dev/web-root';
import { createHttpServer } from './server';

const server = await testServer();
const guild = await server.community();
const { owner } = guild;

describe('an idempotency key', () => {
  test('makes one change of many requests, at once or later, and gives each the same answer', async () => {
    const id = await guild.record();
    const send = () => owner.call(members.addNote, { id, text: 'Once' }, { idempotencyKey: 'note' });
    const answers = [...(await times(8, send)), await send()];
    const { items } = await owner.call(members.notes, { id });
    expect(items).toHaveLength(1);
    expect(answers).toEqual(Array(9).fill({ id: items[0].id }));
  });

  test('is checked before any business rule', async () => {
    const id = await guild.record();
    await owner.call(members.suspend, { id }, { idempotencyKey: 'suspend' });
    expect(await owner.call(members.suspend, { id }, { idempotencyKey: 'suspend' })).toEqual({});
  });

  test('is bound to its input and its user, and is not spent by a refusal', async () => {
    const id = await guild.record();
    const key = { idempotencyKey: 'shared' };
    await owner.refusal(members.reinstate, { id }, key);
    const first = await owner.call(members.addNote, { id, text: 'One' }, key);
    expect((await owner.refusal(members.addNote, { id, text: 'Two' }, key)).status).toBe(422);
    expect(
      await (await guild.staff('membership')).call(members.addNote, { id, text: 'One' }, key),
    ).not.toEqual(first);
  });
});

describe('bad input', () => {
  test.each([
    ['broken JSON', '{"text":', 400, /not valid JSON/],
    ['the wrong shape', '[1]', 400, /expected object/],
    ['a missing field', '{}', 400, /text: This is required/],
    ['too much text', JSON.stringify({ text: 'x'.repeat(5001) }), 400, /at most 5,000 characters/],
    ['a NUL', '{"text":"a\\u0000"}', 400, /cannot be stored/],
    ['half a surrogate pair', '{"text":"\\ud800"}', 400, /cannot be stored/],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), 400, /32 levels/],
    ['too large a body', JSON.stringify({ text: 'x'.repeat(1 << 20) }), 413, /max 1 MB/],
  ])('%s is refused by name', async (_, body, status, message) => {
    const response = await fetch(`${server.url}/api/v1/c/${guild.slug}/members/${owner.id}/notes`, {
      method: 'POST',
      headers: { authorization: `Bearer ${owner.token()}`, 'content-type': 'application/json' },
      body,
    });
    expect([response.status, (await response.json()).message]).toEqual([
      status,
      expect.stringMatching(message),
    ]);
  });

  test('too long an address is refused by name, and its connection is not offered for another request', async () => {
    const { status, headers, body } = await owner.send(members.list, { q: 'x'.repeat(17_000) });
    expect([status, headers.get('connection'), body]).toEqual([
      413,
      'close',
      { code: 'too_large', message: 'Address and headers too large (max 16 kB)' },
    ]);
  });

  const cursorOf = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');
  test.each([{ limit: 101 }, { after: 'nonsense' }, { after: cursorOf(['\0', 'a']) }, { status: 'retired' }])(
    'a list refuses %o',
    async (args) => {
      expect(Object.keys((await owner.refusal(members.list, args)).fields)).toEqual(Object.keys(args));
    },
  );

  test.each(['/api/v1/nothing', '/api/v1/c/nowhere/categories', '/api/v1/c/%E0%A4%A/categories'])(
    '%s gets an error in JSON',
    async (path) => {
      expect((await (await fetch(server.url + path)).json()).code).toMatch(/not_found|invalid/);
    },
  );
});

test('a download that nobody reads is ended', async () => {
  const http = await createHttpServer(server.runtime, WEB_ROOT);
  const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536)) });
  http.get('/endless', () => endless);
  // Milliseconds for seconds.
  http.server.timeout /= 1000;
  const request = get(`${await http.listen({ port: 0 })}/endless`, () => undefined);
  onTestFinished(() => (request.destroy(), http.close()));
  await expect.poll(() => endless.destroyed).toBe(true);
});

test('answers are never cached or sniffed, and pages run only our own scripts', async () => {
  const { headers } = await owner.send(members.list);
  expect([headers.get('cache-control'), headers.get('x-content-type-options')]).toEqual([
    'no-store',
    'nosniff',
  ]);
  expect((await fetch(`${server.url}/sign-in`)).headers.get('content-security-policy')).toMatch(
    /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
  );
});

test('the OpenAPI document has every operation, with its schemas', async () => {
  const { paths } = await (await fetch(`${server.url}/api/v1/openapi.json`)).json();
  const described = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(described.map(({ operationId }) => operationId).sort()).toEqual(
    server.runtime.routes.map(({ operation }) => operation.id).sort(),
  );

  const { requestBody, responses, security } = paths['/api/v1/c/{slug}/members/{id}/notes'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['text']);
  expect(responses[200].content['application/json'].schema.required).toEqual(['id']);
  expect(security).toEqual([{ accessToken: [] }]);
});
