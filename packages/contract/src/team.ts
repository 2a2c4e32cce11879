import { z } from 'zod';
import { PersonName } from './accounts';
import { Standing } from './members';
import { operations } from './operation';
import { Duty, Role } from './roles';
import { CalendarDate, Created, Email, Id, Named, pageOf, PageInput } from './schemas';

export const Grant = z.object({
  duty: Duty,
  chapterId: Id.nullable().default(null).describe('Null for the whole community.'),
  endsOn: CalendarDate.nullable().default(null).describe('The last day that counts.'),
});
export type Grant = z.infer<typeof Grant>;

const Position = z.object({ role: Role.exclude(['member']), duties: z.array(Grant).max(100).default([]) });
export type Position = z.infer<typeof Position>;

export const Teammate = Standing.extend({
  hasAccount: z.boolean(),
  duties: z.array(Grant.extend({ chapter: z.string().nullable(), ended: z.boolean() })),
});
export type Teammate = z.infer<typeof Teammate>;

export const team = operations('team', {
  twoStepRule: {
    method: 'GET',
    path: '/c/:slug/two-step',
    summary: 'Whether staff need two-step sign-in, and who lacks it',
    output: z.object({
      required: z.boolean(),
      without: z.array(Named),
      can: z.object({ require: z.boolean() }),
    }),
  },
  setTwoStepRule: {
    method: 'PUT',
    path: '/c/:slug/two-step',
    summary: 'Require two-step sign-in of staff, or stop requiring it',
    input: z.object({ required: z.boolean() }),
  },
  list: {
    method: 'GET',
    path: '/c/:slug/team',
    summary: 'The staff with their duties, or the faculty',
    input: PageInput.extend({ role: Position.shape.role.default('staff') }),
    output: pageOf(Teammate),
  },
  invite: {
    method: 'POST',
    path: '/c/:slug/team',
    summary: 'Invite someone who is not on record to the staff or the faculty',
    input: Position.extend({ name: PersonName, email: Email }),
    output: Created,
  },
  get: {
    method: 'GET',
    path: '/c/:slug/team/:id',
    summary: 'The role and duties of anyone on record',
    output: Teammate,
  },
  appoint: {
    method: 'PUT',
    path: '/c/:slug/team/:id',
    summary: "Replace someone's role and duties, from their next request on",
    input: Position,
  },
  remove: {
    method: 'DELETE',
    path: '/c/:slug/team/:id',
    summary: "End someone's role and duties; their record stays",
  },
});
