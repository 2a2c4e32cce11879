import { spellHours, type Awards } from '@rollbook/contract/credits';
import type { events } from '@rollbook/contract/events';
import { sumOf } from '@rollbook/contract/money';
import type { Input } from '@rollbook/contract/operation';
import { conflict, invalid, later, todayIn, type Member, type Tx } from '#platform';
import { attended } from '../facts';
import { lockEventAlone, ownRegistration } from '../open';
import { declaresHours } from '../rules';
import type { EventRow, RegistrationRow } from '../tables';
import { saveRegistration } from './save-registration';

function credit(tx: Tx, event: EventRow, { membershipId }: RegistrationRow, awards: Awards) {
  const { id: eventId, title, timeZone, startsAt, endsAt } = event;
  return attended.publish(tx, {
    eventId,
    membershipId,
    title,
    awards,
    endsAt,
    on: todayIn(timeZone, startsAt),
  });
}

/** Whoever is let in unpaid keeps the seat, and owes for it. */
export async function checkIn(tx: Tx, event: EventRow, registration: RegistrationRow) {
  const isCredited = !declaresHours(event);
  const status = registration.status === 'registered' ? 'registered' : 'unpaid';
  await saveRegistration(tx, event, registration, {
    status,
    heldUntil: null,
    checkedInAt: tx.now,
    isCredited,
  });
  if (isCredited) await credit(tx, event, registration, event.credits);
}

export async function declareHours(
  tx: Tx,
  event: EventRow,
  registration: RegistrationRow | undefined,
  awards: Awards,
) {
  if (!registration?.checkedInAt) throw conflict('Only those who were checked in can declare hours.');
  if (registration.isCredited) throw conflict('The hours for this event are on record already.');
  if (tx.now < event.startsAt) throw conflict('This event has not begun.');
  for (const { kindId, hours } of awards) {
    const most = event.credits.find((offered) => offered.kindId === kindId)?.hours ?? 0;
    if (hours > most)
      throw invalid({ credits: `This event gives at most ${spellHours(most)} of that kind.` });
  }
  if (tx.now < event.endsAt && tx.now < later(event.startsAt, { hours: sumOf(awards, 'hours') }))
    throw invalid({ credits: 'The event has not lasted that long yet. Declare your hours when you leave.' });
  await saveRegistration(tx, event, registration, { isCredited: true });
  await credit(tx, event, registration, awards);
}

export async function declareOwn(tx: Tx<Member>, { id, credits }: Input<typeof events.declare>) {
  const event = await lockEventAlone(tx, id);
  await declareHours(tx, event, await ownRegistration(tx, event), credits);
}
