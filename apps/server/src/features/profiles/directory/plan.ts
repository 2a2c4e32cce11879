import type { DirectoryFilter } from '@rollbook/contract/profiles';
import { prefixesIn } from '#features/members';
import { afterPrefix, found, prepared, rowLimit, type Reader } from '#platform';
import type { Audience } from '../tables';
import { choiceWord, EVERYONE } from './listing';
import { selectRange, type Range, type Route } from './walk';

/** A word that this many people have is common, and is counted no further. */
const COMMON = 500;
/** In place of a lead: where every word is common, most of its holders are in other chapters. */
const ALONG_THE_CHAPTER = -1;

const exactly = (word: string) => ({ from: word, to: word });

const countWords = prepared((db, { audience, from, to }: Range & { audience: Audience }) => {
  const count = (kind: Audience | 'name') =>
    db
      .selectFrom(selectRange(db, kind, { from, to }).limit(rowLimit(COMMON)).as('some'))
      .select(db.fn.countAll<number>().as('count'))
      .$asScalar()
      .$notNull();
  return db.selectNoFrom([count('name').as('inNames'), count(audience).as('inProfiles')]);
});

/**
 * The routes that, one after another, give every match once. They follow the rarest word. A later page passes the
 * `leadAt` of the first, since the rarest may have changed by then.
 */
export async function planSearch(
  ctx: Reader,
  audience: Audience,
  { q, choices = [], chapterId }: DirectoryFilter,
  earlierLeadAt?: number,
): Promise<{ leadAt: number; routes: (Route | false)[] }> {
  const typed = prefixesIn(q).map((prefix) => ({ from: prefix, to: afterPrefix(prefix) }));
  const chosen = [choices].flat().map((choice) => exactly(choiceWord(choice)));
  const leads = typed.length > 0 ? typed : chosen;

  const mayWalkChapter = chapterId !== undefined && audience !== 'visitors';
  if (leads.length === 0)
    return {
      leadAt: 0,
      routes: [
        audience === 'visitors'
          ? { index: 'profileWords', lead: exactly(EVERYONE) }
          : { index: 'memberships' },
      ],
    };

  const counts = [];
  if (leads.length > 1 || mayWalkChapter)
    for (const range of leads) counts.push(found((await countWords(ctx, { audience, ...range }))[0]));
  const totals = counts.map(({ inNames, inProfiles }) => inNames + inProfiles);
  const fewest = Math.min(...totals);
  const leadAt =
    earlierLeadAt ??
    (mayWalkChapter && fewest >= COMMON ? ALONG_THE_CHAPTER : Math.max(0, totals.indexOf(fewest)));
  const lead = leads[leadAt] ?? (mayWalkChapter ? undefined : leads[0]);
  const rest = { lead, inNameOrProfile: [...typed, ...chosen].filter((range) => range !== lead) };
  if (audience === 'visitors' || typed.length === 0)
    return { leadAt, routes: [{ index: lead ? 'profileWords' : 'memberships', ...rest }] };

  const index = lead ? 'memberWords' : 'memberships';
  const restIsInProfiles = counts.some(({ inProfiles }, at) => at !== leadAt && inProfiles > 0);
  const { inNames = 1, inProfiles = 1 } = counts[leadAt] ?? {};
  return {
    leadAt,
    routes: [
      counts.every((count) => count.inNames > 0) && {
        index,
        lead,
        allInName: typed,
        inNameOrProfile: chosen,
      },
      restIsInProfiles && inNames > 0 && { index, notAllInName: typed, ...rest },
      lead !== undefined && inProfiles > 0 && { index: 'profileWords', notAllInName: [lead], ...rest },
    ],
  };
}
