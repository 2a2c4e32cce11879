import { valueInWords } from '@rollbook/contract/fields';
import { deleteFiles } from '#features/files';
import { slot, type Reader, type Tables, type Tx } from '#platform';
import { lockMembership, updateMembership } from './commands/save-membership';
import { termsOf } from './commands/terms';
import { dutiesOf } from './duties';
import { standingOf } from './queries';
import { ownRecordOf } from './record/details';
import { attachedTo } from './record/documents';
import { dayOrNull } from './status';

interface PersonalData {
  /** The tables that this rule answers for. A test fails for any table that points at a person and has no rule. */
  tables: (keyof Tables)[];
  /** Named parts of "download my data". The files that a person uploaded are added without being asked for. */
  export?: (ctx: Reader, membershipId: string) => Promise<Record<string, unknown>>;
  /** Runs once the person's account is deleted, and may run twice. Left out, the rows stay with the office. */
  erase?: (tx: Tx, membershipId: string) => Promise<unknown>;
}

export const personalData = slot<PersonalData>('personalData');

/** The part of the activity log that is the history of the roll itself. */
const KEPT_ACTIONS = [
  'Admitted',
  'Suspended',
  'Reinstated',
  'Resigned',
  'Left',
  'Died',
  'Taken back',
  'Term corrected',
  'Category changed',
  'Account deleted',
];

const ERASED_WHOLE = [
  'recordValues',
  'notes',
  'memberMarks',
  'departures',
  'rollColumns',
  'bulkRuns',
] as const;

export const recordData = personalData.provide({
  tables: [
    'memberships',
    'memberWords',
    'terms',
    'duties',
    'activityLog',
    'recordDocuments',
    'savedLists',
    ...ERASED_WHOLE,
  ],

  async export(ctx, id) {
    const { db } = ctx;
    const terms = await termsOf(ctx, id);
    const { email, phone, address, fields, values } = await ownRecordOf(ctx, id);
    return {
      record: { ...(await standingOf(ctx, id)), photo: undefined },
      contact: { email, phone, address },
      recordFields: fields.map((field) => ({
        field: field.label,
        value: valueInWords(field, values, String),
      })),
      terms: terms.map(({ startsOn, endsOn }) => ({ startsOn, endsOn: dayOrNull(endsOn) })),
      duties: await dutiesOf(ctx, [id]),
      // Like notes, the details of an entry are the office's own words.
      activity: await db
        .selectFrom('activityLog')
        .select(['action', 'at'])
        .where('membershipId', '=', id)
        .orderBy('id')
        .execute(),
    };
  },

  async erase(tx, id) {
    const { photoId } = await lockMembership(tx, id);
    await updateMembership(tx, id, { email: null, phone: null, address: null, photoId: null });
    await deleteFiles(tx, [photoId, ...(await attachedTo(tx, id)).map((file) => file.id)]);
    for (const table of ERASED_WHOLE) await tx.db.deleteFrom(table).where('membershipId', '=', id).execute();
    await tx.db
      .deleteFrom('activityLog')
      .where('membershipId', '=', id)
      .where('action', 'not in', KEPT_ACTIONS)
      .execute();
  },
});
