import { expect, test } from 'vitest';
import { toInstants } from './times';

test.each([20, 35])('a time with %i nines in its fraction is refused by name', (nines) => {
  const plan = { startsAt: `2030-01-01T10:00:00.${'9'.repeat(nines)}Z`, endsAt: '2030-01-01T12:00' };
  expect(() => toInstants(plan, 'UTC')).toThrow('Enter a date and time.');
});
