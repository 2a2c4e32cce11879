import type { Reader } from '#platform';

// A code is `membership id.second of issue.signature`. The community is signed too, so it passes nowhere else.

const PURPOSE = 'card code';
const FRESH_SECONDS = 5 * 60;
const SHAPE = /^(?<membershipId>[\w-]+)\.(?<issued>\d+)\.(?<signature>[\w-]+)$/;

const secondOf = (instant: string) => Math.floor(Date.parse(instant) / 1000);

export function issueCode({ keys, community, now }: Reader, membershipId: string) {
  const claim = `${membershipId}.${secondOf(now)}`;
  return `${claim}.${keys.sign(PURPOSE, `${community.id}.${claim}`)}`;
}

/** Null for anything that this community did not issue. */
export function readCode({ keys, community, now }: Reader, code: string) {
  const { membershipId = '', issued = '', signature = '' } = SHAPE.exec(code.trim())?.groups ?? {};
  if (!keys.verify(PURPOSE, `${community.id}.${membershipId}.${issued}`, signature)) return null;
  return { membershipId, isFresh: secondOf(now) - Number(issued) <= FRESH_SECONDS };
}
