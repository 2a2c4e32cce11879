import { migration } from '#platform';

export default migration('0005-members', async (schema) => {
  await schema.communityTable(
    'categories',
    {
      id: 'text',
      name: 'text',
      sortName: 'text',
      description: 'text',
      forOrganizations: 'boolean',
    },
    { readByKey: true },
  );
  await schema.index('categories', 'byName', ['sortName'], { unique: true });
  await schema.communityTable(
    'chapters',
    { id: 'text', name: 'text', sortName: 'text' },
    { readByKey: true },
  );
  await schema.index('chapters', 'byName', ['sortName'], { unique: true });
  await schema.communityTable(
    'numbering',
    { prefix: 'text', digits: 'integer', last: 'integer' },
    { key: [] },
  );

  await schema.communityTable(
    'memberships',
    {
      id: 'text',
      userId: 'text?',
      role: 'text',
      stage: 'text',
      suspended: 'boolean',
      departure: 'text?',
      erased: 'boolean',
      number: 'text?',
      name: 'text',
      sortName: 'text',
      words: 'text',
      email: 'text?',
      phone: 'text?',
      address: 'text?',
      photoId: 'text?',
      categoryId: 'text?',
      chapterId: 'text?',
      joinedOn: 'text',
      expiresOn: 'text',
      graceEndsOn: 'text',
      createdAt: 'text',
    },
    { references: { userId: 'users', photoId: 'files', categoryId: 'categories', chapterId: 'chapters' } },
  );
  await schema.index('memberships', 'byUser', ['userId', 'communityId'], {
    unique: true,
    acrossCommunities: true,
    sparse: true,
  });
  await schema.index('memberships', 'byEmail', ['email', 'communityId'], { acrossCommunities: true });
  await schema.index('memberships', 'byNumber', ['number'], { unique: true });
  await schema.index('memberships', 'byPhoto', ['photoId'], { sparse: true });
  await schema.index('memberships', 'byRole', ['role']);
  await schema.index('memberships', 'byCategory', ['categoryId', 'id']);
  await schema.index('memberships', 'byChapter', ['chapterId', 'id']);
  await schema.index('memberships', 'byName', ['sortName', 'id']);
  await schema.index('memberships', 'byExpiry', ['expiresOn', 'id']);
  for (const table of ['memberships', 'categories', 'chapters']) await schema.logChanges(table);

  const ofMember = { membershipId: 'memberships' };
  await schema.communityTable(
    'terms',
    {
      id: 'text',
      membershipId: 'text',
      categoryId: 'text',
      startsOn: 'text',
      endsOn: 'text',
      graceEndsOn: 'text',
    },
    { belongsTo: ofMember, references: { categoryId: 'categories' } },
  );
  await schema.index('terms', 'byMember', ['membershipId', 'startsOn']);

  await schema.communityTable(
    'duties',
    { id: 'text', membershipId: 'text', duty: 'text', chapterId: 'text?', endsOn: 'text?' },
    { key: ['membershipId', 'id'], belongsTo: ofMember, references: { chapterId: 'chapters' } },
  );

  // A record names its own rows here. A key to it would need an index by person, which slows an import.
  await schema.communityTable(
    'memberWords',
    { word: 'text', personName: 'text', personId: 'text', wordBefore: 'text', allWords: 'text' },
    { key: ['word', 'personName', 'personId'] },
  );

  await schema.communityTable(
    'notes',
    { id: 'text', membershipId: 'text', authorId: 'text', text: 'text', at: 'text' },
    { key: ['membershipId', 'id'], belongsTo: ofMember, references: { authorId: 'memberships' } },
  );
  await schema.communityTable(
    'activityLog',
    {
      id: 'text',
      membershipId: 'text',
      actorId: 'text?',
      action: 'text',
      detail: 'text?',
      changes: 'json',
      at: 'text',
    },
    { key: ['membershipId', 'id'], belongsTo: ofMember, references: { actorId: 'memberships' } },
  );
});
