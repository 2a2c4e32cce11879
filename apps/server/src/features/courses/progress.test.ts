import { phaseOf } from '@rollbook/contract/next-step';
import { Moment } from '@rollbook/contract/schemas';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { later } from '#platform';
import { figuresOf, lessonToContinue, nextStepOf, stepsOf } from './progress';

const NOW = '2027-03-10T12:00:00.000Z';
const inHours = (hours) => (hours === null ? null : later(NOW, { hours }));
const lesson = (id, opens = null) => ({ id, title: id, accessibleFrom: inHours(opens) });
const task = (title, due, state = 'todo') => ({ title, dueAt: inHours(due), state, path: [] });
const liveClass = (title, starts) => ({
  id: title,
  title,
  startsAt: inHours(starts),
  endsAt: inHours(starts + 2),
});
const journey = (parts) => ({ lessons: [], tasks: [], classes: [], completedLessonIds: [], ...parts });

test('steps come in order: overdue or live, within a day, the next open lesson, then by date', () => {
  let parts = {
    lessons: [lesson('done'), lesson('opens in an hour', 1), lesson('open'), lesson('also open', -5)],
    tasks: [task('undated', null), task('due in 50', 50), task('due in 23', 23), task('overdue', -30)],
    classes: [liveClass('ended', -2), liveClass('live', -1), liveClass('in 5', 5), liveClass('in 25', 25)],
  };
  parts.tasks.push(task('handed in', -1, 'waiting'), task('passed', -1, 'passed'));
  const order = [];
  for (let step; (step = nextStepOf([journey({ ...parts, completedLessonIds: ['done'] })], NOW));) {
    order.push(step.title);
    const without = (list) => list.filter(({ title }) => title !== step.title);
    parts = Object.fromEntries(Object.entries(parts).map(([name, list]) => [name, without(list)]));
  }
  expect(order.join(', ')).toBe(
    'live, overdue, in 5, due in 23, open, also open, opens in an hour, in 25, due in 50, undated',
  );
});

test('a completed course has only its classes left', () => {
  const parts = { lessons: [lesson('added later')], classes: [liveClass('reunion', 90)], completedAt: NOW };
  expect(nextStepOf([journey(parts)], NOW).title).toBe('reunion');
});

test('Continue opens the last lesson opened, or else the first that is left', () => {
  const work = journey({ lessons: [lesson('a'), lesson('b', 9), lesson('c')], completedLessonIds: ['a'] });
  expect(['a', 'removed', null].map((last) => lessonToContinue(work, last, NOW))).toEqual(['a', 'c', 'c']);
  expect(lessonToContinue({ ...work, completedLessonIds: ['a', 'c'] }, null, NOW)).toBe('b');
});

test('nobody is stuck while they wait for a lesson to open, or for the faculty', () => {
  const stuckFrom = (parts) => figuresOf(journey(parts), NOW).stuckFrom;
  expect(stuckFrom({ lessons: [lesson('a', 48), lesson('b')] })).toBe(inHours(14 * 24));
  expect(stuckFrom({ lessons: [lesson('a', 48)] })).toBe(inHours(16 * 24));
  expect(stuckFrom({ tasks: [task('essay', -9, 'waiting')] })).toBeNull();
});

test('all is done exactly when no lesson and no activity is left, whatever else was ticked', () => {
  const ids = fc.uniqueArray(fc.constantFrom(...'abcdef'));
  const states = fc.array(fc.constantFrom('todo', 'waiting', 'passed'), { maxLength: 3 });
  fc.assert(
    fc.property(ids, ids, states, (present, completedLessonIds, taskStates) => {
      const tasks = taskStates.map((state) => task('t', null, state));
      const { done, total } = stepsOf({
        lessons: present.map((id) => lesson(id)),
        tasks,
        completedLessonIds,
      });
      expect(done).toBeLessThanOrEqual(total);
      expect(done === total).toBe(
        present.every((id) => completedLessonIds.includes(id)) &&
          taskStates.every((state) => state === 'passed'),
      );
    }),
  );
});

test('a class at 09:00 in Kolkata is live in New York only in its real hour, across a clock change', () => {
  const classOn = (day) => ({
    startsAt: Moment.parse(`${day}T09:00:00+05:30`),
    endsAt: Moment.parse(`${day}T10:00:00+05:30`),
  });
  const phases = (day, eve) =>
    ['22:29', '22:30', '23:29', '23:30'].map((time) =>
      phaseOf(classOn(day), DateTime.fromISO(`${eve}T${time}`, { zone: 'America/New_York' }).toUTC().toISO()),
    );
  expect(phases('2027-03-14', '2027-03-13')).toEqual(['upcoming', 'live', 'live', 'ended']);
  expect(phases('2027-03-15', '2027-03-14')).toEqual(['upcoming', 'upcoming', 'upcoming', 'live']);
});
