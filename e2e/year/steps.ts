import { button, dialog, expect, field, fill, link, PASSWORD, see, text } from '../support';

export const tab = (page, name) => page.getByRole('tab', { name }).click();
export const tick = (page, name) => page.getByRole('checkbox', { name }).click();

/** Taps each of these in turn, in the sidebar or among a phone's tabs. */
export async function navigate(page, ...names) {
  for (const name of names) await link(page.getByRole('navigation'), new RegExp(`^${name}`)).click();
}

/** By the hub's own list, since the sidebar may have folded the section's group. */
export async function openInHub(page, section) {
  await navigate(page, 'Admin Hub');
  await link(page.getByRole('main'), new RegExp(`^${section}`)).click();
}

/** Presses the button that ends a dialog. */
export async function confirm(page, label) {
  await button(dialog(page), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function chooseFromMenu(page, menu, item) {
  await page.getByRole('button', { name: menu }).click();
  await text(dialog(page), item).click();
}

export async function acceptInvitation(year, person) {
  const page = await year.followsMail(person, /invit/i);
  await link(page, 'Create an account').click();
  await expect(field(page, 'Full name')).toHaveValue(person.name);
  await fill(page, { 'E-mail address': person.email, Password: PASSWORD });
  await button(page, 'Create account').click();
  await button(page, 'Accept invitation').click();
  await see(page, 'Welcome to Guild of Surveyors.');
  return page;
}

/** From the checkout page, through the gateway, and back. */
export async function checkOut(page, amount) {
  await button(page, `Pay ${amount} by card`).click();
  await button(page, 'Pay with a good card').click();
  await see(page, 'Paid. Thank you.');
}

/** Every answer from the API comes late, until the function that this gives is called. */
export async function weakenSignal(page) {
  await page.route('**/api/**', (route) => setTimeout(() => route.continue().catch(() => undefined), 400));
  return () => page.unroute('**/api/**');
}
