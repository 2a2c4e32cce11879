import { team } from '@rollbook/contract/team';
import { times } from '#test';

const position = { role: 'staff', duties: [{ duty: 'door' }] };
const aTeammate = async ({ guild }) => ({ id: await guild.record({ duties: ['events'] }) });

export const cases = [
  { operation: team.list },
  {
    operation: team.invite,
    input: () => ({ name: 'New', email: `${crypto.randomUUID()}@example.org`, ...position }),
  },
  { operation: team.get, input: ({ member }) => ({ id: member.id }) },
  { operation: team.appoint, input: async (world) => ({ ...(await aTeammate(world)), ...position }) },
  { operation: team.remove, input: aTeammate },
].map((entry) => ({ ...entry, allowed: ['owner'] }));

export const grow = (world, rows) => times(rows, () => aTeammate(world));
