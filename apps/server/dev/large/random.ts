import { v7 } from 'uuid';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number) {
  // Park and Miller's generator: enough to spread sample data.
  const MODULUS = 2 ** 31 - 1;
  let state = (seed % (MODULUS - 1)) + 1;
  const fraction = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const below = (limit: number) => Math.floor(fraction() * limit);
  return {
    below,
    chance: (share: number) => fraction() < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
    /** Favours the first items, as real life favours a few surnames and a few spaces. */
    popular: <Item>(items: readonly Item[]) => items[Math.floor(fraction() ** 3 * items.length)] as Item,
    /** An id that sorts as if it had been made at that instant. */
    idAt: (instant: string) =>
      v7({ msecs: Date.parse(instant), random: Uint8Array.from({ length: 16 }, () => below(256)) }),
  };
}
