import type { Input } from '@rollbook/contract/operation';
import { COURSE_LIMITS, type teaching } from '@rollbook/contract/teaching';
import { claimVideo } from '#features/files';
import { conflict, later, newId, spellTimeIn, type Member, type Reader, type Tx } from '#platform';
import { classesOf, findClass } from '../classes';
import type { PartOfCourse } from '../lessons';
import { recallNotices, tellLearners } from '../notices';
import { announceChange, openToBuild, releaseFiles } from './change';

type NewClass = Input<typeof teaching.addClass>;
type Class = NewClass & PartOfCourse;

const pathOf = ({ courseId, id }: PartOfCourse) => ['courses', courseId, 'classes', id];

const startOf = ({ community }: Reader, { startsAt }: NewClass) => spellTimeIn(community.timeZone, startsAt);

function remindOf(tx: Tx, liveClass: Class) {
  const { title, startsAt, endsAt } = liveClass;
  const body = `It starts on ${startOf(tx, liveClass)}.`;
  return tellLearners(
    tx,
    liveClass,
    { type: 'class.reminder', title: `Starting soon: ${title}`, body, path: pathOf(liveClass), byMail: true },
    { at: reminderTime(startsAt), lapsesAt: endsAt },
  );
}

const reminderTime = (startsAt: string) => later(startsAt, { hours: -1 });

export async function scheduleClass(tx: Tx, details: NewClass) {
  const liveClass = { ...details, id: newId(), sequence: 0 };
  await tx.db.insertInto('liveClasses').values(liveClass).execute();
  await remindOf(tx, liveClass);
  return liveClass;
}

export async function addClass(tx: Tx<Member>, details: NewClass) {
  const { id: courseId, title } = await openToBuild(tx, details.courseId);
  if ((await classesOf(tx, { courseId })).length >= COURSE_LIMITS.classes)
    throw conflict(`A course has at most ${COURSE_LIMITS.classes} live classes.`);
  const liveClass = await scheduleClass(tx, details);
  if (tx.now < reminderTime(liveClass.startsAt)) {
    const body = `${title} meets on ${startOf(tx, liveClass)}.`;
    const news = { type: 'class.scheduled', title: `New live class: ${liveClass.title}`, body };
    await tellLearners(tx, liveClass, { ...news, path: pathOf(liveClass) });
  }
  await announceChange(tx, courseId);
  return { id: liveClass.id };
}

export async function updateClass(tx: Tx<Member>, liveClass: Class) {
  const { courseId, id, ...changes } = liveClass;
  await openToBuild(tx, courseId);
  const before = await findClass(tx, liveClass);
  await tx.db
    .updateTable('liveClasses')
    .set({ ...changes, sequence: before.sequence + 1 })
    .where((eb) => eb.and({ courseId, id }))
    .execute();

  const hasMoved = changes.startsAt !== before.startsAt;
  if (hasMoved || (changes.title !== before.title && tx.now < reminderTime(before.startsAt))) {
    await recallNotices(tx, liveClass);
    await remindOf(tx, liveClass);
  }
  if (hasMoved) {
    const body = `It now starts on ${startOf(tx, liveClass)}.`;
    const news = { type: 'class.moved', title: `Moved: ${changes.title}`, body, path: pathOf(liveClass) };
    await tellLearners(tx, liveClass, { ...news, byMail: true }, { lapsesAt: changes.endsAt });
  }
  await announceChange(tx, courseId);
}

export async function removeClass(tx: Tx<Member>, { courseId, id }: PartOfCourse) {
  await openToBuild(tx, courseId);
  const liveClass = await findClass(tx, { courseId, id });
  await tx.db
    .deleteFrom('liveClasses')
    .where((eb) => eb.and({ courseId, id }))
    .execute();
  await releaseFiles(tx, [liveClass.fileId]);
  await recallNotices(tx, liveClass);
  const body = `The class on ${startOf(tx, liveClass)} will not take place.`;
  const news = {
    type: 'class.cancelled',
    title: `Cancelled: ${liveClass.title}`,
    body,
    path: ['courses', courseId],
  };
  await tellLearners(tx, liveClass, { ...news, byMail: true }, { lapsesAt: liveClass.endsAt });
  await announceChange(tx, courseId);
}

export async function setRecording(
  tx: Tx<Member>,
  { courseId, id, videoId }: Input<typeof teaching.setRecording>,
) {
  const course = await openToBuild(tx, courseId);
  const liveClass = await findClass(tx, { courseId, id });
  if (videoId === liveClass.fileId) return;
  await tx.db
    .updateTable('liveClasses')
    .set({ fileId: videoId && (await claimVideo(tx, videoId, 'recording')) })
    .where((eb) => eb.and({ courseId, id }))
    .execute();
  await releaseFiles(tx, [liveClass.fileId]);
  if (!liveClass.fileId) {
    const news = {
      type: 'class.recorded',
      title: `Recording: ${liveClass.title}`,
      body: `Watch it in ${course.title}.`,
    };
    await tellLearners(tx, liveClass, { ...news, path: pathOf(liveClass) });
  }
  await announceChange(tx, courseId);
}
