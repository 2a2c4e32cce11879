import { maxHeaderSize } from 'node:http';
import { LIMITS } from '@rollbook/contract/limits';
import type { Operation } from '@rollbook/contract/operation';
import { exchange, type Wire } from './wire';

const INSIDES = [
  /\bat \S+ \(\S+:\d+:\d+\)|Cannot read properties|is not a function/,
  /node_modules|node:internal|\/tmp\/|ENOENT/,
  /\b(from|into|update) \\?"[a-z_]+\\?" (where|set|\()|SQLITE_|violates \w+ |invalid input syntax/,
];
const LONG_RUNS = /(.{1,12}?)\1{9,}|[\uac00-\ud7a3]{9,}|(?:%\w\w){20,}/gsu;

interface About {
  operation: Operation;
  persona: string;
  /** Marked values that this caller must not be shown. */
  hidden: string[];
}

/** Sends requests, and keeps one example of each way in which an operation answers wrongly. */
export class Judge {
  readonly failures = new Map<string, string>();
  readonly leaks = new Map<string, string>();

  constructor(private readonly url: string) {}

  async send(wire: Wire, { operation, persona, hidden }: About) {
    const { status, text, headers } = await exchange(this.url, wire);
    const sent = `${wire.method} ${wire.path} ${String(wire.body)}`;

    function keep(findings: Map<string, string>, what: string) {
      if (findings.has(operation.id + what)) return;
      const { authorization: _token, ...others } = wire.headers;
      const shown = [sent, others].map((part) =>
        JSON.stringify(part).replace(LONG_RUNS, '$1…').slice(0, 500),
      );
      const finding = `${operation.id} as ${persona}: ${what}\n  ${shown.join(' ')}`;
      findings.set(operation.id + what, finding);
      // The report may be many minutes away.
      console.error(finding);
    }

    // The refusal of something far too large closes the connection, and may be lost with it.
    const mayBeCutShort = wire.path.length > maxHeaderSize || wire.body.length > LIMITS.jsonBytes;
    if (status >= 500 || (status === 0 && !mayBeCutShort))
      keep(this.failures, `${status} ${text.slice(0, 80)}`);

    const shown = (headers + text).toLowerCase();
    const leaked = [
      ...hidden.filter((value) => shown.includes(value) && !sent.includes(value)),
      ...INSIDES.flatMap((pattern) => pattern.exec(text)?.[0] ?? []),
    ];
    for (const value of leaked) keep(this.leaks, value);
    return { status, text };
  }
}
