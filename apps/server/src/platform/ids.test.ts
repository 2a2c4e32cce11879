import { expect, test } from 'vitest';
import { newCommunityId } from './ids';

test('a later community sorts after an earlier one, so the first one goes on naming its installation', () => {
  const ids = Array.from({ length: 50 }, newCommunityId);
  expect([...new Set(ids)].sort()).toEqual(ids);
});
