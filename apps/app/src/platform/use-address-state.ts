import { router, useLocalSearchParams } from 'expo-router';
import type { z } from 'zod';

type Parts = z.ZodObject<Record<string, z.ZodType>>;

/** State kept in the address, such as a list's filters, so that it survives a reload and can be shared. */
export const useAddressState = <Schema extends Parts>(schema: Schema) =>
  addressState(schema, useLocalSearchParams());

/** The same from given parameters, for a layout, which has no address of its own. */
export function addressState<Schema extends Parts>(schema: Schema, params: Record<string, unknown>) {
  // Each part is read by itself, so that one mistyped part does not lose the others.
  const entries = Object.entries(schema.shape).map(([name, part]) => [
    name,
    part.safeParse(params[name]).data ?? part.safeParse(undefined).data,
  ]);
  const change = (changes: Partial<z.output<Schema>>) =>
    router.setParams(
      Object.fromEntries(
        Object.entries(changes).map(([name, value]) => [name, value === '' ? undefined : (value as string)]),
      ),
    );
  return [Object.fromEntries(entries) as z.output<Schema>, change] as const;
}
