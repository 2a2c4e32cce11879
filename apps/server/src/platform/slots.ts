import type { Tx } from './context';

/** A place where features on higher floors plug in what a lower one needs to ask them. */
export interface Slot<Value> {
  name: string;
  provide(value: Value): Provision;
}

export interface Provision {
  slot: string;
  value: unknown;
}

export const slot = <Value>(name: string): Slot<Value> => ({
  name,
  provide: (value) => ({ slot: name, value }),
});

/** News from a lower feature. Those above handle it in the same transaction. */
export function fact<Details>(name: string) {
  const handlers = slot<(tx: Tx, details: Details) => Promise<void>>(name);
  return {
    handle: (handler: (tx: Tx, details: Details) => Promise<void>) => handlers.provide(handler),
    async publish(tx: Tx, details: Details) {
      for (const handler of tx.provided(handlers)) await handler(tx, details);
    },
  };
}
