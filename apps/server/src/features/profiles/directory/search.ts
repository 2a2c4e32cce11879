import { hasOptions } from '@rollbook/contract/fields';
import type { DirectoryEntry, DirectoryFilter } from '@rollbook/contract/profiles';
import type { Role } from '@rollbook/contract/roles';
import type { Page, PageInput } from '@rollbook/contract/schemas';
import {
  fieldsOf,
  isCurrentOn,
  listCategories,
  listChapters,
  presentPerson,
  selectPeople,
  takesPart,
} from '#features/members';
import { catalogue, match, prefixesIn, searchWords, type Context, type Hit, type Reader } from '#platform';
import type { Audience } from '../tables';
import { choiceWord } from './listing';
import { requirePublicPage } from './settings';

/** It holds all that a row of the directory shows, since twenty look-ups would cost more than the search. */
const directory = catalogue({
  table: 'memberships',
  follows: { memberships: 'id', profiles: 'id', chapters: 'chapterId', categories: 'categoryId' },
  usualOrder: 'sortName',
  async read(db, ids) {
    const rows = await selectPeople(db)
      .leftJoin('profiles', 'profiles.membershipId', 'memberships.id')
      .select(['memberships.sortName', 'chapterId', 'categoryId', 'graceEndsOn', 'onPublicPage'])
      .select(['membersWords', 'publicWords', 'membersSummary', 'publicSummary'])
      .where('memberships.id', 'in', ids)
      .where('listed', 'is distinct from', false)
      // On any day at all: each search asks about its own.
      .where(isCurrentOn(''))
      .execute();
    return rows.map((row) =>
      Object.assign(row, { id: row.membershipId, membershipId: null, name: searchWords(row.personName) }),
    );
  },
});

const personIn = (ctx: Reader, hit: Hit) =>
  presentPerson(ctx, {
    membershipId: hit.id,
    personName: hit.value('personName') ?? '',
    erased: hit.value('erased') === 'true',
    photoId: hit.value('photoId'),
    role: hit.value('role') as Role,
    category: hit.value('category'),
    chapter: hit.value('chapter'),
  });

const FOR_MEMBERS = { words: 'membersWords', summary: 'membersSummary' };
const FOR_OTHERS = { words: 'publicWords', summary: 'publicSummary' };

/** Names that have the very words typed come first, then names that start with them, then the rest. */
export async function searchDirectory(
  ctx: Context,
  audience: Audience,
  input: DirectoryFilter & PageInput,
): Promise<Page<DirectoryEntry>> {
  const { q, chapterId, categoryId, choices = [] } = input;
  const { words, summary } = audience === 'members' ? FOR_MEMBERS : FOR_OTHERS;
  const filtered = match.all(
    match.each({ chapterId, categoryId, onPublicPage: audience === 'visitors' || undefined }),
    match.between('graceEndsOn', ctx.today),
    ...[choices].flat().map((choice) => match.is(words, choiceWord(choice))),
  );
  const typed = prefixesIn(q);
  const ranking = [
    (word: string) => match.is('name', word),
    (word: string) => match.startsWith('name', word),
    (word: string) => match.any(match.startsWith('name', word), match.startsWith(words, word)),
  ];
  const { items, next } = await directory.hits(ctx, input, {
    matching: typed.length > 0 ? ranking.map((has) => match.all(...typed.map(has), filtered)) : filtered,
  });
  return {
    items: items.map((hit) => Object.assign(personIn(ctx, hit), { summary: hit.value(summary) ?? '' })),
    next,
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
