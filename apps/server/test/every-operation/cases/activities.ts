import { activities, evaluation } from '@rollbook/contract/activities';
import { courses } from '@rollbook/contract/courses';
import { teaching } from '@rollbook/contract/teaching';
import { drawPdf, times } from '#test';
import { addActivity, attach, publishCourse } from '../../learning';
import { TAKING_PART } from '../personas';

const TEACHERS = ['faculty', 'owner', 'learning'];
const LEARNERS = ['member', 'colleague'];
const ENTRY = { day: '2020-01-01', hours: 0.25, text: 'Site visit' };

const course = (world) =>
  (world.courseWithWork ??= publishCourse(world.faculty, { learners: [world.member, world.colleague] }));

async function begun(world) {
  const activity = await addActivity(world.faculty, await course(world), { kind: 'logbook' });
  const text = world.secret('entry', ['member', ...TEACHERS]);
  const [entry] = await times(world.entryRows ?? 1, () =>
    world.member.call(activities.addEntry, { ...activity, ...ENTRY, text }),
  );
  return { ...activity, ...ENTRY, ...entry, entryId: entry.id, title: 'Site log', kind: 'logbook' };
}

async function handedIn(world) {
  const { member, secret } = world;
  const work = await begun(world);
  const files = [await attach(member, secret('essay', ['member', ...TEACHERS]))];
  return {
    ...work,
    ...(await member.call(activities.submit, { ...work, files })),
    status: 'passed',
    review: 'signed',
  };
}
const waiting = (world) => (world.waitingWork ??= handedIn(world));

const each = (operations, allowed, input) => operations.map((operation) => ({ operation, allowed, input }));

export const cases = [
  {
    operation: courses.upload,
    allowed: TAKING_PART,
    input: () => ({ file: { name: 'a.pdf', bytes: drawPdf('A') } }),
  },
  ...each([activities.list, activities.get, activities.logBook], [...LEARNERS, ...TEACHERS], waiting),
  { operation: activities.attemptPdf, allowed: ['member', ...TEACHERS], input: waiting },
  { operation: activities.addEntry, allowed: LEARNERS, input: begun },
  ...each([activities.updateEntry, activities.removeEntry], ['member'], begun),
  {
    operation: activities.submit,
    allowed: LEARNERS,
    input: async (world) => ({ ...(await addActivity(world.faculty, await course(world))), text: 'Scour.' }),
  },
  ...each(
    [activities.plan, activities.create, activities.update, activities.restore, evaluation.get],
    TEACHERS,
    waiting,
  ),
  ...each([evaluation.reviewEntry], TEACHERS, waiting),
  ...each([activities.remove, evaluation.evaluate], TEACHERS, handedIn),
  ...each([evaluation.list, evaluation.export, teaching.titles], [...TEACHERS, 'officer'], (world) =>
    waiting(world).then(() => ({})),
  ),
];

export const grow = (world, rows) => (world.entryRows = rows);
