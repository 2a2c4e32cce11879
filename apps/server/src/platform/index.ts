import type { PlatformTables } from './tables';

/** Every table. Each feature adds its own in its `tables.ts`. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- an interface, so that it can be added to
export interface Tables extends PlatformTables {}

export * from './access';
export type * from './actor';
export type * from './adapters';
export { catalogue } from './catalogue/catalogue';
export { match, type Match } from './catalogue/match';
export type { Entry, Hit } from './catalogue/segment';
export * from './channels';
export { dayAfter, later, todayIn, type Clock } from './clock';
export type * from './context';
export { brokeConstraint, type Db } from './database/database';
export { everyRow } from './database/every-row';
export { insertAll } from './database/insert-all';
export { migration } from './database/migrate';
export * from './database/paging';
export * from './database/prepared';
export { readTogether } from './database/read-together';
export type * from './feature';
export { groupBy } from './group-by';
export { ACCESS_TOKEN_SECONDS, signAccessToken } from './http/access-tokens';
export { parseInput } from './http/input';
export { addressWithPass } from './http/passes';
export type { PlainAnswer, PlainRequest, PlainRoute } from './http/plain-route';
export { read, write, type RequestContext } from './http/route';
export { CALENDAR_MIME, toICalendar } from './icalendar';
export type { IdentityProvider } from './identity-providers';
export * from './ids';
export { listFailedJobs, retryFailedJobs } from './jobs/failed';
export { forgetJobsHolding } from './jobs/forget';
export { giveWayToUrgentJobs } from './jobs/give-way';
export { FinalFailure, job, recurringJob, retryDelay } from './jobs/job';
export { letter } from './letter';
export { topic } from './live/topic';
export { takeMailTurn } from './mail-pace';
export { page } from './page';
export type * from './payment-gateway';
export { renderPdf } from './pdf/render';
export * from './pdf/report';
export type { Sheet } from './pdf/sheet';
export * from './refusal';
export { remembered } from './remembered';
export { toRichText } from './rich-text/parse';
export { richTextToHtml, richTextToPlain } from './rich-text/render';
export * from './server-values';
export { fact, slot } from './slots';
export * from './spreadsheets';
export type { CommunityRow, Json } from './tables';
export * from './text-keys';
export { throttle } from './throttle';
export * from './web-push';
export * from './zip';
