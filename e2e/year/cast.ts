import { setupLink } from '../../apps/server/src/features/setup';
import { expect } from '../support';

export const FIRST_DAY = '2031-01-06T09:00:00Z';

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };
const DESKTOP = { viewport: { width: 1280, height: 800 } };

export const OFFICE = { name: 'Asha Rao', email: 'asha@example.org', device: DESKTOP };
export const MEMBER = { name: 'Ada King', email: 'ada@example.org', device: PHONE };
export const NEWCOMER = { name: 'Ben Okri', email: 'ben@example.org', device: PHONE };
export const TEACHER = { name: 'Leila Farrokh', email: 'leila@example.org', device: PHONE };
export const VOLUNTEER = { name: 'Dora Keane', email: 'dora@example.org', device: PHONE };

/** Runs in the page. Playwright's own clock also takes over every timer, which slows a long journey. */
function shiftDate(ms) {
  const Real = (globalThis.RealDate ??= Date);
  globalThis.Date = class extends Real {
    static now = () => Real.now() + ms;
    constructor(...given) {
      super(...(given.length > 0 ? given : [Real.now() + ms]));
    }
  };
}

/** All that a chapter may use besides the screens. The server itself is kept from them. */
export function beginYear({ server, open, holdUp }) {
  const pages = new Map();

  async function follows(person, address) {
    if (!pages.has(person)) pages.set(person, await open('about:blank', undefined, person.device));
    const page = pages.get(person);
    await page.addInitScript(shiftDate, server.clock.read() - Date.now());
    await page.goto(address);
    return page;
  }

  async function mailTo({ email }, subject) {
    const latest = async () => (await server.mailTo(email)).findLast((mail) => subject.test(mail.subject));
    await expect.poll(latest, `A mail to ${email} about ${subject}`).toBeDefined();
    return latest();
  }

  return {
    holdUp,
    follows,
    mailTo,
    opensTheApp: (person) => follows(person, '/'),
    followsMail: async (person, subject) =>
      follows(person, /http\S+/.exec((await mailTo(person, subject)).text)[0]),
    printedLink: () => setupLink(server.runtime.context()),
    signUpAtStripe: (webhook) => server.gateways.openAccount('stripe', 'guild', [webhook]),
    /** Everyone puts the app away, and the server does what falls due. */
    async turnsTo(day, time = '09:00') {
      await Promise.all([...pages.values()].map((page) => page.goto('about:blank')));
      server.clock.set(`${day}T${time}:00Z`);
      await server.runJobs();
    },
  };
}
