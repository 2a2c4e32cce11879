import { expect, test } from 'vitest';
import { patternOf } from './pattern-of';

test.each([
  [['0001', '0042', null, 'HON-7'], { prefix: '', digits: 4, next: 43 }],
  [['7', '1203'], { prefix: '', digits: 1, next: 1204 }],
  [['IBE-2019-012', 'IBE-2026-340'], { prefix: 'IBE-{year}-', digits: 3, next: 341 }],
  [['founder'], undefined],
  [['9'.repeat(30)], undefined],
  [[], undefined],
])('after %j comes %j', (numbers, pattern) => expect(patternOf(numbers)).toEqual(pattern));
