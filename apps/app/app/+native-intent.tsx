import { holdLink, readLink } from '@/platform/incoming-link';

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  const link = !initial && readLink(path);
  if (!link) return path;
  holdLink(link);
  return '/';
}
