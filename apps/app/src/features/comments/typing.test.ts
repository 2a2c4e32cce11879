import { expect, test } from 'vitest';
import { asStored, asTyped, mentionBeingTyped } from './typing';

const person = (name) => ({ id: crypto.randomUUID(), name });

test('names become ids and back, also when one begins with another or two are alike', () => {
  const [lee, leeson, otherLee] = ['Ann Lee', 'Ann Leeson', 'Ann Lee'].map(person);
  const typed = {
    text: '@Ann Leeson, @Ann Lee and @Ann Lee cost $& each',
    mentions: [lee, leeson, otherLee],
  };
  const text = asStored(typed);
  expect(text).toBe(`<@${leeson.id}>, <@${lee.id}> and <@${otherLee.id}> cost $& each`);
  expect(asTyped({ ...typed, text })).toEqual(typed);
});

test.each([
  ['Hi @A', 'Hi @Ad', { q: 'Ad', start: 3, end: 6 }],
  ['@Ada  and me', '@Ada Q and me', { q: 'Ada Q', start: 0, end: 6 }],
  ['ada@exampl', 'ada@example', undefined],
  ['@Ada Quill sai', '@Ada Quill said', undefined],
])('going from "%s" to "%s"', (before, after, expected) => {
  expect(mentionBeingTyped(before, after)).toEqual(expected);
});
