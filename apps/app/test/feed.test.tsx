import { chat } from '@rollbook/contract/chat';
import { feed } from '@rollbook/contract/feed';
import { device, drawPortrait, fill, launch, notSee, press, saved, see, server, setOnline } from './support';

test('check 9: a post written in airplane mode is pending, survives a restart, and is published with its image', async () => {
  const guild = await server.community();
  await guild.owner.call(feed.createSpace, { name: 'General' });
  await launch(`/c/${guild.slug}/feed`, await guild.member());
  await saved(feed.spaces);

  setOnline(false);
  await press('New post');
  await fill({ 'What would you like to say?': 'Written in the air' });
  device.nextFile = { name: 'view.jpg', bytes: await drawPortrait() };
  for (const step of ['Add an image', 'Choose from your photos', 'Use this photo']) await press(step);
  await fill({ 'Describe image 1': 'The view' });
  await press('Post');
  await see('pending');

  for (const uri of device.files.keys()) if (uri.includes('/cache/')) device.files.delete(uri);
  await launch(`/c/${guild.slug}/feed`);
  await see('pending');
  expect((await guild.owner.call(feed.list)).items).toEqual([]);

  setOnline(true);
  await notSee('pending');
  await see('Written in the air');
  expect((await guild.owner.call(feed.list)).items).toMatchObject([
    { text: 'Written in the air', images: [{ alt: 'The view' }] },
  ]);
});

test('a request is accepted and answered', async () => {
  const guild = await server.community();
  const member = await guild.member();
  await guild.owner.call(chat.send, { id: member.id, text: 'Welcome aboard' });
  await launch(`/c/${guild.slug}/conversations/${guild.owner.id}`, member);
  await see('Welcome aboard');
  await press('Accept');
  await fill({ 'Write a message': 'Glad to be here' });
  await press('Send');
  await see('Sent');
  expect((await guild.owner.call(chat.list)).items).toMatchObject([{ last: { text: 'Glad to be here' } }]);
});
