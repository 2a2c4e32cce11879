import { doorTopic } from '@rollbook/contract/door';
import { eventTopic } from '@rollbook/contract/events';
import { memberTopics } from '@rollbook/contract/members';
import { asJson, prepared, type Tx } from '#platform';
import { isFull, SEATED } from '../rules';
import type { EventRow, RegistrationRow } from '../tables';

const COUNTS = {
  registeredCount: ({ status, isSpeaker }: RegistrationRow) => SEATED.includes(status) && !isSpeaker,
  speakerCount: ({ status, isSpeaker }: RegistrationRow) => SEATED.includes(status) && isSpeaker,
  waitingCount: ({ status }: RegistrationRow) => status === 'waitlisted',
  checkedInCount: ({ checkedInAt }: RegistrationRow) => checkedInAt !== null,
};
type Count = keyof typeof COUNTS;
type Progress = Pick<RegistrationRow, 'status' | 'billId' | 'heldUntil' | 'checkedInAt' | 'isCredited'>;

const writeWhole = prepared((db, row: Omit<RegistrationRow, 'communityId'>) =>
  db
    .insertInto('registrations')
    .values(row)
    .onConflict((earlier) => earlier.columns(['communityId', 'id']).doUpdateSet(row)),
);
const writeProgress = prepared((db, { id, ...progress }: Progress & { id: string }) =>
  db.updateTable('registrations').set(progress).where('id', '=', id),
);
const writeCounts = prepared((db, { id, ...counts }: Pick<EventRow, 'id' | 'lastPosition' | Count>) =>
  db.updateTable('events').set(counts).where('id', '=', id),
);

/** Keeps the locked event's counts in step, in the database and in `event` itself. */
async function recount(tx: Tx, event: EventRow, before: RegistrationRow | undefined, after: RegistrationRow) {
  const wasFull = isFull(event);
  const counts = {} as Record<Count, number>;
  for (const name of Object.keys(COUNTS) as Count[])
    counts[name] = event[name] + Number(COUNTS[name](after)) - Number(before ? COUNTS[name](before) : 0);
  Object.assign(event, counts);
  await writeCounts(tx, { id: event.id, lastPosition: event.lastPosition, ...counts });

  tx.hint(doorTopic(event.id));
  tx.hint(memberTopics.member(after.membershipId));
  // In a rush for seats, everyone on the page would otherwise fetch it again for each one taken.
  if (wasFull !== isFull(event) || before?.status === 'waitlisted') tx.hint(eventTopic(event.id));
}

/** In place of any cancelled one with its id. */
export async function addRegistration(tx: Tx, event: EventRow, details: Omit<RegistrationRow, 'position'>) {
  const registration = { position: ++event.lastPosition, ...details };
  await writeWhole(tx, { ...registration, answers: asJson(registration.answers) });
  await recount(tx, event, undefined, registration);
  return registration;
}

export async function saveRegistration(
  tx: Tx,
  event: EventRow,
  before: RegistrationRow,
  changes: Partial<Progress>,
) {
  const after = { ...before, ...changes };
  const { id, status, billId, heldUntil, checkedInAt, isCredited } = after;
  await writeProgress(tx, { id, status, billId, heldUntil, checkedInAt, isCredited });
  await recount(tx, event, before, after);
  return after;
}
