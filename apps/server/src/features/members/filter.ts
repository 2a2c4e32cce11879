import type { MemberFilter } from '@rollbook/contract/members';
import { expressionBuilder } from 'kysely';
import { afterPrefix, searchWords, type Reader, type Tables } from '#platform';
import { hasStatusOn } from './status';

const MAX_SEARCH_WORDS = 8;

/** A condition on `memberships`. Lists, bulk actions, audiences and exports all choose people with it. */
export function matchesFilter({ today }: Reader, { q = '', status, categoryId }: MemberFilter) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const hasWordStarting = (prefix: string) =>
    eb(
      'memberships.id',
      'in',
      eb
        .selectFrom('memberWords')
        .select('membershipId')
        .where('word', '>=', prefix)
        .where('word', '<', afterPrefix(prefix)),
    );

  return eb.and([
    ...searchWords(q).slice(0, MAX_SEARCH_WORDS).map(hasWordStarting),
    ...(status ? [hasStatusOn(today, status)] : []),
    ...(categoryId ? [eb('memberships.categoryId', '=', categoryId)] : []),
  ]);
}
