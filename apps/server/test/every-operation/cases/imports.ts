import { imports } from '@rollbook/contract/imports';
import { invitations } from '@rollbook/contract/invitations';
import { members } from '@rollbook/contract/members';
import { carryOn } from '../../../src/features/imports/apply/advance';
import { rehearsing } from '../../../src/features/imports/jobs';
import { EVERYONE } from '../personas';

const OFFICE = ['owner', 'membership'];
let made = 0;

const fileOf = (rows) => ({
  name: 'list.csv',
  bytes: ['Name', ...Array.from({ length: rows }, () => `Row ${++made}`)].join('\n'),
});

async function rehearsed({ owner, guild }, rows = 1) {
  const ctx = guild.context();
  for (const { id } of await ctx.db
    .selectFrom('imports')
    .select('id')
    .where('state', 'in', ['applying', 'undoing'])
    .execute())
    await carryOn(ctx, id);
  const { id } = await owner.call(imports.upload, { file: fileOf(rows) });
  await rehearsing.run(ctx, { id });
  return { id };
}

const shared = async (world) => (world.anImport ??= await rehearsed(world));
const isOffice = (world, caller) => OFFICE.some((persona) => world[persona] === caller);
const fresh = (world, caller) => (isOffice(world, caller) ? rehearsed(world) : shared(world));

async function applied(world, caller) {
  const { id } = await fresh(world, caller);
  if (isOffice(world, caller))
    await world.owner.call(imports.apply, { id }).then(() => carryOn(world.guild.context(), id));
  return { id };
}

export const cases = [
  ...[
    { operation: imports.list },
    { operation: imports.upload, input: () => ({ file: fileOf(1) }) },
    { operation: imports.get, input: shared },
    { operation: imports.rows, input: async (world) => ({ ...(await shared(world)), list: 'created' }) },
    { operation: imports.refused, input: shared },
    { operation: imports.rehearse, input: fresh },
    { operation: imports.discard, input: fresh },
    { operation: imports.apply, input: fresh },
    { operation: imports.undo, input: applied },
  ].map((entry) => ({ ...entry, allowed: OFFICE })),
  { operation: imports.prepareCommunity, allowed: ['owner'] },
  { operation: imports.community, allowed: ['owner'], readsInBatches: true },
  {
    operation: imports.exportRoll,
    allowed: [...OFFICE, 'officer'],
    input: ({ owner }) => owner.call(members.list).then(() => ({ account: 'signed_in' })),
  },
  {
    operation: invitations.exportLinks,
    allowed: [...OFFICE, 'officer'],
    input: async ({ guild }) => ({ selection: { ids: [await guild.record()] } }),
  },
  {
    operation: invitations.findRecord,
    allowed: EVERYONE,
    input: () => ({ email: `anyone${++made}@example.org` }),
  },
];

export const grow = async (world, rows) => (world.anImport = await rehearsed(world, rows));
