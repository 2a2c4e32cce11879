import { announcements, communications } from '@rollbook/contract/announcements';
import { drawPdf, times } from '#test';
import { announce, NOTICE } from '../../reaching';
import { ON_RECORD } from '../personas';

const OFFICE = ['owner', 'communications'];
const ANNOUNCERS = [...OFFICE, 'officer'];
const file = { name: 'Agenda.pdf', bytes: drawPdf('Agenda') };

async function sendSome({ owner, server, secret, announcementRows = 1 }) {
  const body = secret('announcement', [...OFFICE, 'member', 'colleague']);
  const [id] = await times(announcementRows, () => announce(owner, { body, channels: ['push'] }));
  await server.runJobs();
  return { id };
}
/** Sending runs every job that is due, so only a world that needs it pays for it. */
const sent = (world) => (world.announcement ??= sendSome(world));
const newDraft = ({ owner }) => owner.call(communications.create, NOTICE);
const draftWith = (more) => async (world) => ({ ...(await newDraft(world)), ...more });

export const cases = [
  { operation: announcements.list, allowed: ON_RECORD, input: sent },
  { operation: announcements.get, allowed: ['member', 'colleague'], input: sent },
  { operation: communications.list, allowed: ANNOUNCERS, input: sent },
  { operation: communications.choices, allowed: ANNOUNCERS },
  { operation: communications.reach, allowed: ANNOUNCERS, input: () => ({ audience: {} }) },
  { operation: communications.create, allowed: ANNOUNCERS, input: () => NOTICE },
  { operation: communications.get, allowed: OFFICE, input: sent },
  ...[communications.deliveries, communications.exportDeliveries].map((operation) => ({
    operation,
    allowed: OFFICE,
    readsInBatches: operation.transfer === 'download',
    input: async (world) => ({ ...(await sent(world)), channel: 'push' }),
  })),
  { operation: communications.save, allowed: OFFICE, input: draftWith({ ...NOTICE, audience: {} }) },
  { operation: communications.remove, allowed: OFFICE, input: newDraft },
  { operation: communications.attach, allowed: OFFICE, input: draftWith({ file }) },
  {
    operation: communications.detach,
    allowed: OFFICE,
    async input(world) {
      const { id } = await newDraft(world);
      return { id, fileId: (await world.owner.call(communications.attach, { id, file })).id };
    },
  },
  { operation: communications.test, allowed: OFFICE, input: sent },
  {
    operation: communications.send,
    allowed: OFFICE,
    input: draftWith({ sendAt: '2999-01-01T09:00:00.000Z' }),
  },
  {
    operation: communications.cancel,
    allowed: OFFICE,
    input: async ({ owner }) => ({ id: await announce(owner, { sendAt: '2999-01-01T09:00:00.000Z' }) }),
  },
];

export const grow = (world, rows) => (world.announcementRows = rows);
