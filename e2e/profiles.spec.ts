import { applications } from '../packages/contract/src/applications';
import { memberFields } from '../packages/contract/src/member-fields';
import { profiles } from '../packages/contract/src/profiles';
import { nameOf, HARD_NAMES } from '../apps/server/dev/names';
import { drawLogo } from '../apps/server/dev/pictures';
import { PROFILE_FIELDS } from '../apps/server/dev/sample-profiles';
import {
  button,
  checkpoint,
  chooseFile,
  dialog,
  expect,
  field,
  fill,
  link,
  notSee,
  see,
  test,
  text,
} from './support';

const SEARCH = 'Search by name, work or place';

async function flip(control) {
  const before = await control.getAttribute('aria-checked');
  await control.click();
  await expect(control).not.toHaveAttribute('aria-checked', before);
}
const show = (page, label, to) =>
  flip(page.getByRole('radiogroup', { name: `Who sees ${label}` }).getByRole('radio', { name: to }));
const flipSwitch = (page, name) => flip(page.getByRole('switch', { name }));

test('a member chooses who sees each field, and each viewer gets just that', async ({ guild, open }) => {
  const ada = await guild.member({ name: 'Ada Quill' });
  const page = await open('/c/guild/me', ada);
  await link(page, 'Edit profile').click();
  await fill(page, {
    Headline: 'Land surveyor',
    Employer: 'Zephyr Mapping',
    Phone: '0113 496 0123',
    Website: 'my site',
  });
  await show(page, 'Headline', 'Public');
  await checkpoint(page, 'edit-profile');
  await button(page, 'Save profile').click();
  await see(page, 'Enter a web address');
  await fill(page, { Website: 'quill.example.org' });
  await button(page, 'Save profile').click();
  await see(page, 'See it as others do');
  await checkpoint(page, 'my-page');

  await link(page, 'See it as others do').click();
  await see(page, 'Zephyr Mapping');
  await notSee(page, '0113 496');
  await checkpoint(page, 'preview');
  await page.getByRole('tab', { name: 'As the public' }).click();
  await notSee(page, 'Zephyr Mapping');
  await see(page, 'Land surveyor');

  const colleague = await open('/c/guild/directory?q=zephyr', await guild.member());
  await link(colleague, 'Ada Quill').click();
  await see(colleague, 'quill.example.org');
  await notSee(colleague, '0113 496');

  const office = await open(`/c/guild/directory/${ada.id}`, guild.owner);
  await see(office, 'Land surveyor');
  await notSee(office, /Zephyr|0113 496/);
  await office.goto('/c/guild/admin/settings');
  await flipSwitch(office, 'Public directory');
  await see(office, '/find/guild');
  const visitor = await open('/find/guild');
  await see(visitor, 'Nobody is listed yet');

  await page.goto('/c/guild/me');
  await show(page, 'Employer', 'Hidden');
  await flipSwitch(page, 'Show me on the public page');
  await colleague.goto('/c/guild/directory?q=zephyr');
  await see(colleague, 'Nobody matches');
  await visitor.reload();
  await see(visitor, 'Land surveyor');
  await checkpoint(visitor, 'find-a-member');
  await text(visitor, 'Ada Quill').click();
  await see(dialog(visitor), 'Land surveyor');
  await notSee(visitor, /Zephyr|0113 496|quill\.example/);
  await checkpoint(visitor, 'public-profile');

  await flipSwitch(page, 'List me in the directory');
  await visitor.goto('/find/guild');
  await see(visitor, 'Nobody is listed yet');
});

test('the directory is searched and filtered, and keeps both while people are opened', async ({
  guild,
  open,
}) => {
  await guild.owner.call(memberFields.create, PROFILE_FIELDS[0]);
  const chapterId = await guild.chapter('North');
  for (const name of [...HARD_NAMES, ...Array.from({ length: 12 }, (_, n) => nameOf(n))])
    await guild.record({ name });
  const zoe = await guild.member({ name: 'Zoë Åberg', chapterId, role: 'faculty' });
  await zoe.call(profiles.update, {
    values: {
      headline: 'Principal inspector',
      about: 'I look after rural crossings.',
      location: 'Malmö',
      specialties: ['Steel', 'Masonry arches'],
      email: 'zoe@example.org',
    },
    visibility: { email: 'members' },
  });
  const page = await open('/c/guild', await guild.member({ name: 'Abe North', chapterId }));
  const office = await open(
    `/c/guild/admin/members/${await guild.record({ name: 'Abby Shy' })}`,
    guild.owner,
  );
  await flipSwitch(office, 'Listed in the directory');
  const isWide = page.viewportSize().width >= 1200;
  await link(page, 'Directory').click();
  await see(page, 'Amara Smith');
  await notSee(page, 'Abby Shy');
  await checkpoint(page, 'directory');

  await field(page, SEARCH).pressSequentially('ABE');
  await notSee(page, 'Amara Smith');
  await field(page, 'Chapter').selectOption('North');
  await link(page, 'Zoë Åberg').click();
  await see(page, 'I look after rural crossings.');
  await expect(page).toHaveURL(new RegExp(`/directory/${zoe.id}`));
  await expect(field(page, SEARCH)).toHaveCount(isWide ? 1 : 0);
  await checkpoint(page, 'person');
  await page.emulateMedia({ colorScheme: 'dark' });
  await checkpoint(page, 'person-dark');

  await button(page, 'Back').click();
  await expect(field(page, SEARCH)).toHaveValue('ABE');
  await field(page, 'Specialties').selectOption('Masonry arches');
  await expect(page.getByRole('link', { name: /Full Member · North/ })).toHaveText([/Zoë Åberg/]);
  await page.reload();
  await see(page, 'Specialties: Masonry arches');
  await fill(page, { [SEARCH]: 'nobody' });
  await button(page, 'Show everyone').click();
  await see(page, 'Amara Smith');
  await expect(page).toHaveURL(/\/directory$/);
});

test('an organization applies with its own fields, and finds them on its card and its page', async ({
  guild,
  open,
}) => {
  const office = await open('/c/guild/admin/categories', guild.owner);
  await office.getByRole('button', { name: /category/ }).click();
  await fill(dialog(office), { Name: 'Corporate Partner' });
  await flipSwitch(office, 'For organizations');
  await button(dialog(office), 'Add category').click();
  await expect(office).toHaveURL(/categories\/.+/);

  const helen = await guild.applicant({ name: 'Helen Moss' });
  const page = await open('/c/guild/application', helen);
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Corporate Partner' }).click();
  await fill(page, {
    'Name of the organization': 'Arden & Pike',
    'Contact person': 'Helen Moss',
    Website: 'ardenpike.example.org',
  });
  await checkpoint(page, 'organization-application');
  await button(page, 'Continue').click();
  await chooseFile(page.getByRole('button', { name: /Logo/ }), {
    name: 'mark.png',
    bytes: await drawLogo('#7a3e12'),
    mimeType: 'image/png',
  });
  await see(page, 'mark.png');
  await button(page, 'Continue').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Submit application').click();
  await see(page, 'Timeline');
  await guild.owner.call(applications.approve, {
    id: (await helen.call(applications.mine)).application.id,
    step: 1,
  });

  await page.goto('/c/guild/card');
  for (const words of [
    'Organization card',
    'Arden & Pike',
    'Helen Moss',
    'ardenpike.example.org',
    'Change logo',
  ])
    await see(page, words);
  await checkpoint(page, 'organization-card');
  await page.goto(`/c/guild/directory/${helen.id}`);
  await see(page, 'Contact person');
  await checkpoint(page, 'organization-page');
});
