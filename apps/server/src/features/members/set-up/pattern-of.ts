import { NumberPattern, YEAR_MARK } from '@rollbook/contract/numbering';
import { groupBy } from '#platform';

/** The pattern that most of these numbers follow, counting on from the highest. */
export function patternOf(numbers: (string | null)[]) {
  const parts = numbers.flatMap((number) => {
    const [, start = '', serial] = /^(.*\D)?(\d+)$/.exec(number ?? '') ?? [];
    return serial ? { prefix: start.replace(/(?<!\d)(19|20)\d\d(?!\d)/, YEAR_MARK), serial } : [];
  });
  const [most] = [...groupBy(parts, ({ prefix }) => prefix).values()].sort((a, b) => b.length - a.length);
  return NumberPattern.safeParse(
    most && {
      prefix: most[0].prefix,
      digits: most.reduce((fewest, { serial }) => Math.min(fewest, serial.length), Infinity),
      next: most.reduce((highest, { serial }) => Math.max(highest, Number(serial)), 0) + 1,
    },
  ).data;
}
