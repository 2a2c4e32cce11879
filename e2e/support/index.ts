import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test as base, expect } from '@playwright/test';
import { PASSWORD } from '../../apps/server/dev/builders';
import { onPostgres } from '../../apps/server/test/database';
import { startServer } from '../../apps/server/test/start-server';
import { hasS3, startS3 } from '../../apps/server/test/storage';

export { drawPdf, drawPortrait } from '../../apps/server/dev/pictures';
export { expect, PASSWORD };

/** The browser reports these by itself when a journey is refused, or goes offline, on purpose. */
const EXPECTED_NOISE =
  /Failed to load resource: .*(status of (4\d\d|502)|net::ERR_)|WebSocket connection to .* failed/;

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  /** With `TEST_TWO_SERVERS` set, two servers share PostgreSQL and this storage behind a proxy. */
  s3: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      if (!process.env.TEST_TWO_SERVERS) return provide(null);
      expect(onPostgres && hasS3, 'Two servers need TEST_DATABASE_URL, and TEST_WEED or TEST_S3_URL').toBe(
        true,
      );
      const s3 = await startS3();
      await provide(s3);
      await s3.close();
    },
    { scope: 'worker' },
  ],

  /** Each journey has a server and a database of its own. */
  async server({ serverOptions, s3 }, provide) {
    const server = await startServer({
      ...serverOptions,
      ...(s3 && {
        twoServers: true,
        environment: { ...s3.emptyPlace().environment, ...serverOptions.environment },
      }),
    });
    await server.startWorkers();
    await provide(server);
    await server.close();
  },

  async guild({ server }, provide) {
    await provide(await server.community({ name: 'Guild of Surveyors', slug: 'guild' }));
  },

  /**
   * `open(path, person?, device?)` gives a page in a browser of its own, signed in as that person. The journey fails if any
   * page logs an error, asks another host for anything, or ends on a screen that is not accessible.
   */
  async open({ browser, server }, provide, info) {
    const contexts = [];
    const faults = [];
    await provide(async (path, person, device) => {
      const context = await browser.newContext({
        ...device,
        baseURL: server.url,
        storageState: person && sessionOf(server, person),
      });
      contexts.push(context);
      context.on(
        'console',
        (message) =>
          message.type() === 'error' && !EXPECTED_NOISE.test(message.text()) && faults.push(message.text()),
      );
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on(
        'request',
        (request) =>
          /^https?:\/\/(?!localhost:|127\.0\.0\.1:)/.test(request.url()) &&
          faults.push(`Asked ${request.url()}`),
      );
      if (person)
        await context.request.post('/api/v1/auth/sign-in', {
          data: { email: person.email, password: PASSWORD, cookie: true },
          failOnStatusCode: true,
        });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    try {
      expect(faults).toEqual([]);
      if (info.status === 'passed')
        for (const page of contexts.flatMap((context) => context.pages()))
          if (page.url() !== 'about:blank') await checkAccessible(page);
    } finally {
      await Promise.all(contexts.map((context) => context.close()));
    }
  },
});

const sessionOf = (server, { userId }) => ({
  cookies: [],
  origins: [
    { origin: server.url, localStorage: [{ name: 'rollbook.session', value: JSON.stringify({ userId }) }] },
  ],
});

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

async function checkAccessible(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(AXE);
  const violations = await page.evaluate(async () => {
    const runOnly = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
    return (await globalThis.axe.run({ runOnly, resultTypes: ['violations'] })).violations;
  });
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 300)}`),
  ).toEqual([]);
}

/** Checks the screen as it stands for accessibility. With `SHOTS` set to a folder, also saves a picture of it there. */
export async function checkpoint(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  if (process.env.SHOTS)
    await page.screenshot({ path: `${process.env.SHOTS}/${name}-${test.info().project.name}.png` });
  await checkAccessible(page);
}

// Screens that are covered stay in the page, so these find only what can be seen. Each takes a page or a part of one.

const named = (role) => (within, name) => within.getByRole(role, { name, exact: true });
export const button = named('button');
export const heading = named('heading');
export const link = (within, name) => within.getByRole('link', { name }).first();
export const dialog = (page) => page.getByRole('dialog').last();
export const field = (within, label) => within.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (within, words) => within.getByText(words).filter({ visible: true });
export const see = (within, words) => expect(text(within, words).first()).toBeVisible();
export const notSee = (within, words) => expect(text(within, words)).toHaveCount(0);

export async function fill(within, values) {
  for (const [label, value] of Object.entries(values)) await field(within, label).fill(value);
}

/** Presses what opens the file picker, and answers the picker. */
export async function chooseFile(opener, { name, bytes, mimeType = 'application/octet-stream' }) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name, mimeType, buffer: bytes });
}

/** Presses a button, and gives the text of the file that it saves. */
export async function downloaded(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await download.path(), 'utf8');
}

export async function signIn(page, { email }, password = PASSWORD) {
  await expect(heading(page, 'Sign in')).toBeVisible();
  await fill(page, { 'E-mail address': email, Password: password });
  await field(page, 'Password').press('Enter');
}

export async function signUp(page, { name, email }) {
  await fill(page, { 'Full name': name, 'E-mail address': email, Password: PASSWORD });
  await button(page, 'Create account').click();
}
