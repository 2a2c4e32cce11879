import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { addExport } from './export';
import { addImport } from './import';
import { addJobs } from './jobs';
import { addResetPassword } from './reset-password';
import { addResetTwoStep } from './reset-two-step';
import { addServe } from './serve';
import { addSetup } from './setup';
import { reportFailure } from './with-app';

if (existsSync('.env')) process.loadEnvFile();

const program = new Command('rollbook')
  .description('The system a professional association runs on.')
  .exitOverride();
// The build puts the web app in a folder beside the bundled server.
addServe(program, fileURLToPath(new URL('web', import.meta.url)));
addSetup(program);
addImport(program);
addExport(program);
addJobs(program);
addResetPassword(program);
addResetTwoStep(program);

await program.parseAsync().catch(reportFailure);
