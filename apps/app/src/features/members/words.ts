import type { Person, RollEntry, Standing } from '@rollbook/contract/members';
import type { MemberStatus, Role } from '@rollbook/contract/roles';
import { dotted, formatCount, formatDay, type Status } from '@/ui';

export const ROLES: Record<Role, { label: string }> = {
  member: { label: 'Member' },
  faculty: { label: 'Faculty' },
  staff: { label: 'Staff' },
};

export const CREDIT_STANDINGS = {
  met: { label: 'Met', tone: 'good' },
  on_track: { label: 'On track', tone: 'accent' },
  short: { label: 'Short', tone: 'warn' },
} as const;

export const STATUSES: Record<MemberStatus, Status> = {
  active: { label: 'Active', tone: 'good' },
  expired: { label: 'Expired', tone: 'warn' },
  suspended: { label: 'Suspended', tone: 'bad' },
  applicant: { label: 'Applicant', tone: 'accent' },
  guest: { label: 'Guest', tone: 'neutral' },
};

const DEPARTURES = { resigned: 'Resigned', left: 'Left', died: 'Deceased' };

export function statusOf({
  status,
  role,
  departure,
}: Pick<Standing, 'status' | 'role'> & Partial<Pick<RollEntry, 'departure'>>): Status {
  if (departure === 'died' || (departure && status === 'expired'))
    return { label: DEPARTURES[departure], tone: 'neutral' };
  // Staff and faculty who are not on the roll go by their role: nobody calls the treasurer a guest.
  return status === 'guest' && role !== 'member' ? { ...ROLES[role], tone: 'neutral' } : STATUSES[status];
}

export const formatPeople = (count: number) => formatCount(count, 'person', 'people');

/** The line under a person's name. */
export const describePerson = ({ category, chapter }: Person) => dotted(category, chapter);

export const personOption = (person: Person) => ({
  value: person.id,
  label: person.name,
  hint: describePerson(person),
});

export const expiryOf = ({ expiresAt, joinedOn }: Standing) =>
  expiresAt ? formatDay(expiresAt) : joinedOn ? 'Never' : '';

export const standingDetails = (standing: Standing) => [
  { label: 'Number', value: standing.number, mono: true },
  { label: 'Since', value: standing.joinedOn && formatDay(standing.joinedOn) },
  { label: 'Expires', value: expiryOf(standing) },
];
