import type { Named } from '@rollbook/contract/schemas';
import { invalid } from './refusal';
import { fold } from './text-keys';

/** Refuses a name that another of `all` has, whatever its capitals and accents. Read `all` under a lock. */
export function refuseNamesake(noun: string, { id, name }: Named, all: Named[]) {
  const namesake = all.find((other) => other.id !== id && fold(other.name) === fold(name));
  if (namesake) throw invalid({ name: `There is already a ${noun} called ${namesake.name}.` });
}
