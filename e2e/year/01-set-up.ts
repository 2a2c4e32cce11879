import { button, checkpoint, dialog, field, fill, link, PASSWORD, see, text } from '../support';
import { OFFICE, TEACHER } from './cast';
import { acceptInvitation, confirm, navigate } from './steps';

export async function setUp(year) {
  const office = await year.follows(OFFICE, await year.printedLink());
  await fill(office, {
    Name: 'Guild of Surveyors',
    'First category of membership': 'Chartered',
    'Full name': OFFICE.name,
    'E-mail address': OFFICE.email,
    Password: PASSWORD,
  });
  await field(office, 'Currency').selectOption('GBP');
  await button(office, 'Create community').click();
  await see(office, 'Next steps');
  await checkpoint(office, 'year-01-next-steps');

  await link(office, 'Set the dues').click();
  await button(office, 'Change the plan of Chartered').click();
  await fill(office, { 'Price (GBP)': '120' });
  await confirm(office, 'Save');

  await navigate(office, 'Home');
  await link(office, 'Say how members pay').click();
  await button(office, 'Connect a gateway').click();
  const keys = year.signUpAtStripe(await text(dialog(office), /^http/).innerText());
  await fill(office, { 'Secret key': keys.secretKey, 'Webhook secret': keys.webhookSecret });
  await confirm(office, 'Check and save');
  await fill(office, { 'How to pay without a card': 'By bank transfer to account 12345678.' });
  await button(office, 'Save').click();
  await see(office, 'Saved. Bills that exist');

  await navigate(office, 'Home');
  await link(office, 'Invite the team').click();
  await button(office, 'Invite someone').click();
  await fill(office, { 'Full name': TEACHER.name, 'E-mail address': TEACHER.email });
  await office.getByRole('radio', { name: 'Faculty' }).click();
  await button(office, 'Invite').click();
  await confirm(office, 'Done');
  await checkpoint(await acceptInvitation(year, TEACHER), 'year-01-teacher');
}
