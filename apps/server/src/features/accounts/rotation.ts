/** Two tabs that refresh within this time of each other are given the same token. */
const SHARED_MS = 60_000;

interface Family {
  serial: number;
  previousSerial: number | null;
  refreshedAt: string;
}

/**
 * The family's state after the token numbered `presented` is used, or null where that token was stolen or stale.
 * The previous token works until its successor is used, since the reply that carried the successor may have been lost.
 */
export function rotate(family: Family, presented: number, now: string): Family | null {
  const { serial, previousSerial, refreshedAt } = family;
  if (presented === previousSerial && Date.parse(now) - Date.parse(refreshedAt) < SHARED_MS)
    return { serial, previousSerial, refreshedAt };
  if (presented !== serial && presented !== previousSerial) return null;
  return { serial: serial + 1, previousSerial: presented, refreshedAt: now };
}
