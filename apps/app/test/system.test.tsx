import { feed } from '@rollbook/contract/feed';
import { library } from '@rollbook/contract/library';
import { StyleSheet } from 'react-native';
import {
  device,
  drawPdf,
  field,
  fill,
  launch,
  notSee,
  openLink,
  pathShown,
  press,
  pushTo,
  screen,
  see,
  server,
  systemBack,
  waitFor,
  within,
} from './support';

// Where the app meets the system's own buttons, windows and viewers.

const IS_ANDROID = process.env.EXPO_OS === 'android';
const asked = (pattern) => waitFor(() => expect(device.requests.at(-1)).toMatch(pattern));

test('Back keeps what was typed, leads from any tab to Home, and from there out of the app', async () => {
  const guild = await server.community();
  await guild.owner.call(feed.createSpace, { name: 'General' });
  await launch('/', await guild.member());
  for (const name of ['Feed', 'New post']) await press(name);
  await fill({ 'What would you like to say?': 'Half a thought' });
  await press('Add an image');
  await see('Take a photo');
  await (IS_ANDROID ? systemBack() : press('Close'));
  await notSee('Take a photo');
  await systemBack();
  await press('New post');
  expect((await field('What would you like to say?')).props.value).toBe('Half a thought');

  for (const name of ['Feed', 'Chat', 'Home', 'Learn', 'Feed', 'Me']) await press(name, 'link');
  expect(pathShown()).toBe(`/c/${guild.slug}/me`);
  await systemBack();
  expect(pathShown()).toBe(`/c/${guild.slug}`);
  if (!IS_ANDROID) return;
  await systemBack();
  expect(device.requests).toEqual(['exit']);
});

test('a tab opens again where it was left, and new posts wait above', async () => {
  const guild = await server.community();
  const { id: spaceId } = await guild.owner.call(feed.createSpace, { name: 'General' });
  const post = (text) => guild.owner.call(feed.post, { spaceId, text });
  const older = await post('The older post');
  await post('The newer post');
  await launch('/', await guild.member());
  const topmost = (prop) => screen.UNSAFE_root.findAll(({ props }) => prop in props).at(-1).props;

  await press('Feed', 'link');
  await see('The older post');
  // Nothing has a size here, so after a moment the list reports every row as in view.
  await new Promise((resolve) => setTimeout(resolve, 1000));
  topmost('onViewableItemsChanged').onViewableItemsChanged({ viewableItems: [{ key: older.id }] });
  await press('Me', 'link');
  await see('Edit profile');
  topmost('contentOffset').onScroll({ nativeEvent: { contentOffset: { x: 0, y: 300 } } });
  await post('The newest post');

  await press('Feed', 'link');
  await see('New posts');
  expect(topmost('onViewableItemsChanged').initialScrollIndex).toBe(1);
  await press('Me', 'link');
  await see('Edit profile');
  expect(topmost('contentOffset').contentOffset).toEqual({ x: 0, y: 300 });
});

test('a screen of another community opens in that one, above any sheet, and Back returns', async () => {
  const [guild, society] = [await server.community(), await server.community()];
  const ada = await guild.member();
  await society.member({ account: ada });
  await society.owner.call(library.createFolder, { name: 'Papers of the society' });
  await launch(`/c/${guild.slug}/card`, ada);
  await press('Add your photo');
  await pushTo(`/c/${society.slug}/library`);
  await see('Papers of the society');
  await waitFor(() => expect(device.windows.size).toBe(0));
  await systemBack();
  expect(pathShown()).toBe(`/c/${guild.slug}/card`);
  openLink(`rollbook://c/${society.slug}/library`);
  await see('Papers of the society');
});

test('on a phone that lies on its side, a message field is clear of the notch and free to grow', async () => {
  const guild = await server.community();
  device.insets = { top: 0, bottom: 21, left: 59, right: 59 };
  await launch(`/c/${guild.slug}/conversations/${guild.owner.id}`, await guild.member());
  const styles = [];
  for (let node = await field('Write a message'); node; node = node.parent)
    if (typeof node.type === 'string') styles.push(StyleSheet.flatten(node.props.style));
  expect(styles[0]).not.toHaveProperty('height');
  expect(styles.filter((style) => style?.paddingLeft === 59 && style.paddingRight === 59)).toHaveLength(1);
});

test('a document is read, saved, shared and replaced in the ways of the system', async () => {
  const { owner, slug } = await server.community();
  const bytes = drawPdf('Bylaws');
  const { id: folderId } = await owner.call(library.createFolder, { name: 'Papers' });
  const { id } = await owner.call(library.publish, { folderId, file: { name: 'Bylaws.pdf', bytes } });
  const path = `/c/${slug}/library/documents/${id}`;
  await launch(path, owner);
  async function choose(option) {
    await press('Options for Bylaws');
    await press(option);
  }

  await press(/^Read the PDF/);
  await asked(IS_ANDROID ? /^view application\/pdf content:.*Bylaws.pdf$/ : /^browse http.*\/files\//);

  await choose('Share a link');
  await asked(`share ${server.url}${path}`);

  await choose('Download');
  await asked(IS_ANDROID ? 'folder' : /^share file:.*Bylaws.pdf$/);
  if (IS_ANDROID) {
    await notSee('could not');
    device.nextFolder = 'content://documents';
    for (const name of ['Bylaws.pdf', 'Bylaws (2).pdf']) {
      await choose('Download');
      await see(`${name} is saved.`);
      expect(Buffer.compare(device.files.get(`content://documents/${name}`), bytes)).toBe(0);
    }
  }

  device.nextFile = new Error('The cloud drive is out of reach');
  await choose('Replace the file');
  await press(/^Choose a file/);
  await within(screen.getByTestId('window')).findByText(/That file could not be opened/);
});
