import { expect, test } from 'vitest';
import { checkValues, FieldDefinition, valueInWords } from './fields';

const fieldOf = (kind, more) =>
  FieldDefinition.parse({ id: 'it', label: 'It', kind, required: true, options: ['Red', 'Green'], ...more });

test.each([
  ['text', '  Acme Ltd ', 'Acme Ltd', 'Acme Ltd'],
  ['text', '00042', '00042', '00042'],
  ['longText', 'One\nTwo', 'One\nTwo', 'One\nTwo'],
  ['number', '0', 0, '0'],
  ['number', '2,5', 2.5, '2.5'],
  ['number', ' -0.125 ', -0.125, '-0.125'],
  ['number', 3.142, 3.142, '3.142'],
  ['date', '2028-02-29', '2028-02-29', 'the day 2028-02-29'],
  ['choice', 'Red', 'Red', 'Red'],
  ['choices', ['Green', 'Red', 'Green'], ['Red', 'Green'], 'Red, Green'],
  ['yesNo', false, false, 'No'],
])('a %s field takes %j', (kind, given, stored, words) => {
  const field = fieldOf(kind);
  expect(checkValues([field], { it: given, stray: 'x' })).toEqual({ values: { it: stored }, problems: [] });
  expect(checkValues([field], { it: stored }).values).toEqual({ it: stored });
  expect(valueInWords(field, { it: stored }, (day) => `the day ${day}`)).toBe(words);
});

test.each([
  ['text', ' ', 'This is required.'],
  ['text', 'One\nTwo', 'Keep this on one line.'],
  ['number', 'six', 'Enter a number, such as 12 or 2.5.'],
  ['number', '1,500', 'Write thousands with no separator. If these are decimals, add a 0.'],
  ['number', true, 'Enter a number.'],
  ['date', '2027-02-29', 'Enter a date.'],
  ['choice', 'Blue', 'Choose one of the options.'],
  ['choices', [], 'This is required.'],
  ['choices', ['Blue'], 'Choose one of the options.'],
  ['yesNo', 'yes', 'Choose yes or no.'],
])('a %s field refuses %j', (kind, given, message) => {
  const field = fieldOf(kind);
  expect(checkValues([field], { it: given })).toEqual({ values: {}, problems: [[field, message]] });
});

test('an optional field may be left out, whatever its id', () => {
  expect(checkValues([fieldOf('text', { id: 'constructor', required: false })], {}).problems).toEqual([]);
});

test('options are tidied, and a choice needs two', () => {
  expect(fieldOf('choice', { options: [' Red\r', '', 'Red', 'Green'] }).options).toEqual(['Red', 'Green']);
  expect(() => fieldOf('choice', { options: ['Red', 'Red'] })).toThrow('Give at least two options.');
});
