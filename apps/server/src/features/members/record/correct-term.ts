import type { Input } from '@rollbook/contract/operation';
import type { records } from '@rollbook/contract/records';
import { found, invalid, type Member, type Tx } from '#platform';
import { logActivity } from '../activity-log';
import { endingOn, followTerms, termsOf } from '../commands/terms';
import { FOR_LIFE } from '../status';
import { changeOf, spellDay } from '../words';
import { lockRecord } from './details';

const spellEnd = (day: string) => (day === FOR_LIFE ? 'for life' : spellDay(day));

export async function correctTerm(
  tx: Tx<Member>,
  { id, termId, startsOn, endsOn }: Input<typeof records.correctTerm>,
) {
  await lockRecord(tx, id, 'changeStanding');
  const terms = await termsOf(tx, id);
  const before = found(terms.find((term) => term.id === termId));
  const after = { startsOn, ...(await endingOn(tx, before.categoryId, endsOn)) };
  const others = terms.filter((term) => term !== before);

  const clash = others.find((term) => term.startsOn <= after.endsOn && startsOn <= term.endsOn);
  if (clash)
    throw invalid(
      clash.startsOn < before.startsOn
        ? {
            startsOn: `The term before runs until ${spellEnd(clash.endsOn)}. Start after that, or correct that term first.`,
          }
        : {
            endsOn: `The next term starts on ${spellDay(clash.startsOn)}. End before that, or correct that term first.`,
          },
    );
  if ([after, ...others].every((term) => term.startsOn > tx.today))
    throw invalid({ startsOn: 'A first term starts today or earlier.' });

  const changes = [
    ...changeOf('First day', spellDay(before.startsOn), spellDay(startsOn)),
    ...changeOf('Last day', spellEnd(before.endsOn), spellEnd(after.endsOn)),
  ];
  if (changes.length === 0) return;
  await tx.db.updateTable('terms').set(after).where('id', '=', termId).execute();
  await followTerms(tx, id);
  await logActivity(tx, id, 'Term corrected', { changes });
}
