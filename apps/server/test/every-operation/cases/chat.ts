import { chat } from '@rollbook/contract/chat';
import { times } from '#test';
import { TAKING_PART } from '../personas';

/** Someone new has written to the caller, if the caller can be written to. */
async function aRequest({ guild }, caller) {
  const sender = await guild.member();
  await sender.send(chat.send, { id: caller.id, text: 'Hello' });
  return { id: sender.id, text: 'Hello to you', position: 1 };
}
const thePartner = ({ member, colleague }, caller) => ({
  id: caller === colleague ? member.id : colleague.id,
});

export const cases = [
  { operation: chat.list, allowed: TAKING_PART },
  { operation: chat.waiting, allowed: TAKING_PART },
  { operation: chat.get, allowed: TAKING_PART, input: thePartner },
  { operation: chat.messages, allowed: TAKING_PART, input: thePartner },
  ...[chat.send, chat.markRead, chat.accept, chat.decline].map((operation) => ({
    operation,
    allowed: TAKING_PART,
    input: aRequest,
  })),
];

export async function seed({ member, colleague, secret }) {
  await colleague.call(chat.send, { id: member.id, text: 'Hello' });
  await member.call(chat.send, {
    id: colleague.id,
    text: secret('message', ['member', 'colleague'], { erased: true }),
  });
}

export const grow = ({ guild, member, colleague }, rows) =>
  times(rows, async () => {
    for (const { id } of [colleague, await guild.member()])
      await member.call(chat.send, { id, text: 'Hello' });
  });
