import type { Person, Standing } from '@rollbook/contract/members';
import type { MemberStatus, Role } from '@rollbook/contract/roles';
import { dotted, formatDay, type Status } from '@/ui';

export const ROLES: Record<Role, { label: string }> = {
  member: { label: 'Member' },
  faculty: { label: 'Faculty' },
  staff: { label: 'Staff' },
};

export const STATUSES: Record<MemberStatus, Status> = {
  active: { label: 'Active', tone: 'good' },
  expired: { label: 'Expired', tone: 'warn' },
  suspended: { label: 'Suspended', tone: 'bad' },
  applicant: { label: 'Applicant', tone: 'accent' },
  guest: { label: 'Guest', tone: 'neutral' },
};

/** Staff and faculty who are not on the roll go by their role: nobody calls the treasurer a guest. */
export const statusOf = ({ status, role }: Pick<Standing, 'status' | 'role'>): Status =>
  status === 'guest' && role !== 'member' ? { ...ROLES[role], tone: 'neutral' } : STATUSES[status];

/** The line under a person's name. */
export const describePerson = ({ category, chapter }: Person) => dotted(category, chapter);

export const expiryOf = ({ expiresAt, joinedOn }: Standing) =>
  expiresAt ? formatDay(expiresAt) : joinedOn ? 'Never' : '';

export const standingDetails = (standing: Standing) => [
  { label: 'Number', value: standing.number, mono: true },
  { label: 'Since', value: standing.joinedOn && formatDay(standing.joinedOn) },
  { label: 'Expires', value: expiryOf(standing) },
];
