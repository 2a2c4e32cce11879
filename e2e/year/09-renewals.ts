import { button, checkpoint, field, fill, link, notSee, see } from '../support';
import { MEMBER, OFFICE, VOLUNTEER } from './cast';
import { checkOut, confirm, openInHub, weakenSignal } from './steps';

export async function renew(year) {
  await year.turnsTo('2031-10-02');
  const office = await year.opensTheApp(OFFICE);
  await link(office, 'renewals to bill').click();
  await button(office, 'Switch on').click();
  await see(office, 'It bills 3 people now, for £360.00 in all');
  await confirm(office, 'Switch on');
  await see(office, 'Nobody would be billed.');

  const member = await year.opensTheApp(MEMBER);
  const regainSignal = await weakenSignal(member);
  await see(member, 'Your membership ends on 31 Oct 2031');
  await checkpoint(member, 'year-09-renew');
  await button(member, 'Renew').click();
  await checkOut(member, '£120.00');
  await link(member, 'Go to Home').click();
  await see(member, '31 Oct 2032');
  await notSee(member, 'Your membership ends');
  await regainSignal();

  await year.turnsTo('2031-10-24');
  await year.mailTo(VOLUNTEER, /reminder/i);
  await year.turnsTo('2031-11-10');
  await checkpoint(await year.opensTheApp(VOLUNTEER), 'year-09-grace');
  await year.opensTheApp(OFFICE);
  await link(office, 'overdue bills to chase').click();
  await link(office, VOLUNTEER.name).click();
  await button(office, 'Record a payment').click();
  await fill(office, { Reference: 'Statement 44' });
  await confirm(office, 'Record');
  await openInHub(office, 'Members');
  await field(office, 'Status').selectOption('Expired');
  await see(office, 'Cy Moss');
  await notSee(office, VOLUNTEER.name);
  await link(office, 'Cy Moss').click();
}
