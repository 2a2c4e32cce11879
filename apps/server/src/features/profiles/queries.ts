import type { OwnProfile, Profile } from '@rollbook/contract/profiles';
import { isCurrentOn, presentPerson, selectPeople, takesPart } from '#features/members';
import { found, notFound, prepared, type Member, type Reader, type SignedIn } from '#platform';
import { audienceOf } from './access';
import { hasPublicPage, requirePublicPage } from './directory/settings';
import { entriesOf, shownTo, valuesOf } from './entries';
import type { Audience } from './tables';

const readSubject = prepared((db, { id, today }: { id: string; today: string }) =>
  selectPeople(db)
    .leftJoin('profiles', 'profiles.membershipId', 'memberships.id')
    .select([
      'userId',
      'memberships.stage',
      'memberships.suspended',
      'forOrganizations',
      'listed',
      'onPublicPage',
    ])
    .select(isCurrentOn(today).as('isCurrent'))
    .where('memberships.id', '=', id),
);

/** A person with their whole profile. It reaches others only through `presentProfile`. */
export async function loadSubject(ctx: Reader, id: string) {
  const row = found((await readSubject(ctx, { id, today: ctx.today }))[0]);
  const isOrganization = row.forOrganizations ?? false;
  const isCurrent = Boolean(row.isCurrent);
  return {
    ...row,
    isOrganization,
    isCurrent,
    isShown: isCurrent || (row.role !== 'member' && !row.suspended),
    listed: row.listed ?? true,
    onPublicPage: row.onPublicPage ?? false,
    entries: await entriesOf(ctx, id, isOrganization),
  };
}
export type Subject = Awaited<ReturnType<typeof loadSubject>>;

function presentProfile(ctx: Reader, subject: Subject, audience: Audience): Profile {
  const shown = subject.isShown ? shownTo(audience, subject.entries) : [];
  return {
    ...presentPerson(ctx, subject),
    isOrganization: subject.isOrganization,
    fields: shown.map(({ field }) => field),
    values: valuesOf(shown),
  };
}

/** Those who take part can open any author. Other signed-in people can open a listed member who made something public. */
export async function getProfile(ctx: Reader<SignedIn>, { id }: { id: string }) {
  const subject = await loadSubject(ctx, id);
  const isOwn = id === ctx.actor.membership?.id;
  const opens = takesPart(ctx.actor)
    ? subject.stage === 'admitted' || subject.role !== 'member'
    : subject.isCurrent && subject.listed && shownTo('public', subject.entries).length > 0;
  if (!isOwn && !opens) throw notFound();
  return { ...presentProfile(ctx, subject, audienceOf(ctx.actor)), can: { edit: isOwn } };
}

export async function getPublicProfile(ctx: Reader, { id }: { id: string }) {
  await requirePublicPage(ctx);
  const subject = await loadSubject(ctx, id);
  if (!subject.isCurrent || !subject.listed || !subject.onPublicPage) throw notFound();
  return presentProfile(ctx, subject, 'visitors');
}

export async function previewProfile(ctx: Reader<Member>, { as }: { as: Audience }) {
  return presentProfile(ctx, await loadSubject(ctx, ctx.actor.membership.id), as);
}

export async function getOwnProfile(ctx: Reader<Member>): Promise<OwnProfile> {
  const { entries, ...subject } = await loadSubject(ctx, ctx.actor.membership.id);
  // An applicant can opt out before they are ever listed.
  const beListed = subject.stage !== 'guest' && !ctx.community.sectionsOff.includes('directory');
  return {
    ...subject,
    fields: entries.map(({ field }) => field),
    values: valuesOf(entries),
    visibility: Object.fromEntries(entries.map(({ field, visibility }) => [field.id, visibility])),
    // Consent can be taken back while the page is off.
    can: {
      beListed,
      beOnPublicPage: beListed && subject.listed && (subject.onPublicPage || (await hasPublicPage(ctx))),
    },
  };
}
