import { migration } from '#platform';

export default migration('0121-announcements', async (schema) => {
  await schema.communityTable(
    'announcements',
    {
      id: 'text',
      authorId: 'text',
      box: 'text',
      noticeId: 'text',
      title: 'text',
      audience: 'json',
      target: 'json?',
      sendAt: 'text?',
      sentAt: 'text?',
      reachedId: 'text?',
      recipients: 'integer',
      cancelled: 'boolean',
      problem: 'text?',
      body: 'text',
      content: 'json',
    },
    { references: { authorId: 'memberships' } },
  );
  await schema.index('announcements', 'byBox', ['box', 'noticeId']);
  await schema.index('announcements', 'byAuthor', ['authorId', 'box', 'noticeId']);
  await schema.index('announcements', 'byNotice', ['noticeId'], { unique: true });

  const belongsTo = { announcementId: 'announcements' };
  await schema.communityTable(
    'announcementFiles',
    { announcementId: 'text', fileId: 'text' },
    { key: ['announcementId', 'fileId'], belongsTo, references: { fileId: 'files' } },
  );
  await schema.index('announcementFiles', 'byFile', ['fileId']);
  await schema.communityTable(
    'announcementChannels',
    {
      announcementId: 'text',
      channel: 'text',
      turn: 'integer',
      queued: 'integer',
      sent: 'integer',
      delivered: 'integer',
      failed: 'integer',
      skipped: 'integer',
    },
    { key: ['announcementId', 'channel'], belongsTo },
  );
  // No foreign keys: the index that one to `memberships` needs would scatter an announcement's writes over the whole table.
  await schema.communityTable(
    'deliveries',
    {
      announcementId: 'text',
      channel: 'text',
      membershipId: 'text',
      state: 'text',
      reason: 'text?',
      tries: 'integer',
    },
    { key: ['announcementId', 'channel', 'membershipId'] },
  );
  await schema.index('deliveries', 'byState', [
    'announcementId',
    'channel',
    'state',
    'tries',
    'membershipId',
  ]);
});
