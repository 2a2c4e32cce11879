import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import { members } from '@rollbook/contract/members';
import { records } from '@rollbook/contract/records';
import { receiveFile } from '#features/files';
import { onRecord, read, write } from '#platform';
import { keepsTheRoll } from '../access';
import { listActivity } from '../activity-log';
import { reinstateMember, suspendMember } from '../commands/suspend-member';
import { getMember } from '../queries';
import { addPerson, admitByHand, findLookalikes } from './add-person';
import { correctTerm } from './correct-term';
import { enterDeparture, takeBackDeparture } from './departures';
import { getRecord, ownRecordOf } from './details';
import { attachDocument, detachDocument, listDocuments } from './documents';
import { correctOwnRecord, editRecord } from './edit-record';
import { addNote, listNotes } from './notes';

export const recordRoutes = [
  read(members.get, keepsTheRoll, getMember),
  write(members.suspend, keepsTheRoll, suspendMember),
  write(members.reinstate, keepsTheRoll, reinstateMember),
  read(members.activity, keepsTheRoll, listActivity),
  read(members.notes, keepsTheRoll, listNotes),
  write(members.addNote, keepsTheRoll, addNote),

  write(records.add, keepsTheRoll, addPerson),
  read(records.lookalikes, keepsTheRoll, findLookalikes),
  read(records.get, keepsTheRoll, getRecord),
  write(records.update, keepsTheRoll, editRecord),
  write(records.admit, keepsTheRoll, admitByHand),
  write(records.correctTerm, keepsTheRoll, correctTerm),
  write(records.depart, keepsTheRoll, enterDeparture),
  write(records.takeBackDeparture, keepsTheRoll, takeBackDeparture),
  read(records.documents, keepsTheRoll, listDocuments),
  write(records.attach, keepsTheRoll, {
    prepare: receiveFile({ kinds: OFFICE_DOCUMENTS }),
    run: attachDocument,
  }),
  write(records.detach, keepsTheRoll, detachDocument),

  read(records.mine, onRecord, (ctx) => ownRecordOf(ctx, ctx.actor.membership.id)),
  write(records.correctMine, onRecord, correctOwnRecord),
];
