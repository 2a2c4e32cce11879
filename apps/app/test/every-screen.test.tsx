import { NO_ACCESS } from '@rollbook/contract/errors';
import { globSync } from 'tinyglobby';
import { device, goTo, launch, openDemo, pathShown, press, screen, server, signIn, waitFor } from './support';
import { ROUTES } from './support/routes';

// Nothing has a size here, so a list would take all its rows to be in view, and fetch page after page.
jest.mock('@shopify/flash-list', () => {
  const { FlashList } = jest.requireActual('@shopify/flash-list');
  return {
    FlashList: (props) => <FlashList {...props} data={props.data?.slice(0, 3)} onEndReached={null} />,
  };
});

const BAD_NEWS = [NO_ACCESS, 'This did not load', 'Not saved on this device', 'Something went wrong'];
const PATIENCE_MS = 20_000;

/** One walk through the tree, which is many times quicker than a query for each thing. */
function look() {
  const seen = { hasTitle: false, isLoading: device.traffic.some(({ isOver }) => !isOver), badNews: [] };
  function walk(node) {
    if (BAD_NEWS.includes(node)) seen.badNews.push(node);
    seen.hasTitle ||= node?.props?.role === 'heading';
    seen.isLoading ||= node?.props?.['aria-label'] === 'Loading';
    node?.children?.forEach(walk);
  }
  if (!seen.isLoading) [screen.toJSON()].flat().forEach(walk);
  return seen;
}

/** What is wrong with the screen at an address, once it has stopped asking the server for things. */
async function faultsAt(address) {
  device.traffic.length = 0;
  await goTo(address);
  const giveUpAt = Date.now() + PATIENCE_MS;
  let seen;
  for (let calmLooks = 0; calmLooks < 2 && Date.now() < giveUpAt;) {
    await new Promise((resolve) => setTimeout(resolve, 5));
    seen = look();
    calmLooks = seen.isLoading ? 0 : calmLooks + 1;
  }
  return [
    ...seen.badNews,
    ...device.traffic.map(({ url, status }) => !(status < 400) && `${url} answered ${status}`),
    seen.isLoading && 'It is still loading',
    !seen.hasTitle && 'It has no title',
    pathShown() !== address.split('?')[0] && `It led to ${pathShown()}`,
  ].filter(Boolean);
}

test('every route is listed in support/routes.ts', () => {
  const files = globSync('**/*.tsx', { cwd: 'app', ignore: ['**/_layout.tsx', '+native-intent.tsx'] });
  expect(ROUTES.map(({ file }) => file).sort()).toEqual(files.sort());
});

test('every route of the demo opens for each role that can reach it', async () => {
  const people = await openDemo(server);
  expect(ROUTES.filter(({ admits }) => !people.some(admits))).toEqual([]);

  const faults = [];
  await launch('/sign-in');
  await screen.findByLabelText('Password');
  for (const person of people) {
    if (person.email) {
      await goTo('/sign-in?next=/account');
      await signIn(person);
      await waitFor(() => expect(pathShown()).toBe('/account'));
    }
    for (const { file, addressFor } of ROUTES.filter(({ admits }) => admits(person)))
      for (const fault of await faultsAt(addressFor(person)))
        faults.push(`${file}, as ${person.role}: ${fault}`);
    if (person.email) {
      await goTo('/account');
      await press('Sign out');
      await waitFor(() => expect(pathShown()).toBe('/sign-in'));
    }
  }
  expect(faults).toEqual([]);
}, 600_000);
