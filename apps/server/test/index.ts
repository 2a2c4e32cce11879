import { afterAll } from 'vitest';
import { startServer } from './start-server';

export { PASSWORD } from '../dev/builders';
export { drawPdf, drawPortrait } from '../dev/pictures';
export { times } from './builders';
export { clientOf } from './client';
export { onPostgres, tablesHolding } from './database';

/** A server for one test file. */
export async function testServer(options) {
  const server = await startServer(options);
  afterAll(() => server.close());
  return server;
}
