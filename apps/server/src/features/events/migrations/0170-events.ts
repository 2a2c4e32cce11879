import { migration } from '#platform';

export default migration('0170-events', async (schema) => {
  await schema.communityTable('events', {
    id: 'text',
    status: 'text',
    title: 'text',
    startsAt: 'text',
    endsAt: 'text',
    timeZone: 'text',
    isOnline: 'boolean',
    location: 'text',
    chapterId: 'text?',
    isPublic: 'boolean',
    capacity: 'integer?',
    registeredCount: 'integer',
    waitingCount: 'integer',
    speakerCount: 'integer',
    checkedInCount: 'integer',
    lastPosition: 'integer',
    sequence: 'integer',
    reviewAt: 'text?',
    opensAt: 'text?',
    closesAt: 'text?',
    earlyUntil: 'text?',
    refundUntil: 'text?',
    joinUrl: 'text',
    creditRule: 'text',
    credits: 'json',
    tickets: 'json',
    codes: 'json',
    questions: 'json',
    description: 'text',
  });
  await schema.index('events', 'byStart', ['startsAt', 'id', 'endsAt', 'status', 'chapterId', 'isPublic']);

  await schema.communityTable(
    'registrations',
    {
      id: 'text',
      eventId: 'text',
      membershipId: 'text',
      status: 'text',
      position: 'integer',
      registeredAt: 'text',
      ticket: 'text',
      price: 'integer',
      discountCode: 'text',
      answers: 'json',
      isSpeaker: 'boolean',
      guestName: 'text?',
      billId: 'text?',
      heldUntil: 'text?',
      checkedInAt: 'text?',
      isCredited: 'boolean',
    },
    { references: { eventId: 'events', membershipId: 'memberships' } },
  );
  await schema.index('registrations', 'byMember', ['membershipId', 'eventId'], { unique: true });
  await schema.index('registrations', 'inOrder', ['eventId', 'position']);
  await schema.index('registrations', 'byStatus', ['eventId', 'status', 'position']);
});
