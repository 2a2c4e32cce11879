import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import { expect, test } from 'vitest';
import { testServer } from '#test';
import { opensAScreen } from '../../../test/screens';

const FINGERPRINT = Array(32).fill('AB').join(':');
const server = await testServer({ environment: { ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase() } });

// The every-operation test checks the links that are put together at run time.
test('every path that any feature gives a notification opens a screen of the app', () => {
  const paths = globSync('apps/server/src/features/**/*.ts', { ignore: ['**/*.test.ts'] }).flatMap((file) =>
    [...readFileSync(file, 'utf8').matchAll(/\bpath(?::| =)(?:[^[\n]*\[[^\]]*\])+/g)]
      .flatMap(([assignment]) => [...assignment.matchAll(/(?<=[:=?] )\[([^\]]*)\]/g)])
      .map(([, list]) => ({
        file,
        parts: (list.match(/[^,\s][^,]*/g) ?? []).map((part) => /^'(.*)'$/.exec(part.trim())?.[1] ?? null),
      })),
  );
  expect(paths.map(({ parts }) => parts)).toEqual(
    expect.arrayContaining([[], ['admin'], ['conversations', null], ['feed', null], ['announcements', null]]),
  );
  expect(paths.filter(({ parts }) => !opensAScreen(parts))).toEqual([]);
  expect(
    [
      ['conversation', null],
      ['feed', 'nowhere'],
      ['card', null],
    ].filter(opensAScreen),
  ).toEqual([]);
});

test('iOS and Android find what lets the app open links', async () => {
  const fetchFile = async (name) => {
    const response = await fetch(`${server.url}/.well-known/${name}`, { redirect: 'manual' });
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    return response.json();
  };
  expect((await fetchFile('apple-app-site-association')).applinks.details).toEqual([
    { appIDs: ['STANDINTEA.org.rollbook.app'], components: expect.arrayContaining([{ '/': '/c/*' }]) },
  ]);
  expect(await fetchFile('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.rollbook.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});
