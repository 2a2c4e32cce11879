import { applications } from '@rollbook/contract/applications';
import { books } from '@rollbook/contract/books';
import { cards } from '@rollbook/contract/cards';
import { communities, SETTINGS_TOPIC } from '@rollbook/contract/communities';
import { dues } from '@rollbook/contract/dues';
import { home } from '@rollbook/contract/home';
import { members } from '@rollbook/contract/members';
import { operator, setup } from '@rollbook/contract/setup';
import { expect, test } from 'vitest';
import { clientOf, PASSWORD, testServer, times } from '#test';
import { CHARTERED_FORM } from '../../../dev/demo/application-forms';
import { designCategory, sendApplication } from '../../../test/applying';
import { setupLink } from './first-run';

const [fresh, contested, signedUp, server] = await times(4, () => testServer({ mail: false }));
const GUILD = {
  name: 'Guild',
  slug: 'guild',
  timeZone: 'Asia/Kolkata',
  currency: 'INR',
  brandColor: '#8a2b4a',
};
const OWNER = { name: 'Asha Rao', email: 'asha@example.org', password: PASSWORD };

async function formFor({ runtime }) {
  const token = new URL(await setupLink(runtime.context())).searchParams.get('token');
  return { ...GUILD, category: 'Fellow', owner: OWNER, token };
}

test('the set-up link makes a community and its owner, who is signed in as the operator; then it is dead', async () => {
  const { visitor } = fresh;
  const form = await formFor(fresh);
  const { token } = form;
  expect((await visitor.call(setup.status)).state).toBe('needs link');
  expect((await visitor.refusal(setup.complete, { ...form, token: token.slice(1) })).status).toBe(403);
  expect((await visitor.refusal(setup.complete, { ...form, currency: 'ZZZ' })).fields).toHaveProperty(
    'currency',
  );
  expect(await visitor.call(setup.status, { token })).toEqual({ state: 'ready', reach: 'this computer' });

  const { accessToken } = await visitor.call(setup.complete, form);
  const owner = clientOf(fresh.url, { slug: 'guild', token: () => accessToken });
  expect(await owner.call(home.me)).toMatchObject({
    user: { isOperator: true, emailProven: false },
    memberships: [{ name: 'Asha Rao', role: 'staff', community: GUILD }],
  });
  expect((await owner.call(members.categories)).items).toMatchObject([{ name: 'Fellow' }]);
  expect((await owner.call(setup.progress)).steps).toContainEqual({ step: 'mail', done: false });

  expect(await setupLink(fresh.runtime.context())).toBeNull();
  expect((await visitor.refusal(setup.complete, { ...form, slug: 'again' })).message).toContain(
    'already set up',
  );
});

test('of several who use the link at once, one succeeds', async () => {
  const form = await formFor(contested);
  const answers = await times(4, (n) =>
    contested.visitor.send(setup.complete, {
      ...form,
      slug: `guild-${n}`,
      owner: { ...OWNER, email: `${n}@example.org` },
    }),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403]);
  expect((await contested.visitor.call(communities.search)).items).toHaveLength(1);
});

test('an account made before set-up becomes the owner only with its own password', async () => {
  const early = await signedUp.user({ email: OWNER.email });
  const form = await formFor(signedUp);
  const refusal = await signedUp.visitor.refusal(setup.complete, {
    ...form,
    owner: { ...OWNER, password: 'another one' },
  });
  expect(refusal.fields['owner.password']).toContain('already has an account');
  await signedUp.visitor.call(setup.complete, form);
  expect((await early.call(home.me)).user.isOperator).toBe(true);
});

test('the operator adds a community, owns it, and finds it even when it is not listed', async () => {
  const admin = (await server.user({ isOperator: true })).in(GUILD);
  await admin.call(operator.addCommunity, GUILD);
  await admin.call(communities.update, { listed: false });
  const slugs = async (list) => (await admin.call(list)).items.map(({ slug }) => slug);
  expect(await slugs(operator.communities)).toContain('guild');
  expect(await slugs(communities.search)).not.toContain('guild');
  expect((await admin.refusal(operator.addCommunity, GUILD)).fields.slug).toContain(
    'already has the address',
  );
});

test('steps are done by doing them, or by ticking them off', async () => {
  const club = await server.community();
  const left = async () =>
    (await club.owner.call(setup.progress)).steps.filter(({ done }) => !done).map(({ step }) => step);
  // Someone who came onto the roll without applying says nothing of the steps about applications.
  const member = await club.member();
  expect(await left()).toEqual([
    'import',
    'dues',
    'payment',
    'application',
    'share',
    'admit',
    'scan',
    'team',
  ]);
  await club.owner.call(books.saveSettings, { howToPay: 'By cheque' });
  await club.owner.call(dues.savePlan, { categoryId: club.categoryId, price: 5000 });
  await club.owner.call(setup.tickOff, { steps: ['import'] });
  const id = await sendApplication(await club.applicant(), club.categoryId);
  await designCategory(club, CHARTERED_FORM);
  expect(await left()).toEqual(['admit', 'scan', 'team']);
  await club.owner.call(setup.tickOff, { steps: ['team', 'team'] });
  expect(await left()).toEqual(['admit', 'scan']);
  await club.owner.call(applications.approve, { id, step: 1 });
  expect(await left()).toEqual(['scan']);
  await club.owner.call(cards.scan, { number: (await member.call(home.visit)).membership.number });
  expect(await left()).toEqual([]);
});

test.each([
  ['http://localhost:3000', 'this computer'],
  ['http://[::1]:3000', 'this computer'],
  ['http://office.example.org', 'http'],
  ['https://members.example.org', 'https'],
])('links made from %s reach: %s', async (url, reach) => {
  const club = await server.community();
  server.runtime.settings.PUBLIC_URL = url;
  expect(await club.owner.call(setup.progress)).toMatchObject({ reach, joinUrl: `${url}/join/${club.slug}` });
});

test('a time zone and a currency from the lists can be saved, and open screens hear of it', async () => {
  const club = await server.community();
  const { timeZones, currencies } = await club.visitor.call(setup.choices);
  expect(timeZones).toEqual(expect.arrayContaining(['UTC', 'Europe/Kyiv']));
  expect(currencies).toContainEqual({ id: 'JPY', name: 'JPY · Japanese Yen' });

  const member = await club.member();
  const { hints } = await member.listen(SETTINGS_TOPIC);
  const changes = { timeZone: 'Europe/Kyiv', currency: 'JPY' };
  await club.owner.call(communities.update, changes);
  await expect.poll(hints).toHaveLength(1);
  expect((await member.call(home.visit)).community).toMatchObject(changes);
});
