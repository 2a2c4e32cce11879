import AsyncStorage from '@react-native-async-storage/async-storage';
import { accounts, type Tokens } from '@rollbook/contract/accounts';
import { atom, getDefaultStore, useAtomValue } from 'jotai';
import { clearCache } from '../api/cache';
import { ApiError, failedWith, send } from '../api/http';
import { refreshTokenStore } from './refresh-token';

const STORAGE_KEY = 'rollbook.session';
const RENEW_EARLY_MS = 30_000;

interface Session {
  userId: string | null;
  /** The community to open next time. */
  lastSlug?: string;
  /** They signed out themselves, so the screen they were on is not kept for whoever signs in next. */
  leftOnPurpose?: boolean;
}

const store = getDefaultStore();
const sessionAtom = atom<Session>({ userId: null });
let access: { token: string; endsAt: number } | undefined;
let renewing: Promise<void> | undefined;

export const useSession = () => useAtomValue(sessionAtom);
export const currentUserId = () => store.get(sessionAtom).userId;
export const useUserId = () => useSession().userId;

/** What every operation that signs someone in must be told. */
export const TOKEN_DELIVERY = { cookie: refreshTokenStore.isCookie };

function setSession({ leftOnPurpose, ...lasting }: Session) {
  store.set(sessionAtom, { ...lasting, leftOnPurpose });
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(lasting));
}

/** Asks the server nothing, so that saved screens open at once, offline too. */
export async function restoreSession() {
  const saved = await AsyncStorage.getItem(STORAGE_KEY);
  if (saved) store.set(sessionAtom, JSON.parse(saved) as Session);
}

export function rememberCommunity(lastSlug: string | undefined) {
  const session = store.get(sessionAtom);
  if (session.lastSlug !== lastSlug) void setSession({ ...session, lastSlug });
}

export async function beginSession({ userId, accessToken: token, expiresIn, refreshToken }: Tokens) {
  await refreshTokenStore.write(refreshToken);
  access = { token, endsAt: Date.now() + expiresIn * 1000 };
  if (userId === store.get(sessionAtom).userId) return;
  await clearCache();
  await setSession({ userId });
}

/** Forgets the user on this device. */
export async function endSession({ leftOnPurpose }: { leftOnPurpose: boolean }) {
  access = undefined;
  await Promise.all([setSession({ userId: null, leftOnPurpose }), refreshTokenStore.write(undefined)]);
  await clearCache();
}

/** A token that should work, or none for someone signed out. */
export async function accessToken({ refused }: { refused?: string } = {}): Promise<string | undefined> {
  const { userId } = store.get(sessionAtom);
  if (!userId) return undefined;
  if (!access || access.token === refused || access.endsAt - Date.now() < RENEW_EARLY_MS) {
    await (renewing ??= renew().finally(() => (renewing = undefined)));
  }
  // Another tab may have signed someone else in. What this user began is never sent as that one.
  if (store.get(sessionAtom).userId !== userId)
    throw new ApiError('unauthenticated', 'You have been signed out. Sign in again.');
  return access?.token;
}

/** Only the server's refusal signs anyone out. Any other failure is a bad connection. */
async function renew() {
  try {
    await beginSession(
      await send(accounts.refresh, { ...TOKEN_DELIVERY, refreshToken: await refreshTokenStore.read() }),
    );
  } catch (error) {
    if (!failedWith(error, 'unauthenticated')) throw error;
    await endSession({ leftOnPurpose: false });
  }
}
