import { applications } from '@rollbook/contract/applications';
import { home } from '@rollbook/contract/home';
import { imports } from '@rollbook/contract/imports';
import { invitations } from '@rollbook/contract/invitations';
import { startSignIn } from '#features/accounts';
import { raiseBill } from '#features/payments';
import { signAccessToken } from '#platform';
import { seedPastActivity } from '../dev/demo/past-activity';
import { seedPastRoll } from '../dev/demo/past-roll';
import { seedDemo } from '../dev/demo/seed';
import { keyOf } from '../src/features/events/tickets';
import { clientOf } from './client';

const ROLES = ['owner', 'staff', 'faculty', 'member', 'applicant', 'newcomer'];

/** Fills a server with the demo. Gives one person of each role, with what they may call and one id of each kind. */
export async function openDemo({ runtime, url, runJobs }) {
  // Its years of history add rows and no kind of screen.
  await seedDemo(runtime, [seedPastRoll, seedPastActivity]);
  const outside = runtime.context();
  const firstIn = ({ db }, table, values = {}) =>
    db
      .selectFrom(table)
      .selectAll()
      .where((eb) => eb.and(values))
      .executeTakeFirstOrThrow();
  const ctx = outside.within(await firstIn(outside, 'communities', { slug: 'demo' }));
  const first = (table, values) => firstIn(ctx, table, values);

  const people = [];
  for (const role of ROLES) {
    const { id, email } = await firstIn(outside, 'users', { email: `${role}@example.org` });
    const { signInId } = await outside.transaction((tx) => startSignIn(tx, id));
    const client = clientOf(url, {
      role,
      email,
      slug: 'demo',
      token: () => signAccessToken(outside, signInId),
    });
    people.push({ ...client, ...(await client.call(home.visit)) });
  }
  const [owner, , faculty, member] = people;

  const upload = await owner.call(imports.upload, { file: { name: 'roll.csv', bytes: 'Name\nAda King' } });
  const invited = await owner.call(invitations.claim, { id: (await first('invitations')).membershipId });
  const ticket = keyOf(ctx, await first('registrations', { isSpeaker: true }));
  const { id: activity, courseId } = await first('activities');
  const shared = {
    activity,
    answer: (await first('answers')).id,
    announcement: (await first('announcements', { title: 'Notice of the annual general meeting' })).id,
    category: (await first('categories')).id,
    certificate: (await first('certificates', { membershipId: member.membership.id })).id,
    claim: (await first('creditClaims')).id,
    class: (await first('liveClasses', { courseId })).id,
    course: courseId,
    document: (await first('libraryDocuments', { title: 'Bylaws' })).id,
    event: (await first('events', { isPublic: true })).id,
    folder: (await first('libraryFolders', { name: 'Governance' })).id,
    import: upload.id,
    invitation: invited.invitation.url.split('/').at(-1),
    lesson: (await first('lessons', { courseId, type: 'video' })).id,
    post: (await first('posts', { authorId: member.membership.id })).id,
    question: (await first('answers')).questionId,
    submission: (await first('submissions', { status: 'submitted' })).id,
    ticket: `${ticket.id}?key=${ticket.key}`,
    verification: (await first('verifications', { status: 'submitted' })).membershipId,
    video: (await first('videos')).id,
  };

  for (const person of people) {
    const lines = [{ description: 'A lapel pin', price: 500 }];
    const bill =
      person.membership &&
      (await ctx.transaction((tx) =>
        raiseBill(tx, { membershipId: person.membership.id, purpose: 'other', lines }),
      ));
    const queue = person.can.includes(applications.list.id) && (await person.call(applications.list));
    person.ids = {
      ...shared,
      application: queue.items?.[0].id,
      bill: bill?.id,
      colleague: (person === member ? faculty : member).membership.id,
    };
  }
  await runJobs();
  return [{ role: 'visitor', can: [], ids: shared }, ...people];
}
