import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { installationForCommands } from '../../test/processes';

test.runIf(existsSync('/dev/full'))('a server whose log has no room goes on answering', async () => {
  const { start, url, folder, close } = await installationForCommands();
  onTestFinished(close);
  const command = [
    'sh',
    '-c',
    'exec "$@" 2>/dev/full',
    'sh',
    process.execPath,
    resolve('bin/rollbook.js'),
    'serve',
  ];
  await start(command, { cwd: folder, env: { LOG_LEVEL: 'debug' } }).printed(/is running/);
  for (let logged = 0; logged < 3; logged++)
    expect((await fetch(`${url}/api/v1/setup`, { signal: AbortSignal.timeout(20_000) })).status).toBe(200);
});
