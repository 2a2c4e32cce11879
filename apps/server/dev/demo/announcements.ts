import { AnnouncementAudience, type Composition } from '@rollbook/contract/announcements';
import { startSignIn } from '#features/accounts';
import { loadMember } from '#features/members';
import { found, later, webPushKeys } from '#platform';
import { createDraft } from '../../src/features/announcements/commands/save-draft';
import { sendDraft } from '../../src/features/announcements/commands/send';
import { connectGateway } from '../../src/features/notifications/messaging/gateway';
import { optInToMessaging } from '../../src/features/notifications/messaging/numbers';
import { setPreference } from '../../src/features/notifications/preferences';
import { createContext } from '../../src/platform/create-context';
import type { Runtime } from '../../src/platform/runtime';
import type { ChannelStandIns } from '../stand-ins/channels';
import { account as twilio } from '../stand-ins/twilio';
import { account as whatsApp } from '../stand-ins/whatsapp';
import type { Demo } from './roll';

const MEETING: Composition = {
  title: 'Notice of the annual general meeting',
  channels: ['push', 'email', 'messaging'],
  body: `Dear {name},

The Council invites you to this year's meeting, at **six in the evening** on the last Thursday of next month.

## Agenda
1. The President's report
2. The accounts
3. Elections to the Council

> Nominations close a week before the meeting.`,
};
const VISIT: Composition = {
  title: 'Site visit: inside the river crossing',
  channels: ['push'],
  body: 'Twelve places are left on the walk through the box girder. Bring *boots and a head torch*.',
};
const AWARDS: Composition = {
  title: 'Entries for the design awards close soon',
  channels: ['push', 'email'],
  body: 'Dear {name},\n\nThere is one week left to enter a bridge that opened last year.',
};
const SURVEY: Composition = { title: 'The salary survey', channels: ['email'], body: 'Dear {name},\n\n' };

/** The sent ones go out to the stand-ins as the demo starts, so their counts are real. */
export async function seedAnnouncements({ ctx, second, crowd, people, chapters }: Demo, runtime: Runtime) {
  await second.transaction((tx) => connectGateway(tx, { gateway: whatsApp }));
  await ctx.transaction(async (tx) => {
    await connectGateway(tx, { gateway: twilio });
    for (const [index, id] of [people.owner.id, people.member.id, ...crowd.slice(0, 24)].entries())
      await optInToMessaging(tx, id, `+447700900${100 + index}`);
    await setPreference(tx, crowd.slice(30, 34), { kind: 'announcements', channel: 'email', on: false });
  });

  const secretary = found(await loadMember(ctx, people.staff.id));
  const daysAgo = (days: number) =>
    createContext(
      { ...runtime, clock: () => runtime.clock() - days * 86_400_000 },
      secretary,
      ctx.community,
    ).as(secretary);
  const to = (chapterIds: string[]) => AnnouncementAudience.parse({ statuses: ['active'], chapterIds });
  const send = (days: number, composition: Composition, chapterIds: string[], sendAt?: string) =>
    daysAgo(days).transaction(async (tx) =>
      sendDraft(tx, { ...(await createDraft(tx, { ...composition, audience: to(chapterIds) })), sendAt }),
    );
  await send(9, VISIT, [chapters.london]);
  await send(2, MEETING, []);
  await send(0, AWARDS, [], later(ctx.now, { days: 5 }));
  await daysAgo(0).transaction((tx) => createDraft(tx, { ...SURVEY, audience: to([]) }));
}

/** Gives three people a device each. A subscription names its stand-in's port, so this is done at every start. */
export function handOutDevices(runtime: Runtime, { services }: ChannelStandIns) {
  const devices = {
    'member@example.org': { ...services.apns.newDevice(), keys: null },
    'colleague@example.org': { ...services.fcm.newDevice(), keys: null },
    'owner@example.org': services.webPush.newDevice(webPushKeys(runtime.keys).publicKey),
  };
  const userAgent = 'A stand-in device';
  return runtime.context({ user: null, membership: null, userAgent }).transaction(async (tx) => {
    await tx.db.deleteFrom('signIns').where('userAgent', '=', userAgent).execute();
    for (const [email, device] of Object.entries(devices)) {
      const user = await tx.db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
      if (!user) continue;
      const { userId, signInId } = await startSignIn(tx, user.id);
      await tx.db
        .insertInto('pushDevices')
        .values({ ...device, userId, signInId })
        .execute();
    }
  });
}
