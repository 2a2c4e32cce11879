import { hasOptions } from '@rollbook/contract/fields';
import type { DirectoryEntry, DirectoryFilter } from '@rollbook/contract/profiles';
import type { Page, PageInput } from '@rollbook/contract/schemas';
import {
  fieldsOf,
  listCategories,
  listChapters,
  prefixesIn,
  presentPerson,
  takesPart,
} from '#features/members';
import { afterPrefix, decodeCursor, encodeCursor, fold, type Reader } from '#platform';
import type { Audience } from '../tables';
import { choiceWord, EVERYONE } from './listing';
import { requirePublicPage } from './settings';
import { readWalk, shortest, type Walk } from './walk';

type Route = Pick<Walk, 'index' | 'lead' | 'ranges' | 'namePrefixes'>;

const exactly = (word: string) => ({ from: word, to: word });

/** The walks that together give every match once. A later one is planned only if the page is not full by then. */
function routesFor(
  ctx: Reader,
  audience: Audience,
  { q, choices = [] }: DirectoryFilter,
): (() => Route | Promise<Route>)[] {
  const prefixes = prefixesIn(q);
  const typed = prefixes.map((prefix) => ({ from: prefix, to: afterPrefix(prefix) }));
  const chosen = [choices].flat().map((choice) => exactly(choiceWord(choice)));

  async function byName(): Promise<Route> {
    const lead = await shortest(ctx, 'memberWords', audience, typed);
    return { index: 'memberWords', lead, ranges: chosen, namePrefixes: prefixes };
  }
  async function byProfile(namePrefixes: string[] = []): Promise<Route> {
    const all = [...typed, ...chosen];
    const lead = (await shortest(ctx, 'profileWords', audience, all)) ?? exactly(EVERYONE);
    return { index: 'profileWords', lead, ranges: all.filter((range) => range !== lead), namePrefixes };
  }

  if (audience === 'visitors') return [byProfile];
  if (typed.length > 0) return [byName, () => byProfile(prefixes)];
  return [chosen.length > 0 ? byProfile : () => ({ index: 'memberships', ranges: [], namePrefixes: [] })];
}

export async function searchDirectory(
  ctx: Reader,
  audience: Audience,
  input: DirectoryFilter & PageInput,
): Promise<Page<DirectoryEntry>> {
  const { chapterId, categoryId, limit } = input;
  const [leftIn, word = '', name = '', id = ''] = input.after ? decodeCursor(input.after, 4).map(String) : [];
  const items: DirectoryEntry[] = [];
  let last: { step: number; row: Awaited<ReturnType<typeof readWalk>>[number] } | undefined;

  for (const [step, plan] of routesFor(ctx, audience, input).entries()) {
    if (step < Number(leftIn)) continue;
    const route = await plan();
    const after =
      step === Number(leftIn) ? { word, name, id } : { word: route.lead?.from ?? '', name: '', id: '' };
    for (const row of await readWalk(ctx, {
      audience,
      chapterId,
      categoryId,
      after,
      limit: limit + 1,
      ...route,
    })) {
      if (last && items.length === limit)
        return {
          items,
          next: encodeCursor([last.step, last.row.word, fold(last.row.personName), last.row.membershipId]),
        };
      items.push({ summary: row.summary ?? '', ...presentPerson(ctx, row) });
      last = { step, row };
    }
  }
  return { items, next: null };
}

export async function listFilters(ctx: Reader) {
  if (!takesPart(ctx.actor)) await requirePublicPage(ctx);
  return {
    chapters: (await listChapters(ctx)).items,
    categories: (await listCategories(ctx)).items,
    fields: (await fieldsOf(ctx, 'profile')).filter(({ kind }) => hasOptions(kind)),
  };
}
