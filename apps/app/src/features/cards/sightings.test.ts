import { expect, test } from 'vitest';
import { Sightings } from './sightings';

test('codes stay in view for as long as they keep being seen, and not after three seconds away', () => {
  const sightings = new Sightings();
  expect(sightings.isStillInView('ada', 0)).toBe(false);
  sightings.note('ada', 0);
  sightings.note('bo', 0);
  for (let now = 500; now <= 60_000; now += 500)
    expect(['ada', 'bo'].map((code) => sightings.isStillInView(code, now))).toEqual([true, true]);
  expect(sightings.isStillInView('ada', 63_000)).toBe(true);
  expect(sightings.isStillInView('bo', 63_001)).toBe(false);
});
