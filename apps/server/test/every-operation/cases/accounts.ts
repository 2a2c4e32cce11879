import { accounts } from '@rollbook/contract/accounts';
import { PASSWORD } from '#test';
import { EVERYONE, SIGNED_IN } from '../personas';

const credentials = async ({ server }) => ({ email: (await server.user()).email, password: PASSWORD });
const heldToken = async (world) => world.visitor.call(accounts.signIn, await credentials(world));

export const cases = [
  { operation: accounts.options, allowed: EVERYONE },
  {
    operation: accounts.signUp,
    allowed: EVERYONE,
    input: () => ({ name: 'New', email: `${crypto.randomUUID()}@example.org`, password: PASSWORD }),
  },
  { operation: accounts.signIn, allowed: EVERYONE, input: credentials },
  { operation: accounts.refresh, allowed: EVERYONE, input: heldToken },
  { operation: accounts.signOut, allowed: EVERYONE, input: heldToken },
  { operation: accounts.requestProof, allowed: SIGNED_IN },
  {
    operation: accounts.prove,
    allowed: SIGNED_IN,
    async input({ server }, caller) {
      const { status } = await caller.send(accounts.requestProof);
      return { code: status === 200 ? await server.codeSentTo(caller.email) : '000000' };
    },
  },
  { operation: accounts.requestReset, allowed: EVERYONE, input: credentials },
  {
    operation: accounts.reset,
    allowed: EVERYONE,
    async input(world) {
      const { email, password } = await credentials(world);
      await world.visitor.call(accounts.requestReset, { email });
      return { email, password, code: await world.server.codeSentTo(email) };
    },
  },
];
