import { NumberPattern, YEAR_MARK } from '@rollbook/contract/numbering';
import { sql } from 'kysely';
import { groupBy, rowLimit, unindexed, type Reader } from '#platform';

const SAMPLE = 1000;

/** The pattern that most of the latest records follow, counting on from the highest on the whole roll. */
export async function patternOfRoll({ db }: Reader, arriving: (string | null)[]) {
  const numbers = db.selectFrom('memberships').select('number');
  const latest = await numbers
    .where(unindexed('number'), 'is not', null)
    .orderBy('id', 'desc')
    .limit(rowLimit(SAMPLE))
    .execute();
  const sample = latest.map(({ number }) => number).concat(arriving);
  const parts = patternOf(sample)?.prefix.split(YEAR_MARK);
  if (!parts) return undefined;

  const start = parts.map((part) => part.replace(/[!%_]/g, '!$&')).join('____');
  const serial = sql<string>`substr(number, ${sql.lit(Array.from(parts.join('____')).length + 1)})`;
  const highest = await numbers
    .where('number', 'like', sql<string>`${`${start}%`} escape '!'`)
    .where(sql`ltrim(${serial}, '0123456789')`, '=', '')
    .orderBy(sql`cast('0' || ${serial} as numeric)`, 'desc')
    .limit(rowLimit(1))
    .executeTakeFirst();
  return patternOf([...sample, highest?.number ?? null]);
}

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
