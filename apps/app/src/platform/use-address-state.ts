import { router, useLocalSearchParams } from 'expo-router';
import type { z } from 'zod';

/** State kept in the address, such as a list's filters, so that it survives a reload and can be shared. */
export function useAddressState<Schema extends z.ZodObject<Record<string, z.ZodType>>>(schema: Schema) {
  const params = useLocalSearchParams();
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
