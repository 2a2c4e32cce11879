import { z } from 'zod';

export const Role = z.enum(['member', 'faculty', 'staff']);
export type Role = z.infer<typeof Role>;

export const Duty = z.enum([
  'owner',
  'membership',
  'finance',
  'events',
  'learning',
  'communications',
  'moderation',
  'door',
]);
export type Duty = z.infer<typeof Duty>;

/** A `guest` is known to the community but not on its roll: a speaker, or staff who are not members. */
export const MemberStatus = z.enum(['applicant', 'active', 'expired', 'suspended', 'guest']);
export type MemberStatus = z.infer<typeof MemberStatus>;
