import { atom, getDefaultStore } from 'jotai';

/** The origin of the server in use. Only `session/server` sets it, and while there is none no screen of the app is shown. */
export const serverAtom = atom<string | null>(null);

export const serverUrl = (path: string) => (getDefaultStore().get(serverAtom) ?? '') + path;
