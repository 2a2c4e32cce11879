import { activities, evaluation, SUBMISSIONS_TOPIC } from '@rollbook/contract/activities';
import { mayTeach } from '#features/courses';
import { takesPart } from '#features/members';
import { read, topic, write } from '#platform';
import { evaluate, reviewEntry } from './commands/evaluate';
import { addEntry, removeEntry, updateEntry } from './commands/log-book';
import { changeActivity, createActivity, removeActivity } from './commands/plan';
import { submit } from './commands/submit';
import { downloadAttempt, downloadLogBook } from './log-book-pdf';
import { getOwnWork, listActivities, listPlanned } from './queries';
import { exportSubmissions, getSubmission, listSubmissions } from './queue';

export const routes = [
  read(activities.list, takesPart, listActivities),
  read(activities.get, takesPart, getOwnWork),
  write(activities.submit, takesPart, submit),
  write(activities.addEntry, takesPart, addEntry),
  write(activities.updateEntry, takesPart, updateEntry),
  write(activities.removeEntry, takesPart, removeEntry),
  read(activities.logBook, takesPart, downloadLogBook),
  read(activities.attemptPdf, takesPart, downloadAttempt),

  read(activities.plan, mayTeach, listPlanned),
  write(activities.create, mayTeach, createActivity),
  write(activities.update, mayTeach, changeActivity),
  write(activities.remove, mayTeach, removeActivity),
  write(activities.restore, mayTeach, (tx, which) => changeActivity(tx, { ...which, removed: false })),

  read(evaluation.list, mayTeach, listSubmissions),
  read(evaluation.export, mayTeach, exportSubmissions),
  read(evaluation.get, mayTeach, getSubmission),
  write(evaluation.reviewEntry, mayTeach, reviewEntry),
  write(evaluation.evaluate, mayTeach, evaluate),
];

export const topics = [topic(SUBMISSIONS_TOPIC, mayTeach)];
