import { randomInt } from 'node:crypto';
import getPort, { portNumbers } from 'get-port';

/** Below the ports that the system hands out, one of which any connection could take before a process starts on it. */
const [FIRST, LAST] = [20_000, 32_000];

export const freePort = () => getPort({ port: portNumbers(randomInt(FIRST, LAST), LAST) });
