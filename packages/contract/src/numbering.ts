import { z } from 'zod';
import { operations } from './operation';
import { optionalLine } from './schemas';

export const YEAR_MARK = '{year}';

export const NumberPattern = z.object({
  prefix: optionalLine(24).refine(
    (prefix) => !/[{}]/.test(prefix.replaceAll(YEAR_MARK, '')),
    `Only ${YEAR_MARK} can stand in braces.`,
  ),
  digits: z.int('Enter a whole number.').min(1).max(12),
  next: z.int('Enter a whole number.').min(1).max(999_999_999),
});
export type NumberPattern = z.infer<typeof NumberPattern>;

export const numbering = operations('numbering', {
  get: {
    method: 'GET',
    path: '/c/:slug/numbering',
    summary: 'The pattern of membership numbers',
    // Counting can go past the highest number that may be chosen.
    output: NumberPattern.extend({ next: z.int() }),
  },
  save: {
    method: 'PUT',
    path: '/c/:slug/numbering',
    summary: 'Set the pattern. Numbers already given stay as they are',
    input: NumberPattern,
  },
  preview: {
    method: 'POST',
    path: '/c/:slug/numbering/preview',
    summary: 'The next three free numbers under a pattern',
    input: NumberPattern,
    output: z.object({ numbers: z.array(z.string()) }),
  },
});
