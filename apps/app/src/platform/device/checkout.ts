import { appLink } from '@rollbook/contract/links';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BRAND } from '../brand';

/** The stores want their own billing for digital goods. */
export const isFromAppStore: boolean = true;

/** Opens the server's checkout page, and resolves once the payer is back. */
export async function leaveToPay(payUrl: string) {
  await openAuthSessionAsync(`${payUrl}?from=app`, appLink('/c', BRAND.scheme), {
    preferEphemeralSession: true,
  });
}
