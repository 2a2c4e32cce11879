// Every route file of the app, with who reaches it and, where its address has an id, the kind of thing that it shows.
// An operation's id stands for those whom the server's rule lets call it.

const anyone = () => true;
const signedOut = ({ role }) => role === 'visitor';
const signedIn = ({ role }) => role !== 'visitor';
const only =
  (...roles) =>
  ({ role }) =>
    roles.includes(role);

const OUTSIDE = {
  '(signed-in)/account/delete': [signedIn],
  '(signed-in)/account/index': [signedIn],
  '(signed-in)/account/two-step': [signedIn],
  '(signed-in)/communities': [signedIn],
  // It sends everyone else on to their community.
  '(signed-in)/index': [only('newcomer')],
  '(signed-in)/server': [only('owner')],
  '+not-found': [anyone],
  'already-a-member/[slug]': [anyone],
  'event/[slug]/[id]': [anyone, 'event'],
  'find/[slug]': [anyone],
  'invitation/[slug]/[token]': [anyone, 'invitation'],
  'join/[slug]': [anyone],
  reset: [signedOut],
  setup: [anyone],
  'sign-in': [signedOut],
  'sign-up': [signedOut],
  sso: [anyone],
  'ticket/[slug]/[id]': [anyone, 'ticket'],
};

const IN_A_COMMUNITY = {
  'announcements/[id]': [only('owner', 'faculty', 'member'), 'announcement'],
  'announcements/index': ['announcements.list'],
  application: ['applications.mine'],
  card: ['cards.get'],
  'certificates/[id]': [only('owner', 'staff', 'member'), 'certificate'],
  'conversations/[id]': ['chat.get', 'colleague'],
  'conversations/index': ['chat.list'],
  'courses/[courseId]/activities/[id]': ['activities.get', 'activity'],
  'courses/[courseId]/answers/[id]': ['questions.getAnswer', 'answer'],
  'courses/[courseId]/classes/[id]': ['courses.classes', 'class'],
  'courses/[courseId]/index': ['courses.get'],
  'courses/[courseId]/lessons/[id]': ['courses.lesson', 'lesson'],
  'courses/[courseId]/questions/[id]': ['questions.get', 'question'],
  'courses/index': ['courses.list'],
  credits: ['credits.list'],
  'directory/[id]': ['profiles.get', 'colleague'],
  'directory/index': ['directory.list'],
  'events/[id]': ['events.get', 'event'],
  'events/index': ['events.list'],
  'feed/[id]': ['feed.get', 'post'],
  'feed/index': ['feed.list'],
  'feed/write': ['feed.spaces'],
  index: ['home.visit'],
  'library/[id]': ['library.folder', 'folder'],
  'library/documents/[id]': ['library.get', 'document'],
  'library/index': ['library.folders'],
  'me/index': ['home.get'],
  'me/notifications': ['preferences.get'],
  'me/preview': ['profiles.preview'],
  'me/profile': ['profiles.mine'],
  notifications: ['notifications.list'],
  'payments/[id]': ['payments.get', 'bill'],
  'payments/index': ['payments.mine'],
  verification: ['verification.mine'],
  'videos/[id]': ['videos.get', 'video'],
  'videos/index': ['videos.list'],
  'videos/new': ['videos.publish'],
};

const IN_THE_ADMIN_HUB = {
  'analytics/index': ['analytics.get'],
  'analytics/may-leave': ['analytics.mayLeave'],
  'analytics/records': ['analytics.records'],
  'applications/[id]': ['applications.get', 'application'],
  'applications/index': ['applications.list'],
  books: ['books.settings'],
  'categories/[id]': ['categories.update', 'category'],
  'categories/index': ['categories.create'],
  certificates: ['certificates.list'],
  chapters: ['chapters.sizes'],
  'communications/[id]': ['communications.get', 'announcement'],
  'communications/index': ['communications.list'],
  'credits/[id]': ['credits.getClaim', 'claim'],
  'credits/index': ['credits.claims'],
  'credits/requirements': ['credits.createKind'],
  'evaluation/[id]': ['evaluation.get', 'submission'],
  'evaluation/index': ['evaluation.list'],
  'events/[id]/edit': ['organizing.get', 'event'],
  'events/[id]/index': ['organizing.get', 'event'],
  'events/index': ['organizing.list'],
  'events/new': ['organizing.create'],
  fields: ['memberFields.create'],
  'imports/[id]': ['imports.get', 'import'],
  'imports/index': ['imports.list'],
  index: ['analytics.work'],
  'learning/[courseId]/index': ['teaching.get'],
  'learning/[courseId]/lessons/[id]': ['teaching.lesson', 'lesson'],
  'learning/index': ['teaching.overview'],
  'members/[id]': ['records.get', 'colleague'],
  'members/index': ['members.list'],
  'members/new': ['records.add'],
  numbers: ['numbering.get'],
  'payments/[id]': ['payments.record', 'bill'],
  'payments/index': ['payments.record'],
  'payments/new': ['payments.raise'],
  'questions/[id]': ['questions.queue', 'question'],
  'questions/index': ['questions.queue'],
  renewals: ['dues.run'],
  reports: ['moderation.queue'],
  scanner: ['cards.scan'],
  settings: ['communities.update'],
  spaces: ['feed.createSpace'],
  team: ['team.list'],
  'verifications/[id]': ['verification.get', 'verification'],
  'verifications/index': ['verification.list'],
};

const routesIn = (folder, table) =>
  Object.entries(table).map(([name, [who, kind]]) => ({
    file: `${folder}${name}.tsx`,
    admits: typeof who === 'string' ? ({ can }) => can.includes(who) : who,
    addressFor: ({ ids }) =>
      `/${folder}${name}`
        .replace(/\/\(.*\)|\/index$/g, '')
        .replace('+', '')
        .replace('[slug]', 'demo')
        .replace('[courseId]', ids.course)
        .replace(/\[\w+]/, ids[kind]) || '/',
  }));

export const ROUTES = [
  ...routesIn('c/[slug]/', IN_A_COMMUNITY),
  ...routesIn('c/[slug]/admin/', IN_THE_ADMIN_HUB),
  ...routesIn('', OUTSIDE),
];
