import { certificates } from '@rollbook/contract/certificates';
import { credits } from '@rollbook/contract/credits';
import { newId } from '#platform';
import { times } from '#test';
import { aClaim, certificateFor, creditKind } from '../../earning';
import { EVERYONE, ON_RECORD } from '../personas';

const OFFICE = ['owner', 'learning'];
const KEEPERS = [...OFFICE, 'events'];
const HOLDERS = ON_RECORD.filter((persona) => persona !== 'applicant');

const aName = () => ({ name: newId() });
const kindOf = (world) => (world.creditKind ??= creditKind(world.guild, 'Practice'));
const theMember = ({ member }) => ({ membershipId: member.id });

async function claimBy(world, membershipId) {
  const [id, kindId] = [newId(), await kindOf(world)];
  await world.guild.transaction(async ({ db, now }) => {
    const file = {
      name: 'proof.pdf',
      mime: 'application/pdf',
      sizeBytes: 1,
      storagePath: id,
      isPublic: false,
      byStranger: false,
    };
    await db
      .insertInto('files')
      .values({ ...file, id, uploadedAt: now })
      .execute();
    const claim = {
      title: 'Seminar',
      provider: 'College',
      quarters: 8,
      earnedOn: '2020-01-01',
      status: 'submitted',
      reason: '',
    };
    await db
      .insertInto('creditClaims')
      .values({ ...claim, id, membershipId, kindId, fileId: id })
      .execute();
  });
  return { id, hours: 1, reason: 'Why' };
}
const waiting = (world) => claimBy(world, world.member.id);
const issued = async ({ guild, member }) => ({
  id: (await certificateFor(guild, member.id)).id,
  reason: 'Why',
});

export const cases = [
  { operation: credits.scheme, allowed: ON_RECORD },
  { operation: credits.createKind, allowed: OFFICE, input: aName },
  {
    operation: credits.renameKind,
    allowed: OFFICE,
    input: async (world) => ({ id: await kindOf(world), name: 'Practice' }),
  },
  {
    operation: credits.removeKind,
    allowed: OFFICE,
    input: async (world, caller) => ({
      id: await (OFFICE.some((persona) => world[persona] === caller)
        ? creditKind(world.guild, newId())
        : kindOf(world)),
    }),
  },
  {
    operation: credits.setRequirement,
    allowed: OFFICE,
    input: ({ guild }) => ({ categoryId: guild.categoryId, years: 1, startsOn: '2020-01-01', needs: [] }),
  },
  { operation: credits.setStatement, allowed: OFFICE, input: () => ({ statement: 'Accredited' }) },
  ...[credits.progress, credits.list, credits.transcript].map((operation) => ({
    operation,
    allowed: ['member', 'membership', ...OFFICE],
    input: theMember,
  })),
  {
    operation: credits.claim,
    allowed: ['member', 'colleague', 'inGrace'],
    input: async (world) => aClaim(await kindOf(world)),
  },
  { operation: credits.myClaims, allowed: HOLDERS },
  {
    operation: credits.withdrawClaim,
    allowed: HOLDERS,
    input: (world, caller) =>
      claimBy(world, (HOLDERS.some((persona) => world[persona] === caller) ? caller : world.member).id),
  },
  { operation: credits.claims, allowed: [...OFFICE, 'officer'] },
  { operation: credits.exportClaims, allowed: [...OFFICE, 'officer'] },
  ...[credits.getClaim, credits.approveClaim, credits.rejectClaim].map((operation) => ({
    operation,
    allowed: OFFICE,
    input: waiting,
  })),

  { operation: certificates.mine, allowed: ON_RECORD },
  { operation: certificates.get, allowed: ['member', ...KEEPERS], input: issued },
  { operation: certificates.list, allowed: KEEPERS },
  { operation: certificates.export, allowed: KEEPERS },
  { operation: certificates.revoke, allowed: KEEPERS, input: issued },
  {
    operation: certificates.pdf,
    // The signed address is the permission.
    allowed: EVERYONE,
    async input(world) {
      const { id, file } = await world.member.call(certificates.get, await issued(world));
      return { id, ...Object.fromEntries(new URL(file.url, world.server.url).searchParams) };
    },
  },
];

export const grow = (world, rows) =>
  times(rows, async () => {
    await waiting(world);
    await certificateFor(world.guild, world.member.id, {
      awards: [{ kindId: await kindOf(world), hours: 1 }],
    });
  });
