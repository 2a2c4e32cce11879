import { LRUCache } from 'lru-cache';

/** For a pure function that is slow and is often asked the same, as calendar arithmetic is. */
export function remembered<Args extends (string | number)[], Result extends object | string | number>(
  work: (...args: Args) => Result,
) {
  // With `max`, the cache would take all its room at once.
  const known = new LRUCache<string | number, Result>({ maxSize: 10_000, sizeCalculation: () => 1 });
  return (...args: Args) => {
    const key = args.length === 1 ? (args[0] ?? '') : args.join(' ');
    let result = known.get(key);
    if (result === undefined) known.set(key, (result = work(...args)));
    return result;
  };
}
