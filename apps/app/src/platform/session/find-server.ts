import APP_LINK_PREFIXES from '@rollbook/contract/app-links.json';
import { toRequest } from '@rollbook/contract/request';
import { setup } from '@rollbook/contract/setup';

const TIMEOUT_MS = 15_000;
const EXAMPLE = 'such as members.example.org';

interface Options {
  allowsHttp: boolean;
}

/** Takes a bare name, a link to any screen, or a message with a link in it. `path` is given where the app opens that link. */
export function readAddress(typed: string, { allowsHttp }: Options) {
  // Text that is copied from a mail often holds marks that cannot be seen.
  const text = typed
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();
  const [, scheme, rest = text] = /(https?):\/*(\S+)/i.exec(text) ?? [];
  if (!scheme && /^[^/]+@/.test(text))
    throw new Error(`That is an e-mail address. Enter a web address, ${EXAMPLE}.`);

  const bare = rest.replace(/^[<("'“‘]+/, '').replace(/[>)"'”’.,;!]{1,9}$/, '');
  const address = `${allowsHttp && scheme?.toLowerCase() === 'http' ? 'http' : 'https'}://${bare}`;
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (!url || url.username || !/\.|^localhost$/.test(url.hostname))
    throw new Error(`Enter a web address, ${EXAMPLE}.`);

  const opensInApp = APP_LINK_PREFIXES.some((prefix) => url.pathname.startsWith(prefix));
  return { origin: url.origin.toLowerCase(), path: opensInApp ? url.pathname + url.search : undefined };
}

export const nameOfServer = (origin: string) => origin.replace('https://', '');

/** Asks with no token and nothing of the link but its host. An error says what to do next. */
export async function findServer(typed: string, options: Options) {
  const { origin, path } = readAddress(typed, options);
  const name = nameOfServer(origin);
  const asked = origin + toRequest(setup.status, {}, {}).path;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), TIMEOUT_MS);
  const response = await fetch(asked, { signal: patience.signal }).catch(() => undefined);
  const status = setup.status.output.safeParse(await response?.json().catch(() => undefined)).data;
  clearTimeout(timer);

  // A sign-in would not survive a redirect, so the address that answered is the one to keep.
  const answerer = new URL(response?.url || asked);
  if (!response || (answerer.protocol !== 'https:' && !options.allowsHttp))
    throw new Error(
      `No secure connection to ${name} could be made. Check the address, and that you are online.`,
    );
  if (!status)
    throw new Error(`${name} is not a Rollbook server. Use the address at which you sign in as a member.`);
  if (status.state !== 'done')
    throw new Error(`${name} is not set up yet. Open its set-up link in a browser first.`);
  return { origin: answerer.origin, path };
}
