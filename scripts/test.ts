import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ensureChromium } from './chromium';

// Runs the three test runners and adds up their reports.

interface Report {
  numPassedTests?: number;
  numFailedTests?: number;
  stats?: { expected: number; flaky: number; unexpected: number };
}

const folder = mkdtempSync(join(tmpdir(), 'rollbook-reports-'));
const reportPath = join(folder, 'report.json');
const COMMANDS = [
  `npx vitest run --reporter=dot --reporter=json --outputFile.json="${reportPath}"`,
  `npm exec --workspace apps/app -- jest --json --outputFile="${reportPath}"`,
  'npx playwright test --reporter=dot,json',
];

ensureChromium();
const total = { passed: 0, failed: 0 };
for (const command of COMMANDS) {
  rmSync(reportPath, { force: true });
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: reportPath },
  });
  const report = (existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, 'utf8')) : {}) as Report;
  total.passed += report.numPassedTests ?? (report.stats ? report.stats.expected + report.stats.flaky : 0);
  // A runner that broke before it could fail a test is a failure too.
  total.failed += Math.max(report.numFailedTests ?? report.stats?.unexpected ?? 0, status === 0 ? 0 : 1);
}
rmSync(folder, { recursive: true });

console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
