import { backups } from '@rollbook/contract/backups';
import { InvalidArgumentError, type Command } from 'commander';
import { confirmRestore, describeRestore } from '#features/backups';
import { conflict, parseInput } from '#platform';
import { withApp } from './with-app';

export const ON_HOLD =
  'This restored server sends and bills nothing until you confirm it, under Account → Server or with "rollbook confirm-restore".';

export const spellInstant = (instant: string) => `${instant.slice(0, 16).replace('T', ' ')} UTC`;

function collectNumbers(word: string, earlier: object[] = []) {
  const [, slug, bill, creditNote] = /^([^=]+)=(\d+)(?::(\d+))?$/.exec(word) ?? [];
  if (!slug)
    throw new InvalidArgumentError('Write it as guild=1042, or with a credit note as guild=1042:17.');
  return [...earlier, { slug, nextBill: Number(bill), nextCreditNote: creditNote && Number(creditNote) }];
}

export function addConfirmRestore(program: Command) {
  program
    .command('confirm-restore')
    .description('Let a restored server send and bill again. Without numbers, it lists those in the backup')
    .argument(
      '[numbers...]',
      'for each community, SLUG=NEXT_BILL or SLUG=NEXT_BILL:NEXT_CREDIT_NOTE',
      collectNumbers,
    )
    .action((communities: object[]) =>
      withApp(async (runtime) => {
        const ctx = runtime.context();
        const restored = await describeRestore(ctx);
        if (restored && communities.length === 0) {
          const words = restored.communities.map(
            (one) => `${one.slug}=${one.nextBill}:${one.nextCreditNote}`,
          );
          throw conflict(`Give each community's next bill and credit note. Below are those of ${spellInstant(restored.takenAt)}. Raise them past any that were issued since.

  rollbook confirm-restore ${words.join(' ')}`);
        }
        const input = parseInput(backups.confirmRestore.input, { communities });
        await ctx.transaction((tx) => confirmRestore(tx, input));
        console.log('The server is confirmed. It sends and bills again.');
      }),
    );
}
