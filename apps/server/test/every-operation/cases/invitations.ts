import { invitations } from '@rollbook/contract/invitations';
import { EVERYONE, SIGNED_IN } from '../personas';

const OFFICE = ['owner', 'membership'];
const aRecord = async ({ guild }) => ({ id: await guild.record() });

async function anInvitation({ guild, owner }) {
  const id = await guild.record();
  await owner.call(invitations.invite, { id });
  return { id, token: (await owner.call(invitations.claim, { id })).invitation.url.split('/').at(-1) };
}

export const cases = [
  { operation: invitations.claim, allowed: OFFICE, input: ({ member }) => ({ id: member.id }) },
  {
    operation: invitations.detach,
    allowed: OFFICE,
    input: async ({ guild }) => ({ id: (await guild.member()).id }),
  },
  { operation: invitations.invite, allowed: OFFICE, input: aRecord },
  {
    operation: invitations.inviteMany,
    allowed: [...OFFICE, 'officer'],
    input: async ({ guild }) => ({ selection: { ids: [await guild.record()] } }),
  },
  { operation: invitations.withdraw, allowed: OFFICE, input: anInvitation },
  { operation: invitations.open, allowed: EVERYONE, input: anInvitation },
  {
    operation: invitations.accept,
    allowed: SIGNED_IN,
    damages: true,
    // An account holds one record, so each caller first loses their own.
    async input({ guild }, caller) {
      const owner = await guild.staff('owner');
      await owner.send(invitations.detach, { id: caller.id });
      return anInvitation({ guild, owner });
    },
  },
];
