import { pino, type Logger } from 'pino';
import { accountsFeature } from '#features/accounts';
import { activitiesFeature } from '#features/activities';
import { analyticsFeature } from '#features/analytics';
import { announcementsFeature } from '#features/announcements';
import { applicationsFeature } from '#features/applications';
import { afterBackupIfOlder, backupsFeature } from '#features/backups';
import { cardsFeature, photoFeature } from '#features/cards';
import { certificatesFeature } from '#features/certificates';
import { chatFeature } from '#features/chat';
import { commentsFeature } from '#features/comments';
import { communitiesFeature, loadCommunity } from '#features/communities';
import { coursesFeature } from '#features/courses';
import { creditsFeature } from '#features/credits';
import { duesFeature } from '#features/dues';
import { eventsFeature } from '#features/events';
import { feedFeature } from '#features/feed';
import { filesFeature } from '#features/files';
import { homeFeature } from '#features/home';
import { importsFeature } from '#features/imports';
import { invitationsFeature } from '#features/invitations';
import { jobsFeature } from '#features/jobs';
import { libraryFeature } from '#features/library';
import { loadActor, membersFeature } from '#features/members';
import { moderationFeature } from '#features/moderation';
import { notificationsFeature } from '#features/notifications';
import { paymentsFeature } from '#features/payments';
import { privacyFeature } from '#features/privacy';
import { directoryFeature, profilesFeature } from '#features/profiles';
import { questionsFeature } from '#features/questions';
import { setupFeature } from '#features/setup';
import { teamFeature } from '#features/team';
import { verificationFeature } from '#features/verification';
import { videosFeature } from '#features/videos';
import { findFfmpeg } from './adapters/ffmpeg';
import { openBackupStore, openFileStore } from './adapters/file-store';
import { pushSenders } from './adapters/push';
import { connectSmtp } from './adapters/smtp';
import { connectTwilio } from './adapters/twilio';
import { connectWhatsApp } from './adapters/whatsapp';
import type { Adapters } from './platform/adapters';
import { instantAt, type Clock } from './platform/clock';
import { migrationsOf, openRuntime, type Wiring } from './platform/runtime';
import type { Settings } from './platform/settings';

/** From the lowest floor to the highest. */
export const features = [
  filesFeature,
  jobsFeature,
  accountsFeature,
  communitiesFeature,
  membersFeature,
  invitationsFeature,
  profilesFeature,
  directoryFeature,
  notificationsFeature,
  announcementsFeature,
  cardsFeature,
  photoFeature,
  teamFeature,
  verificationFeature,
  paymentsFeature,
  creditsFeature,
  libraryFeature,
  privacyFeature,
  moderationFeature,
  commentsFeature,
  chatFeature,
  coursesFeature,
  duesFeature,
  eventsFeature,
  applicationsFeature,
  importsFeature,
  activitiesFeature,
  questionsFeature,
  certificatesFeature,
  feedFeature,
  videosFeature,
  analyticsFeature,
  homeFeature,
  setupFeature,
  backupsFeature,
];

const GATEWAYS = { stripe: () => import('./adapters/stripe'), razorpay: () => import('./adapters/razorpay') };

/** A line that cannot be written is dropped. Pino's own destination freezes the server when the log's disk is full. */
const standardError = process.stderr.on('error', () => undefined);

interface Surroundings {
  clock?: Clock;
  log?: Logger;
  /** No setting reaches this, so a real server's keys go to the real gateways alone. */
  gatewayOrigins?: Record<keyof typeof GATEWAYS, string>;
  runOwnCommand?: Adapters['runOwnCommand'];
}

export async function openApp(settings: Settings, options: Surroundings = {}) {
  const wiring = await wire(settings, options);
  return afterBackupIfOlder(unopened(wiring), () => openRuntime(wiring));
}

/** For the commands that must not migrate the data, or make any. */
export const findInstallation = async (settings: Settings, options: Surroundings = {}) =>
  unopened(await wire(settings, options));

const unopened = (wiring: Wiring) => ({
  ...wiring,
  now: instantAt(wiring.clock()),
  migrations: migrationsOf(features),
});

/** The one place where features, adapters and the platform meet. */
async function wire(settings: Settings, options: Surroundings): Promise<Wiring> {
  const { clock = Date.now } = options;
  return {
    settings,
    clock,
    log: options.log ?? pino({ level: settings.LOG_LEVEL }, standardError),
    features,
    loadActor,
    loadCommunity,
    adapters: {
      fileStore: await openFileStore(settings),
      backupStore: (place) => openBackupStore(settings, place),
      runOwnCommand: options.runOwnCommand,
      videoConverter: findFfmpeg,
      connectMail: connectSmtp,
      connectMessaging: (account, webhookUrl) =>
        account.provider === 'twilio'
          ? connectTwilio(account, settings.TWILIO_URL, webhookUrl)
          : connectWhatsApp(account, settings.WHATSAPP_URL),
      pushSender: pushSenders(clock),
      openId: () => import('./adapters/oidc'),
      connectGateway: async (keys) =>
        (await GATEWAYS[keys.name]()).connect(keys, options.gatewayOrigins?.[keys.name]),
    },
  };
}
