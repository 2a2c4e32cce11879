import { use } from 'react';
import type { formLibrary } from './form-library';

let loaded: typeof formLibrary | undefined;
let awaited: Promise<typeof formLibrary> | undefined;

export const loadFormLibrary = async () => (loaded = (await import('./form-library')).formLibrary);

const whenLoaded = () => (awaited ??= loadFormLibrary());

/** Home has no form, so the library comes later. A form that opens before it does waits for it, as a route would. */
export function useFormLibrary() {
  // A render that has waited must ask for the same promise when React resumes it.
  return loaded && !awaited ? loaded : use(whenLoaded());
}
