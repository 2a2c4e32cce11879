import { courses } from '@rollbook/contract/courses';
import { communityPath } from '@rollbook/contract/links';
import { describeDownload, videosById } from '#features/files';
import {
  addressWithPass,
  CALENDAR_MIME,
  found,
  prepared,
  toICalendar,
  wholeList,
  type Member,
  type Reader,
  type RequestContext,
} from '#platform';
import type { PartOfCourse } from './lessons';
import { openToRead } from './open';

export const classesOf = prepared((db, { courseId }: { courseId: string }) =>
  db.selectFrom('liveClasses').selectAll().where('courseId', '=', courseId).orderBy('startsAt').orderBy('id'),
);

export const findClass = async (ctx: Reader, { courseId, id }: PartOfCourse) =>
  found((await classesOf(ctx, { courseId })).find((liveClass) => liveClass.id === id));

export async function listClasses(ctx: Reader<Member>, { courseId }: { courseId: string }) {
  await openToRead(ctx, courseId);
  const rows = await classesOf(ctx, { courseId });
  const recordings = await videosById(
    ctx,
    rows.map(({ fileId }) => fileId),
  );
  return wholeList(
    rows.map((row) => ({
      ...row,
      calendarUrl: addressWithPass(ctx, courses.calendar, { courseId, id: row.id }),
      recording: recordings.get(row.fileId) ?? null,
    })),
  );
}

export async function downloadCalendar(ctx: RequestContext<Member>, which: PartOfCourse) {
  const course = await openToRead(ctx, which.courseId);
  const liveClass = await findClass(ctx, which);
  const page =
    ctx.settings.PUBLIC_URL + communityPath(ctx.community.slug, 'courses', course.id, 'classes', which.id);
  describeDownload(ctx, { name: `${liveClass.title}.ics`, mime: CALENDAR_MIME });
  return toICalendar(ctx, [
    { ...liveClass, location: liveClass.joinUrl, description: `${course.title}\n${page}` },
  ]);
}
