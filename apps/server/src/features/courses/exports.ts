import { dayCell, exportTable, numberCell } from '#features/members';
import { listFigures, listLearners } from './overview';

export const exportFigures = exportTable('Courses', listFigures, () => ({
  Course: ({ title }) => title,
  Status: ({ status }) => status,
  Enrolled: ({ enrolled }) => numberCell(enrolled),
  'Progress in percent': ({ progress }) => numberCell(Math.round(progress * 100)),
  Completed: ({ completed }) => numberCell(completed),
  Stuck: ({ stuck }) => numberCell(stuck),
  'Work waiting': ({ waiting }) => numberCell(waiting),
  Ratings: ({ ratings }) => numberCell(ratings.count),
  'Mean rating': ({ ratings }) => numberCell(ratings.average),
}));

export const exportLearners = exportTable('Learners', listLearners, (ctx) => ({
  Learner: ({ person }) => person.name,
  Course: ({ course }) => course.title,
  Status: ({ state, stuck }) => (stuck ? 'stuck' : state),
  'Steps done': ({ progress }) => numberCell(progress.done),
  Steps: ({ progress }) => numberCell(progress.total),
  'Work waiting': ({ waiting }) => numberCell(waiting),
  Enrolled: ({ enrolledAt }) => dayCell(ctx, enrolledAt),
  'Last active': ({ lastActiveAt }) => dayCell(ctx, lastActiveAt),
  Rating: ({ stars }) => numberCell(stars),
}));
