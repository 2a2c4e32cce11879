import type { Trip } from '@rollbook/contract/sso';
import { signOnBrowser } from '@/platform/device/sign-on-browser';

export interface Note {
  verifier: string;
  /** The screen to go on to. */
  next: string;
}

export const DEPARTURE = signOnBrowser.departure;

export const setOut = ({ url, verifier }: Trip, next: string) =>
  signOnBrowser.leaveFor(url, JSON.stringify({ verifier, next } satisfies Note));

/** Null where no trip began on this device. */
export const comeBack = async () => JSON.parse((await signOnBrowser.takeNote()) ?? 'null') as Note | null;
