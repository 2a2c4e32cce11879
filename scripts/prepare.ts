import { realpathSync } from 'node:fs';
import { buildServer } from './build-server';

// npm runs this after an install in the checkout, where the web app can wait until it is needed. It is also all that npm
// runs to make a package from a git URL, and then the project being installed is another one.
const isDependency = realpathSync(process.env.npm_config_local_prefix ?? '.') !== realpathSync('.');

await buildServer();
if (isDependency) await (await import('./build-web')).buildWebIfStale();
