import { buildServer } from './build-server';
import { buildWebIfStale } from './build-web';

await buildServer();
if (!process.argv.includes('--server-only')) await buildWebIfStale();
