// Plain JavaScript, since it runs before anything that could compile TypeScript is installed.
import { execSync } from 'node:child_process';
import { statSync } from 'node:fs';

const installed = statSync('node_modules/.package-lock.json', { throwIfNoEntry: false });

if (!installed || installed.mtimeMs < statSync('package-lock.json').mtimeMs) {
  console.error('Installing what Rollbook needs. The first time, this takes a few minutes.');
  // npm's words go to standard error, so that they never mix with a command's own output.
  execSync(`npm ${installed ? 'install --no-save' : 'ci'} --include=dev`, { stdio: ['ignore', 2, 2] });
}
