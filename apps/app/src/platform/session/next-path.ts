import { useLocalSearchParams } from 'expo-router';

/** A screen of the way in, carrying the link that was opened while signed out. */
export const withNext = (path: string, next: string) =>
  next === '/' ? path : `${path}?next=${encodeURIComponent(next)}`;

/** Where to go after signing in. It is always a screen of this app, never another site. */
export function useNextPath(): string {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && /^\/\w/.test(next) ? next : '/';
}
