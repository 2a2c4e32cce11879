import { IMPORT_LIMITS } from '@rollbook/contract/imports';
import { expect, test } from 'vitest';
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
