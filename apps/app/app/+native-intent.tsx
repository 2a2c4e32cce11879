import { followLink, readLink } from '@/platform/incoming-link';
import { currentUserId } from '@/platform/session/session';

/** Left to itself, the router would carry one community's screens over into another's. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  const link = !initial && currentUserId() && readLink(path);
  if (!link) return path;
  followLink(link);
  return null;
}
