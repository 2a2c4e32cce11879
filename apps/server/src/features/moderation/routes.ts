import { moderation, reportsTopic } from '@rollbook/contract/moderation';
import { takesPart } from '#features/members';
import { hasDuty, hasDutyEverywhere, read, topic, write } from '#platform';
import { banWords, getBannedWords } from './banned-words';
import { block, blockedBy, findPeople, unblock } from './blocks';
import { decideReport } from './commands/decide-report';
import { fileReport } from './commands/file-report';
import { unmute } from './mutes';
import { listReports } from './queries';

const moderates = hasDuty('moderation');
const moderatesEverywhere = hasDutyEverywhere('moderation');

export const routes = [
  read(moderation.people, takesPart, findPeople),
  read(moderation.blocked, takesPart, (ctx) => blockedBy(ctx, ctx.actor.membership.id)),
  write(moderation.block, takesPart, block),
  write(moderation.unblock, takesPart, unblock),
  write(moderation.report, takesPart, fileReport),
  read(moderation.queue, moderates, listReports),
  write(moderation.decide, moderates, decideReport),
  write(moderation.unmute, moderates, unmute),
  read(moderation.bannedWords, moderatesEverywhere, getBannedWords),
  write(moderation.banWords, moderatesEverywhere, banWords),
];

export const topics = [topic(reportsTopic, moderates)];
