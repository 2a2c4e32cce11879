import { courses } from '@rollbook/contract/courses';
import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import { teaching } from '@rollbook/contract/teaching';
import { keepLoose, presentDocument, receiveFile, receiveStaffFile } from '#features/files';
import { takesPart } from '#features/members';
import { read, topic, write } from '#platform';
import { mayTeach, runsLearning } from './access';
import { copyCourse } from './builder/copy-course';
import { findCandidates, getLessonPlan, getPlan } from './builder/queries';
import { addClass, removeClass, setRecording, updateClass } from './builder/save-class';
import { archiveCourse, createCourse, deleteDraft, publishCourse, updateCourse } from './builder/save-course';
import {
  addLesson,
  attachFile,
  moveLesson,
  removeLesson,
  restoreLesson,
  updateLesson,
} from './builder/save-lesson';
import { downloadCalendar, listClasses } from './classes';
import { enrol, enrolByHand, leaveCourse, withdrawLearner } from './commands/enrol';
import { finishLesson, openLesson } from './commands/study';
import { exportFigures, exportLearners } from './exports';
import { listTaught, listTeachers } from './faculty';
import { getLesson } from './lessons';
import { openCourse } from './open';
import { listFigures, listLearners } from './overview';
import { getCourse, getTerms, listCourses } from './queries';
import { listReviews, rateCourse, removeReview } from './ratings';

export const routes = [
  read(courses.list, takesPart, listCourses),
  read(courses.get, takesPart, getCourse),
  read(courses.terms, takesPart, getTerms),
  write(courses.enrol, takesPart, enrol),
  write(courses.leave, takesPart, leaveCourse),
  read(courses.lesson, takesPart, getLesson),
  write(courses.openLesson, takesPart, openLesson),
  write(courses.finishLesson, takesPart, finishLesson),
  read(courses.classes, takesPart, listClasses),
  read(courses.calendar, takesPart, downloadCalendar),
  write(courses.upload, takesPart, {
    prepare: receiveFile({ kinds: OFFICE_DOCUMENTS }),
    run: async (tx, _, file) => presentDocument(tx, await keepLoose(tx, file)),
  }),
  read(courses.reviews, takesPart, listReviews),
  write(courses.rate, takesPart, rateCourse),

  read(teaching.overview, mayTeach, listFigures),
  read(teaching.learners, mayTeach, listLearners),
  read(teaching.exportOverview, mayTeach, exportFigures),
  read(teaching.exportLearners, mayTeach, exportLearners),
  read(teaching.titles, mayTeach, listTaught),
  read(teaching.teachers, mayTeach, listTeachers),
  read(teaching.candidates, mayTeach, findCandidates),
  write(teaching.create, mayTeach, createCourse),
  read(teaching.get, mayTeach, getPlan),
  write(teaching.update, mayTeach, updateCourse),
  write(teaching.remove, mayTeach, deleteDraft),
  write(teaching.publish, mayTeach, publishCourse),
  write(teaching.archive, mayTeach, archiveCourse),
  write(teaching.copy, mayTeach, copyCourse),
  write(teaching.addLesson, mayTeach, addLesson),
  read(teaching.lesson, mayTeach, getLessonPlan),
  write(teaching.updateLesson, mayTeach, updateLesson),
  write(teaching.attachFile, mayTeach, {
    prepare: receiveStaffFile({ kinds: OFFICE_DOCUMENTS }),
    run: attachFile,
  }),
  write(teaching.moveLesson, mayTeach, moveLesson),
  write(teaching.removeLesson, mayTeach, removeLesson),
  write(teaching.restoreLesson, mayTeach, restoreLesson),
  write(teaching.addClass, mayTeach, addClass),
  write(teaching.updateClass, mayTeach, updateClass),
  write(teaching.removeClass, mayTeach, removeClass),
  write(teaching.setRecording, mayTeach, setRecording),
  write(teaching.enrol, mayTeach, enrolByHand),
  write(teaching.withdraw, mayTeach, withdrawLearner),
  // Faculty do not judge the reviews of their own teaching.
  write(teaching.removeReview, runsLearning, removeReview),
];

export const topics = [topic('course', takesPart, openCourse)];
