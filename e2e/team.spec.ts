import {
  button,
  checkpoint,
  dialog,
  expect,
  field,
  fill,
  link,
  notSee,
  see,
  signIn,
  signUp,
  test,
} from './support';

const duty = (page, name) => page.getByRole('checkbox', { name });
const row = (page, name) => page.getByRole('button', { name });

test.describe('with no mail server', () => {
  test.use({ serverOptions: { mail: false } });

  test('an owner invites a chapter officer by a copied link, and later removes them', async ({
    guild,
    open,
  }) => {
    await Promise.all([guild.chapter('North'), guild.chapter('South')]);
    const office = await open('/c/guild/admin', guild.owner);
    await office.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await link(office, 'Team').click();
    await button(office, 'Invite someone').click();
    await fill(office, { 'Full name': 'Tom Lindqvist', 'E-mail address': 'tom@example.org' });
    await button(office, 'Invite').click();
    await see(office, 'Choose at least one duty.');
    await duty(office, 'Membership').click();
    await field(office, 'Chapter').selectOption('North');
    await fill(office, { 'Last day': '2099-06-30' });
    await checkpoint(office, 'team-invite');
    await button(office, 'Invite').click();
    await see(office, 'E-mail is not set up');
    await checkpoint(office, 'team-link');
    await expect(button(office, 'Copy link')).toBeInViewport({ ratio: 1 });
    await button(office, 'Copy link').click();
    await see(office, 'The link is copied.');
    const invitation = await office.evaluate(() => navigator.clipboard.readText());
    await button(office, 'Done').click();
    await see(office, 'Membership (North, until 30 Jun 2099)');
    await checkpoint(office, 'team');

    const tom = await open(invitation);
    await see(tom, 'Tom Lindqvist');
    await see(tom, 't•••@e•••.org');
    await link(tom, 'Create an account').click();
    await expect(field(tom, 'Full name')).toHaveValue('Tom Lindqvist');
    await signUp(tom, { name: 'Tom', email: 'tom@example.org' });
    await see(tom, 'You are signed in as tom@example.org');
    await checkpoint(tom, 'invitation');
    await button(tom, 'Accept invitation').click();
    await see(tom, 'Admin Hub');
    await notSee(office, 'Not joined');
    await see(await open(invitation), 'This link no longer works');

    await row(office, 'Tom Lindqvist').click();
    await button(office, 'Remove from the team').click();
    await see(office, 'Remove Tom Lindqvist from the team?');
    await button(dialog(office), 'Remove from the team').click();
    await notSee(tom, 'Admin Hub');
    await expect(office.getByRole('dialog')).toHaveCount(0);
  });
});

test('an owner promotes a member, and cannot step down while nobody else is an owner', async ({
  guild,
  open,
}) => {
  const home = await open('/c/guild', await guild.member({ name: 'Inês Carvalho' }));
  const office = await open('/c/guild/admin/team', guild.owner);
  await button(office, 'Add from the roll').click();
  await office.getByRole('searchbox').fill('ines');
  await row(office, 'Inês Carvalho').click();
  await duty(office, 'Membership').click();
  await button(office, 'Add to the team').click();
  await see(home, 'Admin Hub');

  await row(office, guild.owner.name).click();
  await fill(office, { 'Last day': '2099-01-01' });
  await button(office, 'Save').click();
  await see(office, 'must keep one owner with no end date');
});

test('staff mail an invitation from a record, and detach the wrong person who used it', async ({
  server,
  guild,
  open,
}) => {
  const id = await guild.record({ name: 'Ada Quill', email: 'ada@example.org' });
  const office = await open(`/c/guild/admin/members/${id}`, await guild.staff('membership'));
  await button(office, 'Invite').click();
  await see(office, 'This link was e-mailed to them.');
  await checkpoint(office, 'record-invited');

  const [mail] = await server.mailTo('ada@example.org');
  const page = await open(/http\S+/.exec(mail.text)[0]);
  await link(page, 'I already have an account').click();
  await signIn(page, await server.user({ email: 'lodger@example.org' }));
  await button(page, 'Accept invitation').click();
  await see(page, 'Active');

  await see(office, 'Signs in as lodger@example.org');
  await button(office, 'Detach').click();
  await button(dialog(office), 'Detach').click();
  await see(office, 'Account detached');
  await notSee(page, 'Ada Quill');
});
