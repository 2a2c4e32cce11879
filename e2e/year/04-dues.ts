import { button, checkpoint, field, fill, link, notSee, see } from '../support';
import { NEWCOMER, OFFICE } from './cast';
import { checkOut, confirm, navigate, openInHub } from './steps';

export async function chaseDues(year) {
  await year.turnsTo('2031-03-17');
  const office = await year.opensTheApp(OFFICE);
  await openInHub(office, 'Members');
  await field(office, 'Bills').selectOption('Overdue');
  await see(office, /^2 people$/);
  await notSee(office, 'Invite: finished');
  await checkpoint(office, 'year-04-debtors');
  await navigate(office, 'Home');
  await see(office, '8 of 9 done');
  await checkpoint(office, 'year-04-work');
  await link(office, 'overdue bills to chase').click();
  await button(office, 'Remind').click();
  await confirm(office, 'Send 2 reminders');

  const ben = await year.followsMail(NEWCOMER, /reminder|overdue/i);
  await checkOut(ben, '£120.00');
  await checkpoint(ben, 'year-04-paid');
  await link(ben, 'Open the app').click();
  await see(ben, 'Show my card');
  await notSee(ben, 'to pay');
  await notSee(office, NEWCOMER.name);

  await link(office, 'Cy Moss').click();
  await button(office, 'Record a payment').click();
  await fill(office, { 'Amount (GBP)': '50', Reference: '000417' });
  await field(office, 'Paid by').selectOption('Cheque');
  await confirm(office, 'Record');
  await see(office, 'This bill is paid.');
  await navigate(office, 'Home');
  await link(office, 'bill with money to refund').click();
  await link(office, 'Cy Moss').click();
  await button(office, 'Refund').click();
  await fill(office, { Reason: 'The cheque was for too much.' });
  await confirm(office, 'Record the refund');
}
