import { button, checkpoint, chooseFile, drawPdf, field, fill, link, see, signUp, text } from '../support';
import { NEWCOMER, OFFICE } from './cast';
import { confirm, navigate } from './steps';

export async function admitAnApplicant(year) {
  await year.turnsTo('2031-02-03');
  const office = await year.opensTheApp(OFFICE);
  const ben = await year.follows(NEWCOMER, await text(office, /^http.*\/join\//).innerText());
  await link(ben, 'Apply to join').click();
  await signUp(ben, NEWCOMER);
  await fill(ben, { Phone: '020 7946 0000' });
  await button(ben, 'Continue').click();
  await fill(ben, { 'Your work and qualifications': 'Six years of harbour surveys.' });
  await button(ben, 'Continue').click();
  await chooseFile(button(ben, 'Choose a file: Supporting document'), {
    name: 'degree.pdf',
    bytes: drawPdf('University of Northgate'),
  });
  await see(ben, 'degree.pdf');
  await button(ben, 'Continue').click();
  await field(ben, 'I make this declaration').click();
  await button(ben, 'Submit application').click();
  await see(ben, 'Waiting for staff');

  await link(office, NEWCOMER.name).click();
  await see(office, 'Six years of harbour surveys.');
  await button(office, 'Approve').click();
  await see(office, 'and are billed £120.00.');
  await checkpoint(office, 'year-03-approve');
  await confirm(office, 'Approve');

  await navigate(ben, 'Home');
  await see(ben, /^Approved$/);
  await see(ben, /^0006$/);
  await see(ben, '£120.00 to pay');
  await checkpoint(ben, 'year-03-welcome');
}
