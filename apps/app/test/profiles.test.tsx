import { profiles } from '@rollbook/contract/profiles';
import { fill, launch, notSee, press, see, server } from './support';

test('a member fills in their profile, then finds a colleague by where they work', async () => {
  const guild = await server.community({ slug: 'guild' });
  const [ada, ben] = [await guild.member({ name: 'Ada King' }), await guild.member({ name: 'Ben Okri' })];
  await ben.call(profiles.update, {
    values: { location: 'Malmö', about: 'I check bearings.', phone: '040 123' },
  });

  await launch('/c/guild/me', ada);
  await press(/Edit profile/);
  await fill({ Website: 'king.example.org' });
  await press('Save profile');
  await see('https://king.example.org');

  await launch('/c/guild/directory');
  await see('Ada King');
  await fill({ 'Search by name, work or place': 'malmo' });
  await notSee('Ada King');
  await press(/Ben Okri/);
  await see('I check bearings.');
  await notSee('040 123');
});
