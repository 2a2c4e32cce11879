import { createInterface } from 'node:readline';
import { Refusal } from '#platform';

/** The first line of standard input. At a terminal it is asked for, and not shown as it is typed. */
export async function readPassword(what = 'password'): Promise<string> {
  const { isTTY } = process.stdin;
  const lines = createInterface({ input: process.stdin, terminal: isTTY });
  if (isTTY) console.error(`Type the ${what} and press Enter. It is not shown.`);
  const first = await lines[Symbol.asyncIterator]().next();
  lines.close();
  if (first.done) throw new Refusal('invalid', `Give the ${what} on standard input.`);
  // PowerShell and Notepad put a byte order mark before their text.
  return first.value.replace(/^\uFEFF/, '');
}

/** For one that a typing mistake would put beyond reach: at a terminal it is asked for twice. */
export async function readNewPassword(what: string) {
  const typed = await readPassword(what);
  if (process.stdin.isTTY && (await readPassword(`${what} again`)) !== typed)
    throw new Refusal('invalid', `The two ${what}s differ.`);
  return typed;
}
