import type { Selection } from '@rollbook/contract/members';
import type { Duty } from '@rollbook/contract/roles';
import { expressionBuilder } from 'kysely';
import type { Member, Reader, Tables } from '#platform';
import { withinReach } from '../access';
import { narrowest } from './criteria';
import { criteriaOf, meetsAll } from './filter';
import { searchFor } from './search';

/** A condition on `memberships`: those of the selection over whom the actor holds the duty. */
export async function isSelected(ctx: Reader<Member>, selection: Selection, duty: Duty) {
  const eb = expressionBuilder<Tables, 'memberships'>();
  const reach = withinReach(ctx.actor, duty);
  if ('ids' in selection) return eb.and([reach, eb('memberships.id', 'in', selection.ids)]);

  const { filter } = selection;
  const search = await searchFor(ctx, 'record', filter.q);
  const criteria = [...(await criteriaOf(ctx, filter)), ...(search ? [search] : [])];
  const few = (await narrowest(ctx, criteria))?.candidates;
  return eb.and([
    reach,
    // Who matches a condition on a record field gives its value away, and that is for the membership duty alone.
    ...(filter.fields ? [withinReach(ctx.actor, 'membership')] : []),
    meetsAll(criteria),
    ...(few ? [eb('memberships.id', 'in', few)] : []),
  ]);
}
