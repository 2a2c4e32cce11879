import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { addBackup } from './backup';
import { addConfirmRestore } from './confirm-restore';
import { addDoctor } from './doctor';
import { addExport } from './export';
import { addImport } from './import';
import { addJobs } from './jobs';
import { addResetPassword } from './reset-password';
import { addResetTwoStep } from './reset-two-step';
import { addRestore } from './restore';
import { addRotateSecret } from './rotate-secret';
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
addBackup(program);
addRestore(program);
addConfirmRestore(program);
addDoctor(program);
addResetPassword(program);
addResetTwoStep(program);
addRotateSecret(program);

await program.parseAsync().catch(reportFailure);
