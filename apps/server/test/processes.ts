import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { freePort } from '../dev/free-port';
import { emptyInstallation } from './database';

/** Named, so that a developer's .env cannot point a test at real data or a real mail server. */
const UNSET = { DATABASE_URL: '', SMTP_URL: '', S3_BUCKET: '', HOST: '' };

/** An empty installation to run real commands on. `close` stops whatever they left running. */
export async function installationForCommands() {
  const [installation, port] = await Promise.all([emptyInstallation(), freePort()]);
  const folder = installation.environment.ROLLBOOK_DATA;
  const running = new Set();

  function start([command, ...args], { input = '', env, cwd } = {}) {
    const { PATH, HOME } = process.env;
    const child = spawn(command, args, {
      cwd,
      detached: true,
      env: { PATH, HOME, ...UNSET, PORT: String(port), ...installation.environment, ...env },
    });
    const output = { stdout: '', stderr: '' };
    for (const name of Object.keys(output)) child[name].on('data', (text) => (output[name] += text));
    child.stdin.end(input);

    const started = {
      signal: (name) => child.kill(name),
      killWithChildren: () => process.kill(-child.pid, 'SIGKILL'),
      ended: once(child, 'close').then(([code]) => {
        running.delete(started);
        return { code, ...output };
      }),
      /** Waits until it has printed something, and gives that. */
      printed: (pattern) =>
        new Promise((found, fail) => {
          const look = () => pattern.test(output.stdout) && found(pattern.exec(output.stdout)[0]);
          child.stdout.on('data', look);
          look();
          started.ended.then(() => fail(new Error(`It ended first: ${output.stderr}`)));
        }),
    };
    running.add(started);
    return started;
  }

  return {
    port,
    url: `http://localhost:${port}`,
    folder,
    environment: installation.environment,
    start,
    /** Runs in the data folder, away from any `.env` of the developer's. */
    rollbook: (args, options) =>
      start([process.execPath, resolve('bin/rollbook.js'), ...args], { cwd: folder, ...options }),
    async close() {
      for (const { killWithChildren, ended } of running) {
        killWithChildren();
        await ended;
      }
      await installation.remove();
    },
  };
}
