import { books } from '@rollbook/contract/books';
import { dues } from '@rollbook/contract/dues';
import { billFor, takeCards } from '../apps/server/test/paying';
import {
  button,
  checkpoint,
  dialog,
  downloaded,
  expect,
  field,
  fill,
  heading,
  link,
  notSee,
  see,
  test,
} from './support';

test('a member renews in two taps; a card is declined, and then one is taken', async ({
  server,
  guild,
  open,
}) => {
  await takeCards(server, guild);
  await guild.owner.call(dues.savePlan, { categoryId: guild.categoryId, price: 12_000 });
  await guild.owner.call(books.saveSettings, { howToPay: 'By bank transfer to account 12345678.' });
  const member = await guild.member({ name: 'Ada Quill', endsInDays: 12 });
  const page = await open('/c/guild', member);
  await see(page, 'Your membership ends on');
  await checkpoint(page, 'payments-home');
  await button(page, 'Renew').click();
  await expect(heading(page, 'Bill 1')).toBeVisible();
  await checkpoint(page, 'payments-checkout');
  await button(page, 'Pay $120.00 by card').click();

  await button(page, 'Pay with a card that is declined').click();
  await link(page, 'Cancel and go back').click();
  await see(page, 'Payment not completed.');
  await checkpoint(page, 'payments-not-completed');
  await page.context().setOffline(true);
  await see(page, 'Paying needs a connection.');
  await page.context().setOffline(false);

  await button(page, 'Pay by card').click();
  await button(page, 'Pay $120.00 by card').click();
  await button(page, 'Pay with a good card').click();
  expect(await downloaded(page, 'Receipt (PDF)')).toMatch(/^%PDF/);
  await notSee(page, 'Payment not completed.');
  await see(page, 'Paid. Thank you.');
  await checkpoint(page, 'payments-paid');

  // However late Home's answer comes, its saved copy must not ask for the money again.
  await page.route('**/api/v1/c/guild/home', () => undefined);
  await link(page, 'Go to Home').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(button(page, 'Renew')).toHaveCount(0);
  await page.unrouteAll();

  await billFor(guild, member, 4500);
  await page.goto('/c/guild/payments');
  await see(page, 'US$45.00 to pay');
  await notSee(page, 'Your membership ends on');
  await checkpoint(page, 'payments-mine');
  const mail = (await server.mailTo(member.email)).find(({ subject }) => subject.includes('Annual dinner'));
  const stranger = await open(/http\S+/.exec(mail.text)[0]);
  await button(stranger, 'Pay $45.00 by card').click();
  await button(stranger, 'Pay with a good card').click();
  await see(stranger, 'Paid. Thank you.');
  await notSee(page, 'to pay');
});

test('check 11: a bill is paid in parts by cheque, and a reminder for it is then disabled', async ({
  guild,
  open,
}) => {
  await guild.member({ name: 'Ada Quill' });
  const page = await open('/c/guild/admin/payments', await guild.staff('finance'));
  await see(page, 'No bills yet');
  await link(page, 'Raise a bill').click();
  await fill(page, { 'Search by name or number': 'quill' });
  await page.getByRole('button', { name: 'Ada Quill' }).click();
  await fill(page, { Description: 'Exhibition stand', 'Price (USD)': '1.000,00', 'Tax (%)': '19' });
  await see(page, 'That is US$1,000.00.');
  await checkpoint(page, 'payments-new');
  await button(page, 'Raise the bill').click();

  await button(page, 'Record a payment').click();
  await fill(page, { 'Amount (USD)': '0' });
  await button(page, 'Record').click();
  await see(page, 'Enter an amount greater than 0.');
  await see(page, 'This is required.');
  await fill(page, { 'Amount (USD)': '400', Reference: '000417' });
  await field(page, 'Paid by').selectOption('Cheque');
  await see(page, 'This leaves US$600.00 to pay.');
  const today = await field(page, 'Received on').inputValue();
  await fill(page, { 'Received on': '2020-01-01' });
  await see(page, 'That day is before the bill was issued');
  await checkpoint(page, 'payments-record');
  await fill(page, { 'Received on': today });
  await button(page, 'Record').click();
  await see(page, 'Cheque · 000417');
  await button(page, 'Send a reminder').click();
  await see(page, 'A reminder went out less than 24 hours ago.');
  await checkpoint(page, 'payments-part-paid');

  await button(page, 'Record a payment').click();
  await fill(page, { Reference: '000418' });
  await button(page, 'Record').click();
  await see(page, 'This bill is paid.');
  await expect(button(page, 'Send a reminder')).toBeDisabled();

  for (const [opener, values, submit, outcome] of [
    ['Refund', { 'Amount (USD)': '50' }, 'Record the refund', 'CN-1'],
    ['Reverse', {}, 'Reverse the payment', 'Payment reversed'],
    ['Credit or cancel', { 'Amount (USD)': '100' }, 'Issue', 'CN-2'],
    ['Waive', {}, 'Waive US$500.00', 'This bill is waived.'],
  ]) {
    await button(page, opener).first().click();
    await fill(page, { ...values, Reason: 'Agreed' });
    await button(page, submit).click();
    await see(page, outcome);
  }
});

test('the treasurer prices a plan, rehearses and starts the run, chases, and keeps the books', async ({
  server,
  guild,
  open,
}) => {
  for (const [index, name] of ['Ada Quill', 'Bram Oduya', 'Chen Wei'].entries())
    await guild.member({ name, endsInDays: index * 20 });
  const page = await open('/c/guild/admin/renewals', guild.owner);
  await button(page, 'Change the plan of Full Member').click();
  await fill(page, { 'Price (USD)': '120', 'For someone who joins on': '2027-06-10' });
  await page.getByRole('radio', { name: 'Fixed' }).click();
  await page.getByRole('switch', { name: 'Prorate' }).click();
  await see(page, 'US$70.00');
  await checkpoint(page, 'payments-plan');
  await page.getByRole('radio', { name: 'Rolling' }).click();
  await button(page, 'Save').click();
  await see(page, 'US$240.00');
  await see(page, 'Bram Oduya');
  await notSee(page, 'Chen Wei');
  await checkpoint(page, 'payments-rehearsal');
  await button(page, 'Switch on').click();
  await button(dialog(page), 'Switch on').click();
  await see(page, 'Nobody would be billed.');

  await page.goto('/c/guild/admin/payments/new');
  await page.getByRole('tab', { name: 'A list' }).click();
  await button(page, 'Bill 3 people').click();
  await fill(page, { Description: 'Roof levy', 'Price (USD)': '15' });
  await button(page, 'Raise 3 bills').click();
  await see(page, 'Done for 3 people');
  await see(page, 'Chen Wei');
  await checkpoint(page, 'payments-list');
  await field(page, 'Purpose').selectOption('Dues');
  await notSee(page, 'Chen Wei');
  await button(page, 'Remind').click();
  await button(page, 'Send 2 reminders').click();
  await link(page, 'Ada Quill').click();
  await see(page, 'Last reminded');
  await button(page, 'Record a payment').click();
  await fill(page, { Reference: 'Statement 12' });
  await button(page, 'Record').click();
  await see(page, 'This bill is paid.');

  await page.goto('/c/guild/admin/books');
  await see(page, 'US$165.00');
  await checkpoint(page, 'payments-owed');
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await page.getByRole('button', { name: 'Bank transfer US$120.00' }).click();
  await see(page, 'Statement 12');
  await checkpoint(page, 'payments-receipts');
  await page.getByRole('tab', { name: 'Journal' }).click();
  expect(await downloaded(page, 'CSV for Xero')).toContain('4000,Tax Exempt,-120.00');
  await button(page, 'Close a period').click();
  await button(page, 'Close the books').click();
  await see(page, 'Closed through');
  await checkpoint(page, 'payments-journal');

  await page.getByRole('tab', { name: 'Settings' }).click();
  const { secretKey, webhookSecret } = server.gateways.openAccount('stripe', 'guild', []);
  await button(page, 'Connect a gateway').click();
  await fill(page, { 'Secret key': 'sk_wrong', 'Webhook secret': webhookSecret });
  await button(page, 'Check and save').click();
  await see(page, 'Stripe does not accept this secret key.');
  await fill(page, { 'Secret key': secretKey });
  await button(page, 'Check and save').click();
  await button(page, 'Check the keys').click();
  await see(page, /^The keys work\.$/);
  await checkpoint(page, 'payments-settings');
});
