import { setTimeout as sleep } from 'node:timers/promises';
import { inspect } from 'node:util';

export interface Options {
  quick: boolean;
  seed: number;
  operations: string[];
  postgres?: string;
  serverEntry: string;
}

const MOST_MINUTES = { quick: 8, full: 90 };
const FINDINGS_SHOWN = 60;

/** One kind of fault being tried: what it found, and what it must clear away. */
export class Trial {
  readonly lines: { verdict: 'ok' | 'FAULT' | 'skipped' | ''; words: string }[] = [];
  readonly #cleanUps: (() => unknown)[] = [];

  constructor(
    private readonly name: string,
    readonly options: Options,
  ) {}

  sized<Value>(sizes: { quick: Value; full: Value }) {
    return this.options.quick ? sizes.quick : sizes.full;
  }

  check(claim: string, holds: boolean, seen?: unknown) {
    const words = holds || seen === undefined ? claim : `${claim}\n${inspect(seen)}`;
    this.lines.push({ verdict: holds ? 'ok' : 'FAULT', words });
  }

  checkNone(claim: string, findings: Iterable<string>) {
    const all = [...new Set(findings)];
    const more = all.length > FINDINGS_SHOWN ? [`and ${all.length - FINDINGS_SHOWN} more`] : [];
    const words = [claim, ...all.slice(0, FINDINGS_SHOWN), ...more].join('\n');
    this.lines.push({ verdict: all.length > 0 ? 'FAULT' : 'ok', words });
  }

  note(words: string) {
    this.lines.push({ verdict: '', words });
  }

  skip(words: string) {
    this.lines.push({ verdict: 'skipped', words });
  }

  atEnd(cleanUp: () => unknown) {
    this.#cleanUps.push(cleanUp);
  }

  async run(kind: (trial: Trial) => Promise<void>) {
    const [began, minutes] = [performance.now(), this.sized(MOST_MINUTES)];
    const overdue = sleep(minutes * 60_000).then(() => Promise.reject(new Error(`Over ${minutes} minutes`)));
    await Promise.race([kind(this), overdue]).catch((error: unknown) =>
      this.check('It runs to its end', false, error),
    );
    await this.cleanUp();
    const lines = this.lines.map(
      ({ verdict, words }) => `  ${verdict.padEnd(8)}${words.replaceAll('\n', '\n            ')}\n`,
    );
    console.log(`${this.name} (${secondsSince(began)})\n${lines.join('')}`);
  }

  async cleanUp() {
    for (let last; (last = this.#cleanUps.pop());) {
      try {
        await last();
      } catch (error) {
        this.check('It leaves nothing behind', false, error);
      }
    }
  }
}

export const secondsSince = (began: number) => `${((performance.now() - began) / 1000).toFixed(1)} s`;

/** Says whether it came true in time. */
export async function within(seconds: number, isSo: () => unknown) {
  const deadline = performance.now() + seconds * 1000;
  for (let pauseMs = 10; !(await isSo()); pauseMs = Math.min(pauseMs + 5, 250)) {
    if (performance.now() > deadline) return false;
    await sleep(pauseMs);
  }
  return true;
}

export const times = <Made>(count: number, make: (index: number) => Promise<Made>) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
