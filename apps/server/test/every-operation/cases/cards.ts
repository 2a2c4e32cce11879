import { cards } from '@rollbook/contract/cards';
import { drawPortrait, times } from '#test';

const HOLDERS = ['colleague', 'member', 'inGrace', 'expired', 'suspended'];
const DOOR = ['door', 'owner', 'membership', 'officer'];
const photo = { file: { name: 'me.jpg', bytes: await drawPortrait() } };
const codeOf = async (holder) => ({ code: (await holder.call(cards.get)).code });

export const cases = [
  { operation: cards.get, allowed: HOLDERS },
  { operation: cards.setPhoto, allowed: HOLDERS, input: () => photo },
  { operation: cards.removePhoto, allowed: HOLDERS },
  { operation: cards.scan, allowed: DOOR, input: ({ member }) => codeOf(member) },
  {
    operation: cards.scan,
    allowed: DOOR,
    input: async ({ member }) => ({ number: (await member.call(cards.get)).number }),
  },
  { operation: cards.scans, allowed: DOOR },
];

export const grow = ({ door }, rows) =>
  times(rows, (index) => door.call(cards.scan, { number: String(index + 1) }));
