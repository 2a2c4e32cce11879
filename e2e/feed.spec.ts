import { feed } from '@rollbook/contract/feed';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  drawPortrait,
  expect,
  field,
  fill,
  link,
  notSee,
  see,
  test,
  text,
} from './support';

const SAY = 'What would you like to say?';
const aSpace = async (guild) => (await guild.owner.call(feed.createSpace, { name: 'General' })).id;

async function addImage(page, bytes) {
  await button(page, 'Add an image').click();
  await chooseFile(button(page, 'Choose from your photos'), {
    name: 'site.jpg',
    mimeType: 'image/jpeg',
    bytes,
  });
}

async function choose(page, menu, item) {
  await page.getByRole('button', { name: menu }).first().click();
  await text(dialog(page), item).click();
}

test('staff open a space; a member posts with a mention, an image and a poll; another reads, votes and answers, all live @two-servers', async ({
  guild,
  open,
}) => {
  const office = await open('/c/guild/admin/spaces', guild.owner);
  await button(office, 'New space').click();
  await fill(office, { Name: 'Fieldwork' });
  await office.getByRole('switch', { name: 'For every member' }).click();
  await office.getByRole('checkbox', { name: 'Full Member' }).click();
  await checkpoint(office, 'new-space');
  await button(office, 'Create space').click();
  await expect(link(office, 'Fieldwork Full Member')).toBeVisible();
  const [{ id: spaceId }] = (await guild.owner.call(feed.spaces)).items;
  await guild.owner.call(feed.post, { spaceId, text: 'مرحبا <script>alert(1)</script>' });

  const ada = await open('/c/guild/feed', await guild.member({ name: 'Ada Quill' }));
  const ben = await open('/c/guild/feed', await guild.member({ name: 'Ben Ökri' }));
  await see(ben, 'مرحبا <script>alert(1)</script>');
  await link(ada, 'New post').click();
  await fill(ada, { [SAY]: 'A line\n'.repeat(12) });
  await expect.poll(async () => (await field(ada, SAY).boundingBox()).height).toBeGreaterThan(240);
  await fill(ada, { [SAY]: 'See https://example.org/pier. What say you, @okr' });
  await text(ada, 'Ben Ökri').click();
  await button(ada, 'Back').click();
  await link(ada, 'New post').click();
  await expect(field(ada, SAY)).toHaveValue('See https://example.org/pier. What say you, @Ben Ökri ');

  await addImage(ada, Buffer.from('not a picture'));
  await see(ada, 'could not open that photo');
  await button(ada, 'Close').click();
  await addImage(ada, await drawPortrait());
  await button(ada, 'Use this photo').click();
  await button(ada, 'Add a poll').click();
  await fill(ada, { 'Describe image 1': 'Our surveyor', 'Option 1': 'Repair' });
  await button(ada, 'Post').click();
  await see(ada, 'This is required.');
  await checkpoint(ada, 'composer');
  await fill(ada, { 'Option 2': 'Replace' });
  await button(ada, 'Post').click();

  await expect(button(ben, 'New posts')).toBeVisible();
  await notSee(ben, 'What say you');
  await checkpoint(ben, 'new-posts');
  await button(ben, 'New posts').click();
  await expect(link(ben, 'https://example.org/pier')).toHaveAttribute('href', 'https://example.org/pier');
  await button(ben, 'Open image 1: Our surveyor').click();
  await checkpoint(ben, 'viewer');
  await button(ben, 'Close').click();
  await ben.getByRole('radio', { name: 'Repair' }).click();
  await button(ben, 'More reactions').first().click();
  await ben.getByRole('checkbox', { name: 'Insightful' }).click();
  await see(ada, '1 vote');
  await expect(ada.getByRole('checkbox', { name: 'Insightful 1' })).toBeVisible();
  await checkpoint(ben, 'feed');

  await link(ben, /Notifications 1/).click();
  await link(ben, 'Ada Quill mentioned you').click();
  await fill(ben, { 'Add a comment': 'Repair it' });
  await button(ben, 'Send').click();
  await link(ada, 'Comments 1').click();
  await see(ada, 'Repair it');
  await choose(ben, 'Options for the comment', 'Edit comment');
  await fill(ben, { Comment: 'Repair it soon' });
  await button(ben, 'Save').click();
  await see(ada, 'Repair it soon');
  await checkpoint(ben, 'post');

  await choose(ada, 'Options for the post', 'Edit post');
  await see(ada, 'the options stay as they are');
  await fill(ada, { [SAY]: 'The jetty needs work' });
  await button(ada, 'Save').click();
  await see(ben, 'The jetty needs work');

  await link(office, 'Fieldwork').click();
  await choose(office, 'Options for the post by Ada', 'Pin to the top');
  await expect(link(office, 'The jetty needs work')).toBeVisible();
  await button(office, 'Search the feed').click();
  await office.getByRole('searchbox').fill('JETT');
  await notSee(office, 'مرحبا');

  await choose(ada, 'Options for the post', 'Delete post');
  await button(ada, 'Delete').click();
  await see(ben, 'Not available in this community');
  await see(office, 'No post matches');
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('check 9: a post made in airplane mode is pending, survives a restart, and is published on reconnecting', async ({
    guild,
    open,
  }) => {
    await aSpace(guild);
    const ada = await open('/c/guild/feed', await guild.member());
    const ben = await open('/c/guild/feed', await guild.member());
    await link(ada, 'New post').click();
    await ada.waitForFunction(
      () => navigator.serviceWorker.controller && localStorage['rollbook.cache']?.includes('General'),
    );

    await ada.context().setOffline(true);
    await fill(ada, { [SAY]: 'Written in the air' });
    await addImage(ada, await drawPortrait());
    await button(ada, 'Use this photo').click();
    await fill(ada, { 'Describe image 1': 'The view' });
    await button(ada, 'Post').click();
    await see(ada, 'pending');
    await ada.reload();
    await see(ada, 'pending');
    await checkpoint(ada, 'pending');
    await see(ben, 'No posts yet');

    await ada.context().setOffline(false);
    await see(ben, 'Written in the air');
    await expect(button(ben, 'Open image 1: The view')).toBeVisible();
    await notSee(ada, 'pending');
    await expect(text(ada, 'Written in the air')).toHaveCount(1);
  });
});

test('a queued post that is refused stays to be edited, and signing out warns of it', async ({
  guild,
  open,
}) => {
  const id = await aSpace(guild);
  const page = await open('/c/guild/feed/write', await guild.member());
  await fill(page, { [SAY]: 'Too late' });
  await guild.owner.call(feed.updateSpace, { id, name: 'General', staffPostsOnly: true });
  await guild.owner.call(feed.createSpace, { name: 'Lounge' });
  await button(page, 'Post').click();
  await see(page, 'Not sent. Only staff post in General.');
  await checkpoint(page, 'refused');

  await page.goto('/account');
  await see(page, 'Download my data');
  await button(page, 'Sign out').click();
  await see(page, '1 post or message has not been sent');
  await page.goto('/c/guild/feed');
  await button(page, 'Edit').click();
  await field(page, 'Space').selectOption('Lounge');
  await button(page, 'Post').click();
  await see(page, '· Lounge');
  await notSee(page, 'Not sent');
});

test('a post with a banned word comes back to its author, who rewords it', async ({ guild, open }) => {
  await aSpace(guild);
  const office = await open('/c/guild/admin/reports', await guild.staff('moderation'));
  await button(office, 'Banned words').click();
  await fill(office, { 'Words and phrases': 'snake oil\nscam*' });
  await checkpoint(office, 'banned-words');
  await button(office, 'Save').click();
  await see(office, 'The banned words are saved.');

  const page = await open('/c/guild/feed/write', await guild.member());
  await fill(page, { [SAY]: 'They are scammers' });
  await button(page, 'Post').click();
  await see(page, '“scam…” is not allowed here.');
  await checkpoint(page, 'banned-word-refused');
  await button(page, 'Edit').click();
  await expect(field(page, SAY)).toHaveValue('They are scammers');
  await fill(page, { [SAY]: 'They never delivered' });
  await button(page, 'Post').click();
  await see(page, '· General');
  await notSee(page, 'Not sent');
});

test('a post is reported and removed, and its author is told and muted', async ({ guild, open }) => {
  const troll = await guild.member({ name: 'Terry Roll' });
  const spaceId = await aSpace(guild);
  await troll.call(feed.post, { spaceId, text: 'Buy my watches' });
  const office = await open('/c/guild/admin/reports', await guild.staff('moderation'));
  const ada = await open('/c/guild/feed', await guild.member());
  await choose(ada, 'Options for the post', 'Report this post');
  await fill(ada, { 'What is wrong?': 'It is an advertisement' });
  await button(ada, 'Send report').click();

  await see(office, 'Buy my watches');
  await checkpoint(office, 'reports');
  await button(office, 'Remove').click();
  await fill(office, { Reason: 'No advertising here' });
  await field(office, 'Mute as well').selectOption('For 7 days');
  await button(dialog(office), 'Remove').click();
  await notSee(ada, 'Buy my watches');

  const author = await open('/c/guild/notifications', troll);
  await see(author, 'A moderator removed your post');
  await see(author, 'You cannot post, comment or chat until');
  const notice = await guild.owner.call(feed.post, { spaceId, text: 'The rules of the house' });
  for (const screen of ['feed/write', `conversations/${guild.owner.id}`, `feed/${notice.id}`]) {
    await author.goto(`/c/guild/${screen}`);
    await see(author, 'A moderator has muted you until');
    await expect(author.getByRole('textbox')).toHaveCount(0);
  }
  await checkpoint(author, 'muted');
  await office.getByRole('tab', { name: 'Decided' }).click();
  await button(office, 'Lift the mute').click();
  await see(office, 'Terry Roll can write again.');
  await expect(field(author, 'Add a comment')).toBeVisible();
});
