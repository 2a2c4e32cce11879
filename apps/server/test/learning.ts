import { activities } from '@rollbook/contract/activities';
import { courses } from '@rollbook/contract/courses';
import { teaching } from '@rollbook/contract/teaching';
import { videoFiles } from '@rollbook/contract/video-files';
import { readClip } from '../dev/clips';
import { drawPdf } from '../dev/pictures';

/** An upload whose bytes have all arrived. */
export async function sendVideo(uploader, bytes = readClip(), name = 'Beam.mp4') {
  const { id } = await uploader.call(videoFiles.begin, { name, sizeBytes: bytes.length });
  await uploader.call(videoFiles.append, { id, chunk: { offset: 0, bytes } });
  return id;
}

export async function uploadVideo(uploader, bytes) {
  const id = await sendVideo(uploader, bytes);
  await uploader.call(videoFiles.finish, { id });
  return id;
}

/** A published course. A lesson is its title, or its details. */
export async function publishCourse(teacher, { lessons = ['Loads'], learners = [], ...details } = {}) {
  const { id: courseId } = await teacher.call(teaching.create, { title: 'Bridges', ...details });
  const lessonIds = [];
  for (const lesson of lessons) {
    const given = typeof lesson === 'string' ? { title: lesson } : lesson;
    const { id } = await teacher.call(teaching.addLesson, {
      courseId,
      type: 'text',
      text: 'Read this.',
      ...given,
    });
    lessonIds.push(id);
  }
  await teacher.call(teaching.publish, { courseId });
  for (const learner of learners) await learner.call(courses.enrol, { id: courseId, acceptTerms: true });
  return { id: courseId, courseId, lessonIds };
}

export async function addActivity(teacher, { courseId }, details) {
  const { id } = await teacher.call(activities.create, {
    courseId,
    kind: 'assignment',
    title: 'Essay',
    ...details,
  });
  return { courseId, activityId: id };
}

export const attach = (person, name = 'Work') =>
  person.call(courses.upload, { file: { name: `${name}.pdf`, bytes: drawPdf('Work') } });

export async function finishLessons(learner, { courseId, lessonIds }) {
  for (const id of lessonIds) await learner.call(courses.finishLesson, { courseId, id });
}
