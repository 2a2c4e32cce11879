import { later } from '#platform';

const LAPSES_AFTER = { days: 30 };

export interface Request {
  accepted: boolean;
  requestedBy: string | null;
  requestedAt: string | null;
  declinedAt: string | null;
}

export const NO_REQUEST: Request = {
  accepted: false,
  requestedBy: null,
  requestedAt: null,
  declinedAt: null,
};

const isRecent = (instant: string | null, now: string) =>
  instant !== null && now < later(instant, LAPSES_AFTER);

/** It never looks at a decline, which is how a declined request and an ignored one stay alike to their sender. */
export const mustWait = ({ accepted, requestedBy, requestedAt }: Request, senderId: string, now: string) =>
  !accepted && requestedBy === senderId && isRecent(requestedAt, now);

/** How things stand once someone who need not wait has written. While `declinedAt` is set, the message reaches nobody. */
export function afterMessage(
  { accepted, requestedBy, declinedAt }: Request,
  senderId: string,
  now: string,
): Request {
  if (accepted || (requestedBy && requestedBy !== senderId)) return { ...NO_REQUEST, accepted: true };
  return {
    accepted,
    requestedBy: senderId,
    requestedAt: now,
    declinedAt: isRecent(declinedAt, now) ? declinedAt : null,
  };
}
