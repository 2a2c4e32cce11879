import { hasOptions } from '@rollbook/contract/fields';
import type { DirectoryEntry, DirectoryFilter } from '@rollbook/contract/profiles';
import type { Page, PageInput } from '@rollbook/contract/schemas';
import { fieldsOf, listCategories, listChapters, presentPerson, takesPart } from '#features/members';
import { decodeCursor, encodeCursor, fold, type Reader } from '#platform';
import type { Audience } from '../tables';
import { planSearch } from './plan';
import { requirePublicPage } from './settings';
import { readWalk } from './walk';

function positionIn(cursor: string) {
  const [leadAt, step, word = '', name = '', id = ''] = decodeCursor(cursor, 5).map(String);
  return { leadAt: Number(leadAt), step: Number(step), after: { word, name, id } };
}

export async function searchDirectory(
  ctx: Reader,
  audience: Audience,
  input: DirectoryFilter & PageInput,
): Promise<Page<DirectoryEntry>> {
  const { chapterId, categoryId, limit } = input;
  const position = input.after ? positionIn(input.after) : undefined;
  const { leadAt, routes } = await planSearch(ctx, audience, input, position?.leadAt);

  const matches = [];
  for (const [step, route] of routes.entries()) {
    if (!route || step < (position?.step ?? 0) || matches.length > limit) continue;
    const after =
      step === position?.step ? position.after : { word: route.lead?.from ?? '', name: '', id: '' };
    const rows = await readWalk(ctx, { audience, chapterId, categoryId, after, limit: limit + 1, ...route });
    matches.push(...rows.map((row) => ({ step, row })));
  }
  const last = matches.length > limit ? matches[limit - 1] : undefined;
  return {
    items: matches
      .slice(0, limit)
      .map(({ row }) => ({ summary: row.summary ?? '', ...presentPerson(ctx, row) })),
    next: last
      ? encodeCursor([leadAt, last.step, last.row.word, fold(last.row.personName), last.row.membershipId])
      : null,
  };
}

export async function listFilters(ctx: Reader) {
  if (!takesPart(ctx.actor)) await requirePublicPage(ctx);
  return {
    chapters: (await listChapters(ctx)).items,
    categories: (await listCategories(ctx)).items,
    fields: (await fieldsOf(ctx, 'profile')).filter(({ kind }) => hasOptions(kind)),
  };
}
