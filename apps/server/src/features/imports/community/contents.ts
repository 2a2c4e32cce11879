import type { Selectable } from 'kysely';
import { audienceOf, maySee } from '#features/profiles';
import type { CommunityRow, Member, Tables } from '#platform';

export type CommunityTable = {
  [Name in keyof Tables]: Tables[Name] extends CommunityRow ? Name : never;
}[keyof Tables];

/** Why a table stays behind: it is its members' alone, it holds keys, or it only makes Rollbook work. */
type Withheld = 'private' | 'secret' | 'working';

/** A function gives what leaves of a row, or nothing. */
export type Rule<Row> = 'whole' | Withheld | ((row: Row, owner: Member) => object | false);

/** What an owner's download holds of each table. A new table fails the type check until it is named here. */
export const CONTENTS: { [Name in CommunityTable]: Rule<Selectable<Tables[Name]>> } = {
  categories: 'whole',
  chapters: 'whole',
  fields: 'whole',
  numbering: 'whole',
  memberships: (row) => ({ ...row, userId: undefined, words: undefined }),
  terms: 'whole',
  duties: 'whole',
  recordValues: 'whole',
  recordDocuments: 'whole',
  notes: 'whole',
  activityLog: 'whole',
  retention: 'whole',
  keptRecords: 'whole',
  scans: 'whole',
  optOuts: 'whole',
  savedLists: 'working',
  rollColumns: 'working',
  bulkRuns: 'working',
  departures: 'working',
  memberWords: 'working',
  memberMarks: 'working',
  invitations: 'secret',

  directorySettings: 'whole',
  profiles: ({ membershipId, listed, onPublicPage }) => ({ membershipId, listed, onPublicPage }),
  profileValues: (row, owner) => maySee(audienceOf(owner), row.visibility) && row,

  applicationForms: 'whole',
  applications: 'whole',
  applicationDocuments: 'whole',
  applicationLog: 'whole',
  verificationPolicy: 'whole',
  verifications: (row) => ({ ...row, draftId: undefined }),

  spaces: (row) => !row.deleted && row,
  posts: 'whole',
  comments: 'whole',
  reactions: 'whole',
  libraryFolders: 'whole',
  libraryDocuments: 'whole',
  mutes: 'whole',
  bannedWords: 'whole',
  tallies: 'working',
  postWords: 'working',
  unfiledWords: 'working',
  pollVotes: 'private',
  blocks: 'private',
  // A report may quote a chat.
  reports: 'private',
  conversations: 'private',
  conversationSides: 'private',
  messages: 'private',

  announcements: 'whole',
  announcementFiles: 'whole',
  announcementChannels: 'whole',
  deliveries: 'whole',
  notifications: 'private',
  chatTextShown: 'private',
  messagingNumbers: 'private',
  messagingGateways: 'secret',

  plans: 'whole',
  billedTerms: 'whole',
  books: 'whole',
  letterheads: 'whole',
  bills: 'whole',
  entries: 'whole',
  cardRefunds: 'whole',
  strayPayments: 'whole',
  renewalRun: 'working',
  checkouts: 'secret',
  gateways: 'secret',

  courses: 'whole',
  courseTerms: 'whole',
  courseFaculty: 'whole',
  lessons: 'whole',
  liveClasses: 'whole',
  enrolments: 'whole',
  ratings: 'whole',
  activities: 'whole',
  submissions: 'whole',
  logEntries: 'private',
  questions: 'whole',
  answers: 'whole',
  questionFollowers: 'private',
  videoSpaces: 'whole',
  videos: 'whole',
  videoViews: 'whole',
  videoCaptions: 'whole',
  classNotices: 'working',
  videoFiles: 'working',
  uploadLocks: 'working',
  videoPositions: 'private',

  events: 'whole',
  registrations: 'whole',

  creditKinds: 'whole',
  creditRequirements: 'whole',
  accreditation: 'whole',
  credits: 'whole',
  creditClaims: 'whole',
  certificates: 'whole',

  // The files that leave are listed apart: they are those that a row above names.
  files: 'working',
  // An uploaded list also holds the columns that were left out, such as another system's passwords.
  imports: 'secret',
  importRows: 'secret',
  setupSteps: 'working',
  changeLog: 'working',
};
