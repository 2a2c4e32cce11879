import { Slug } from '@rollbook/contract/communities';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { suggestSlug } from './suggest-slug';

test.each([
  ['Guild of Surveyors', 'guild-of-surveyors'],
  ['Société d’Économie', 'societe-deconomie'],
  ['The Royal Institute of Bridge Engineers', 'ribe'],
  ['日本建築学会', ''],
])('%s is shortened to "%s"', (name, slug) => {
  expect(suggestSlug(name)).toBe(slug);
});

test('a suggestion of two characters or more is always accepted', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 120, size: 'max' }), (name) => {
      const slug = suggestSlug(name);
      expect(Slug.safeParse(slug).success).toBe(slug.length >= 2);
    }),
  );
});
