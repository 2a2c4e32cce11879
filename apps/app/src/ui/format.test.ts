import { expect, test } from 'vitest';
import { dotted } from './format';

test('a date after a name that runs from right to left stays in one piece', () => {
  expect(dotted('ليلى', null, '25 Dec')).toBe('ليلى\u200e · 25 Dec');
  expect(dotted('Leila', '25 Dec')).toBe('Leila · 25 Dec');
});
