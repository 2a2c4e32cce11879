import { button, checkpoint, chooseFile, drawPdf, link, see } from '../support';
import { MEMBER, OFFICE } from './cast';
import { confirm, openInHub, tick } from './steps';

export async function verifyAgain(year) {
  await year.turnsTo('2031-09-01');
  const office = await year.opensTheApp(OFFICE);
  await openInHub(office, 'Verifications');
  await link(office, 'Open the member list').click();
  await tick(office, MEMBER.name);
  await button(office, 'Ask to verify').click();
  await confirm(office, /^Send the request/);

  const member = await year.followsMail(MEMBER, /verif/i);
  await button(member, 'These are right').click();
  await chooseFile(button(member, 'Choose a file: Proof'), {
    name: 'licence.pdf',
    bytes: drawPdf('Practising licence'),
  });
  await see(member, 'licence.pdf');
  await button(member, 'Continue').click();
  await tick(member, 'My details are right');
  await button(member, 'Submit').click();
  await see(member, 'The office is reviewing your verification.');

  await openInHub(office, 'Verifications');
  await link(office, MEMBER.name).click();
  await checkpoint(office, 'year-08-review');
  await button(office, 'Verified').click();
  await see(member, 'Your membership is verified');
}
