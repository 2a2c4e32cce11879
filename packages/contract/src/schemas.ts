import { z } from 'zod';
import { LIMITS } from './limits';

// Forms show these beside their fields, so zod's words for programmers are replaced once, here.
z.config({
  customError(issue) {
    if (issue.input === undefined || issue.input === null || issue.input === '') return 'This is required.';
    if (issue.code === 'invalid_value') return 'Choose one of the options.';
    if (issue.code === 'too_big') return bound(issue.origin, 'at most', issue.maximum);
    if (issue.code === 'too_small')
      return bound(issue.origin, issue.inclusive ? 'at least' : 'more than', issue.minimum);
    return undefined;
  },
});

function bound(origin: string, relation: string, limit: number | bigint) {
  const amount = `${relation} ${limit.toLocaleString('en')}`;
  if (origin === 'string') return `Use ${amount} characters.`;
  return origin === 'array' ? `There must be ${amount}.` : `This must be ${amount}.`;
}

export const Id = z.string().min(1).max(64);
export const Instant = z.iso.datetime({ precision: 3, error: 'Enter a date and time.' });
/** An instant as a caller may write it: with any offset, and to any precision. */
export const Moment = z.iso
  .datetime({ offset: true, error: 'Enter a date and time.', abort: true })
  .refine((instant) => instant >= '1900' && instant < '3000', 'Enter a date between 1900 and 2999.')
  .transform((instant) => new Date(instant).toISOString());
export const CalendarDate = z.iso.date('Enter a date.');
export const PlausibleDay = CalendarDate.refine(
  (day) => day >= '1900' && day < '3000',
  'Enter a date between 1900 and 2999.',
);
export const Email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email('Enter an e-mail address such as name@example.org.'));

/** One line that must be filled in. */
export const line = (max = 200) => optionalLine(max).min(1);
export const optionalLine = (max = 200) =>
  z
    .string()
    .trim()
    .max(max)
    .regex(/^[^\r\n]*$/, 'Keep this on one line.');
/** Free text, which may be empty. */
export const prose = (max = 5000) => z.string().trim().max(max);

/** What is typed in a search box. */
export const Search = z.string().max(200);

export const Created = z.object({ id: Id });
export const Named = z.object({ id: Id, name: z.string() });
export type Named = z.infer<typeof Named>;

export const PageInput = z.object({
  limit: z.coerce.number<number>().int().min(1).max(LIMITS.pageRows).default(20),
  after: z.string().max(4000).optional().describe('The `next` of the page before.'),
});
export type PageInput = z.infer<typeof PageInput>;

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
