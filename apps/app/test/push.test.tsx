import { chat } from '@rollbook/contract/chat';
import { members } from '@rollbook/contract/members';
import {
  device,
  goTo,
  launch,
  notSee,
  openLink,
  press,
  replacePushToken,
  screen,
  see,
  server,
  signIn,
  systemBack,
  tapPush,
  waitFor,
} from './support';

const service = process.env.EXPO_OS === 'ios' ? server.apns : server.fcm;

/** The data of each push for this phone, taken from the payload as Expo's native code takes it. */
async function pushesReceived() {
  await server.runJobs();
  return service.received
    .filter(({ token }) => token === device.push.token)
    .map(({ payload, data }) => payload?.body ?? JSON.parse(data.body));
}
const isIn = ({ slug }) =>
  waitFor(() => expect(JSON.parse(device.storage.get('rollbook.session')).lastSlug).toBe(slug));

test('check 12: a chat push opens its conversation in its community, whatever state the app is in', async () => {
  const [surveyors, writers] = [
    await server.community(),
    await server.community({ name: 'Society of Writers' }),
  ];
  const ada = await surveyors.member({ name: 'Ada Lovelace' });
  const { id } = await writers.member({ account: ada });
  device.push.token = service.newDevice().token;
  await launch(`/c/${surveyors.slug}`, ada);
  await see('Ada Lovelace');
  expect(device.push.allowed).toBeUndefined();
  await goTo(`/c/${surveyors.slug}/notifications`);
  await press('Turn on notifications');
  await see('Notifications are on.');
  await isIn(surveyors);
  device.traffic.length = 0;
  replacePushToken(service.newDevice().token);
  await waitFor(() =>
    expect(device.traffic.filter(({ body }) => body?.includes(device.push.token))).toMatchObject([
      { status: 200 },
    ]),
  );

  await writers.owner.call(chat.send, { id, text: 'Shall we meet on Friday?' });
  const [data] = await pushesReceived();
  expect(data).toEqual({ type: 'chat.request', deepLink: expect.any(String), communityId: writers.id });
  const whenInFront = (news) =>
    device.push.handler.handleNotification({ request: { content: { data: news } } });
  expect(await whenInFront(data)).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: service === server.fcm,
  });
  const seeConversation = () => screen.findByRole('button', { name: 'Accept' });

  await tapPush(data, { killed: true });
  await launch('/');
  await seeConversation();
  await see('Shall we meet on Friday?');
  await isIn(writers);
  expect(await whenInFront(data)).toMatchObject({ shouldShowBanner: false, shouldPlaySound: false });
  await screen.findByRole('link', { name: 'Feed' });
  await systemBack();
  await see('Ada Lovelace');
  await see('Society of Writers');

  await launch('/');
  await see('Ada Lovelace');
  await notSee('Shall we meet on Friday?');

  openLink(`rollbook:///c/${surveyors.slug}`);
  await isIn(surveyors);
  await tapPush(data);
  await seeConversation();
  await isIn(writers);
  await tapPush({ ...data, deepLink: `/c/${surveyors.slug}/announcements/${id}` });
  await see('Not available in this community');
  openLink(`https://members.example.org${data.deepLink}`);
  await seeConversation();
  openLink(`rollbook://c/${surveyors.slug}/announcements`);
  await see('No announcements yet');
  await isIn(surveyors);

  await goTo('/account');
  await press('Sign out');
  await screen.findByLabelText('E-mail address');
  await surveyors.owner.call(members.suspend, { id: ada.id });
  expect(await pushesReceived()).toHaveLength(1);
  await tapPush(data, { killed: true });
  await launch('/');
  await signIn(ada);
  await seeConversation();
});
