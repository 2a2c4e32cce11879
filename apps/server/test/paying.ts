import { books } from '@rollbook/contract/books';
import { addToDay } from '@rollbook/contract/calendar';
import { payments } from '@rollbook/contract/payments';

/** Has a community take cards through a stand-in gateway. Gives its account there. */
export async function takeCards({ gateways }, guild, name = 'stripe') {
  const { webhookUrls } = await guild.owner.call(books.settings);
  const account = gateways.openAccount(name, `${guild.slug}-${gateways.accounts.length}`, [
    webhookUrls[name],
  ]);
  await guild.owner.call(books.connectGateway, account);
  return account;
}

/** Raises a one-off bill, and gives its id. */
export async function billFor(guild, payer, price = 10_000, more = {}) {
  const dueOn = addToDay(guild.context().today, { days: 14 });
  const lines = [{ description: 'Annual dinner', price }];
  return (await guild.owner.call(payments.raise, { membershipId: payer.id ?? payer, lines, dueOn, ...more }))
    .id;
}

/** Presses the button on our checkout page. Gives the gateway's checkout, or nothing if the page stayed. */
export async function checkOut({ gateways }, payUrl) {
  const response = await fetch(payUrl, { method: 'POST', redirect: 'manual' });
  await response.arrayBuffer();
  return gateways.find(response.headers.get('location')?.split('/').at(-1));
}

export async function payByCard(server, payer, id) {
  const checkout = await checkOut(server, (await payer.call(payments.get, { id })).payUrl);
  await server.gateways.change(checkout, 'paid');
  return checkout;
}

/** Records an offline payment, by default of the whole balance. Gives the receipt's id. */
export async function payOffline({ owner }, id, more = {}) {
  const amount = more.amount ?? (await owner.call(payments.get, { id })).balance;
  return (await owner.call(payments.record, { id, amount, reference: '000123', method: 'cheque', ...more }))
    .id;
}
