/** From the lowest to the highest. A feature imports only from floors below its own. */
const FLOORS = [
  ['files', 'jobs'],
  ['accounts', 'communities'],
  ['members'],
  ['notifications', 'invitations', 'profiles'],
  ['payments', 'verification', 'cards', 'credits', 'announcements', 'library', 'privacy', 'team'],
  ['moderation'],
  ['dues', 'events', 'courses', 'chat', 'comments'],
  ['applications', 'imports', 'feed', 'videos', 'questions', 'activities', 'certificates'],
  ['analytics'],
  ['backups', 'secret'],
  ['setup', 'home'],
];

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: '\\.test\\.', ...from },
  to,
});
const anyOf = (names) => `(${names.join('|')})`;

module.exports = {
  forbidden: [
    ...FLOORS.map((floor, level) =>
      forbid(
        'features-call-downward',
        { path: `/src/features/${anyOf(floor)}/` },
        { path: `/src/features/${anyOf(FLOORS.slice(level).flat())}/`, pathNot: '/features/$1/' },
      ),
    ),
    forbid('every-feature-has-a-floor', { path: `/src/features/(?!${anyOf(FLOORS.flat())}/)` }, {}),
    forbid(
      'server-features-meet-at-their-index',
      { path: '^apps/server/src/features/([^/]+)/' },
      { path: '^apps/server/src/', pathNot: '/features/$1/|/index\\.ts$' },
    ),
    forbid(
      'the-base-knows-no-feature',
      { path: '/src/(platform|ui|adapters)/' },
      { path: '/src/(features|shell)/' },
    ),
    forbid(
      'the-product-needs-no-dev-tooling',
      { path: '^(apps|packages)/[^/]+/(src|app)/' },
      { path: '^apps/[^/]+/(dev|test|bench)/' },
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('every-import-resolves', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
