import { timingSafeEqual } from 'node:crypto';

export const PATIENCE_MS = 15_000;

export const noAnswerFrom = (provider: string) => new Error(`${provider} did not answer.`);

/** Providers explain a refusal in JSON, but a proxy in front of one does not. */
export function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text) ?? {};
  } catch {
    return {};
  }
}

/** Follows no redirect, which could lead anywhere. */
export async function postTo(provider: string, url: string, request: Pick<RequestInit, 'headers' | 'body'>) {
  try {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const response = await fetch(url, { ...request, method: 'POST', redirect: 'manual', signal });
    return { ok: response.ok, status: response.status, answer: jsonIn(await response.text()) };
  } catch {
    throw noAnswerFrom(provider);
  }
}

export function isSignature(given: unknown, expected: string) {
  const bytes = Buffer.from(typeof given === 'string' ? given : '');
  return bytes.length === expected.length && timingSafeEqual(bytes, Buffer.from(expected));
}
