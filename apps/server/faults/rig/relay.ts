import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { listenOnLoopback } from '../../dev/stand-ins/loopback';
import type { Trial } from '../trial';

/** Stands before services on loopback, and gives each connection to the next of them. */
export async function startRelay(trial: Trial, ...addresses: [string, ...string[]]) {
  const ports = addresses.map((address) => Number(new URL(address).port));
  let [isHanging, connections] = [false, 0];

  const listening = await listenOnLoopback(
    createServer({ noDelay: true }, (caller) => {
      if (isHanging) return void caller.on('error', () => undefined).resume();
      const port = ports[connections++ % ports.length] as number;
      const service = connect({ host: '127.0.0.1', port, noDelay: true });
      pipeline(caller, service, caller, () => service.destroy());
    }),
  );
  trial.atEnd(() => listening.close());

  return {
    url: listening.url.replace('http:', new URL(addresses[0]).protocol),
    /** From now on it takes connections and never answers them. */
    hang() {
      isHanging = true;
      listening.hangUp();
    },
    /** New connections work again. Those that hang are left to their callers' patience. */
    mend: () => void (isHanging = false),
  };
}
