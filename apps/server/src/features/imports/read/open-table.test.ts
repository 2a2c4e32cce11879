import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { IMPORT_LIMITS } from '@rollbook/contract/imports';
import { expect, onTestFinished, test, vi } from 'vitest';
import { toXlsx } from '#platform';
import { openTable } from './open-table';

test('a list with one row too many is refused before a quarter of it has been handed over', async () => {
  const { rows } = await openTable(Buffer.from(`Name${'\nA'.repeat(IMPORT_LIMITS.rows + 1)}`), 'utf-8');
  let lastLine = 0;
  async function read() {
    for await (const { line } of rows()) lastLine = line;
  }
  await expect(read()).rejects.toThrow('Too many rows (max 500,000)');
  expect(lastLine).toBeLessThan(IMPORT_LIMITS.rows / 4);
});

const LONG_LIST = Array.from({ length: 20_000 }, (_, at) => [`Zoë <王> ${at}`, `${at}@example.org`]);

async function cellsIn(workbook) {
  const { rows } = await openTable(await buffer(workbook), 'utf-8');
  const all = [];
  for await (const { cells } of rows()) all.push(cells);
  return all;
}

test('a long sheet gives every row, in order', async () => {
  expect(await cellsIn(toXlsx(Readable.from([[['Name', 'E-mail']], LONG_LIST])))).toEqual(LONG_LIST);
});

test('a long sheet goes on where it was after its reader has paused, as it does to count ahead', async () => {
  const workbook = toXlsx(Readable.from([[['Name', 'E-mail']], LONG_LIST]));
  const { rows } = await openTable(await buffer(workbook), 'utf-8');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const all = [];
  for await (const { cells } of rows()) {
    if (all.push(cells) !== 1000) continue;
    // The thread first has to finish the pieces that it has in hand.
    await once(AbortSignal.timeout(300), 'abort');
    vi.advanceTimersByTime(60_000);
  }
  expect(all).toEqual(LONG_LIST);
});

test('a long sheet that is damaged near its end is refused, and not cut short', async () => {
  const rows = [[['Name', 'E-mail']], LONG_LIST, [[{ decimal: '</row>' }]], LONG_LIST.slice(0, 5000)];
  await expect(cellsIn(toXlsx(Readable.from(rows)))).rejects.toThrow('it is damaged');
});
