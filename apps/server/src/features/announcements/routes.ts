import { announcements, communications, COMMUNICATIONS_TOPIC } from '@rollbook/contract/announcements';
import { OFFICE_DOCUMENTS } from '@rollbook/contract/files';
import { receiveFile } from '#features/files';
import { channelsSetUp } from '#features/notifications';
import { onRecord, read, topic, write } from '#platform';
import { announces } from './access';
import { audienceChoices, countReach } from './audience';
import { attach, createDraft, detach, removeDraft, saveDraft } from './commands/save-draft';
import { cancel, sendDraft } from './commands/send';
import { sendTest } from './commands/send-test';
import { exportDeliveries, getCommunication, listCommunications, listDeliveries } from './queries';
import { getReceived, listReceived } from './received';

export const routes = [
  read(announcements.list, onRecord, listReceived),
  read(announcements.get, onRecord, getReceived),

  read(communications.list, announces, listCommunications),
  read(communications.choices, announces, async (ctx) => ({
    ...(await audienceChoices(ctx)),
    setUp: await channelsSetUp(ctx),
  })),
  read(communications.reach, announces, countReach),
  write(communications.create, announces, createDraft),
  read(communications.get, announces, getCommunication),
  write(communications.save, announces, saveDraft),
  write(communications.remove, announces, removeDraft),
  write(communications.attach, announces, { prepare: receiveFile({ kinds: OFFICE_DOCUMENTS }), run: attach }),
  write(communications.detach, announces, detach),
  read(communications.test, announces, sendTest),
  write(communications.send, announces, sendDraft),
  write(communications.cancel, announces, cancel),
  read(communications.deliveries, announces, listDeliveries),
  read(communications.exportDeliveries, announces, exportDeliveries),
];

export const topics = [topic(COMMUNICATIONS_TOPIC, announces)];
