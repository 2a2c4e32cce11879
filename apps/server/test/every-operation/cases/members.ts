import { members } from '@rollbook/contract/members';
import { logActivity } from '#features/members';
import { times } from '#test';
import { EVERYONE, ON_RECORD } from '../personas';

const OFFICE = ['owner', 'membership'];
const theMember = ({ member }) => ({ id: member.id });

export const cases = [
  { operation: members.list, allowed: [...OFFICE, 'officer'], input: () => ({ limit: 100 }) },
  { operation: members.get, allowed: OFFICE, input: theMember },
  {
    operation: members.suspend,
    allowed: OFFICE,
    input: async ({ guild, secret }) => ({
      id: await guild.record({ email: 'told@example.org' }),
      reason: secret('reason', OFFICE),
    }),
  },
  {
    operation: members.reinstate,
    allowed: OFFICE,
    input: async ({ guild }) => ({ id: await guild.record({ suspended: true }) }),
  },
  { operation: members.activity, allowed: OFFICE, input: theMember },
  { operation: members.notes, allowed: OFFICE, input: theMember },
  {
    operation: members.addNote,
    allowed: OFFICE,
    input: ({ member }) => ({ id: member.id, text: 'Rang about the card.' }),
  },
  { operation: members.chapters, allowed: ON_RECORD },
  { operation: members.categories, allowed: EVERYONE },
];

export const seed = ({ owner, member, secret }) =>
  owner.call(members.addNote, { id: member.id, text: secret('note', OFFICE, { erased: true }) });

export const grow = ({ guild, owner, member }, rows) =>
  times(rows, async () => {
    await guild.record({ categoryId: await guild.category(), chapterId: await guild.chapter() });
    await guild.transaction((tx) => logActivity(tx, member.id, 'Details changed'));
    await owner.call(members.addNote, { id: member.id, text: 'Rang about the card.' });
  });
