import { globSync } from 'tinyglobby';
import { goTo, launch, screen, see, server, waitFor } from './support';

/** Every route whose address needs no id. */
const paths = globSync('**/[!_+]*.tsx', { cwd: 'app' })
  .map((file) => `/${file.replace('[slug]', 'guild').replace(/\(.*\)\/|\/?(index)?\.tsx$/g, '')}`)
  .filter((path) => !path.includes('['));

test('every screen loads for an owner, with no error', async () => {
  const guild = await server.community({ slug: 'guild' });
  await launch('/', await guild.member({ name: 'Olive Owner', duties: ['owner'], isOperator: true }));
  await see('Olive Owner');
  expect(paths).toContain('/c/guild/admin/members');
  for (const path of paths) {
    await goTo(path);
    await waitFor(() =>
      expect({
        path,
        isLoading: screen.queryAllByLabelText('Loading').length > 0,
        hasTitle: screen.queryAllByRole('heading').length > 0,
      }).toEqual({ path, isLoading: false, hasTitle: true }),
    );
  }
});
