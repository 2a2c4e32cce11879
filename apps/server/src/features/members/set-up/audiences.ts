import type { Audience } from '@rollbook/contract/audience';
import type { Named } from '@rollbook/contract/schemas';
import { conflict, slot, type Reader } from '#platform';

/** Things that are for chosen chapters and categories. `noun` says what they are: "space", "folder". */
export const withAudiences = slot<{
  noun: string;
  list: (ctx: Reader) => Promise<{ name: string; audience: Audience }[]>;
}>('withAudiences');

/** An audience never follows its people into another group, since that would open it to everyone already there. */
export async function checkInNoAudience(ctx: Reader, group: Named) {
  for (const { noun, list } of ctx.provided(withAudiences)) {
    const user = (await list(ctx)).find(({ audience }) => Object.values(audience).flat().includes(group.id));
    if (user) throw conflict(`The ${noun} ${user.name} is for ${group.name}. Change who it is for first.`);
  }
}
