import { z } from 'zod';
import { exportOf } from './exports';
import { Document } from './files';
import { MemberFilter, Person } from './members';
import { operations } from './operation';
import { CalendarDate, Created, Id, line, Named, pageOf, PageInput, PlausibleDay, prose } from './schemas';

export const MAX_KINDS = 20;

export const Hours = z
  .number('Enter a number of hours.')
  .min(0.25)
  .max(9999)
  .multipleOf(0.25, 'Credits count in quarter hours, such as 1.25.');

const oneForEachKind = <Item extends z.ZodType<{ kindId: string }>>(item: Item) =>
  z
    .array(item)
    .max(MAX_KINDS + 1)
    .refine(
      (items) => new Set(items.map(({ kindId }) => kindId)).size === items.length,
      'Name each kind once.',
    );

/** Hours by kind of credit: what a course or an event gives, or what a category needs. */
export const Awards = oneForEachKind(z.object({ kindId: Id, hours: Hours }));
export type Awards = z.infer<typeof Awards>;

/** The same, as people read it. */
export const NamedAwards = z.array(z.object({ kind: z.string(), hours: z.number() }));
export type NamedAwards = z.infer<typeof NamedAwards>;

export const spellHours = (hours: number) => `${hours} ${hours === 1 ? 'hour' : 'hours'}`;
export const spellAwards = (awards: NamedAwards) =>
  awards.map(({ kind, hours }) => `${spellHours(hours)} of ${kind}`).join(', ');

/** In a requirement, the `kindId` of the hours of all kinds together. */
export const IN_ALL = 'all';

export const Requirement = z.object({
  years: z.int('Enter a whole number of years.').min(1).max(10),
  startsOn: PlausibleDay.describe('The first day of any one cycle. The others follow on, before and after.'),
  needs: Awards.describe(`Empty, the category has no requirement. The kind \`${IN_ALL}\` counts every kind.`),
});
export type Requirement = z.infer<typeof Requirement>;

export const CreditStanding = MemberFilter.shape.credits.unwrap();
export type CreditStanding = z.infer<typeof CreditStanding>;

export const CreditProgress = z.object({
  startsOn: CalendarDate,
  endsOn: CalendarDate,
  standing: CreditStanding,
  needs: z.array(z.object({ kind: z.string(), hours: z.number(), earned: z.number() })),
});
export type CreditProgress = z.infer<typeof CreditProgress>;

export const CreditSource = z.enum(['course', 'event', 'claim', 'import']);
export type CreditSource = z.infer<typeof CreditSource>;
export const SOURCE_NAMES: Record<CreditSource, string> = {
  course: 'Course',
  event: 'Event',
  claim: 'Outside learning',
  import: 'Brought forward',
};

const Credit = z.object({
  id: Id,
  title: z.string(),
  source: CreditSource,
  kind: z.string(),
  hours: z.number(),
  earnedOn: CalendarDate,
});

export const ClaimStatus = z.enum(['submitted', 'approved', 'rejected']);
export type ClaimStatus = z.infer<typeof ClaimStatus>;

export const Claim = Credit.omit({ source: true }).extend({
  provider: z.string(),
  status: ClaimStatus,
  reason: z.string(),
  member: Person,
});
export type Claim = z.infer<typeof Claim>;

const Whose = z.object({ membershipId: Id.optional().describe('Left out, my own.') });
const ClaimFilter = z.object({ status: ClaimStatus.default('submitted') });

export const CLAIMS_TOPIC = 'claims';

export const credits = operations('credits', {
  scheme: {
    method: 'GET',
    path: '/c/:slug/credit-scheme',
    summary: 'The kinds of credit, each category’s requirement, and the accreditation statement',
    output: z.object({
      kinds: z.array(Named),
      statement: z.string(),
      categories: z.array(Named.extend({ requirement: Requirement.nullable() })),
    }),
  },
  createKind: {
    method: 'POST',
    path: '/c/:slug/credit-kinds',
    summary: 'Add a kind of credit',
    input: z.object({ name: line(40) }),
    output: Created,
  },
  renameKind: {
    method: 'PUT',
    path: '/c/:slug/credit-kinds/:id',
    summary: 'Rename a kind of credit',
    input: z.object({ name: line(40) }),
  },
  removeKind: {
    method: 'DELETE',
    path: '/c/:slug/credit-kinds/:id',
    summary: 'Delete a kind that nobody has earned or claimed, and no category needs',
  },
  setRequirement: {
    method: 'PUT',
    path: '/c/:slug/credit-requirements/:categoryId',
    summary: 'Set what a category must earn in each cycle',
    input: Requirement,
  },
  setStatement: {
    method: 'PUT',
    path: '/c/:slug/accreditation',
    summary: 'Set the statement that is printed beside credits',
    input: z.object({ statement: prose(600) }),
  },

  progress: {
    method: 'GET',
    path: '/c/:slug/credits/progress',
    summary: 'How far someone is with this cycle’s requirement',
    input: Whose,
    output: z.object({ progress: CreditProgress.nullable() }),
  },
  list: {
    method: 'GET',
    path: '/c/:slug/credits',
    summary: 'Someone’s credits, the latest first',
    input: PageInput.extend(Whose.shape),
    output: pageOf(Credit),
  },
  transcript: {
    method: 'GET',
    path: '/c/:slug/credits/transcript',
    summary: 'Someone’s transcript as a PDF',
    input: Whose,
    transfer: 'download',
  },

  claim: {
    method: 'POST',
    path: '/c/:slug/claims',
    summary: 'Claim credits for learning done elsewhere, with a file as proof',
    transfer: 'upload',
    input: z.object({
      title: line(200),
      provider: line(200),
      kindId: Id,
      hours: z.coerce.number<number>('Enter a number of hours.').pipe(Hours),
      earnedOn: PlausibleDay,
    }),
    output: Created,
  },
  myClaims: {
    method: 'GET',
    path: '/c/:slug/claims/mine',
    summary: 'My claims that are waiting or were rejected',
    input: PageInput,
    output: pageOf(Claim),
  },
  withdrawClaim: {
    method: 'DELETE',
    path: '/c/:slug/claims/:id',
    summary: 'Remove a claim of mine that is not approved',
  },
  claims: {
    method: 'GET',
    path: '/c/:slug/claims',
    summary: 'Others’ claims that my duty covers',
    input: PageInput.extend(ClaimFilter.shape),
    output: pageOf(Claim),
  },
  exportClaims: exportOf('/c/:slug/claims', ClaimFilter.shape),
  getClaim: {
    method: 'GET',
    path: '/c/:slug/claims/:id',
    summary: 'A claim to review, with its proof',
    output: Claim.extend({ proof: Document }),
  },
  approveClaim: {
    method: 'POST',
    path: '/c/:slug/claims/:id/approval',
    summary: 'Approve a claim, for all its hours or fewer',
    input: z.object({ hours: Hours }),
  },
  rejectClaim: {
    method: 'POST',
    path: '/c/:slug/claims/:id/rejection',
    summary: 'Reject a claim, taking back its credits if it was approved',
    input: z.object({ reason: line(300) }),
  },
});
