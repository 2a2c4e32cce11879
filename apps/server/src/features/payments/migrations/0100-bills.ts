import { migration } from '#platform';

export default migration('0100-bills', async (schema) => {
  await schema.communityTable(
    'books',
    {
      settings: 'json',
      lastBill: 'integer',
      lastCreditNote: 'integer',
      closedThrough: 'text?',
      gateway: 'text?',
    },
    { key: [] },
  );
  await schema.communityTable('letterheads', { id: 'text', details: 'json' });

  await schema.communityTable(
    'bills',
    {
      id: 'text',
      number: 'integer',
      membershipId: 'text',
      payerName: 'text',
      purpose: 'text',
      title: 'text',
      currency: 'text',
      issuedOn: 'text',
      dueOn: 'text',
      total: 'integer',
      tax: 'integer',
      received: 'integer',
      credited: 'integer',
      waived: 'integer',
      balance: 'integer',
      state: 'text',
      chapterId: 'text?',
      isOverpaid: 'boolean',
      lastEntryOn: 'text',
      clearSince: 'text',
      remindedAt: 'text?',
      subjectId: 'text?',
      isDigital: 'boolean',
      coversFrom: 'text?',
      coversTo: 'text?',
      letterheadId: 'text',
      payerAddress: 'text?',
      lines: 'json',
    },
    { references: { membershipId: 'memberships', letterheadId: 'letterheads' } },
  );
  await schema.index('bills', 'byNumber', ['number'], { unique: true });
  // Each filter leads straight to its page, and judges the others without reading the row.
  const order = ['issuedOn', 'number'];
  await schema.index('bills', 'byDay', order);
  await schema.index('bills', 'byMember', ['membershipId', ...order, 'state']);
  await schema.index('bills', 'byState', [
    'state',
    ...order,
    'dueOn',
    'purpose',
    'membershipId',
    'remindedAt',
  ]);
  await schema.index('bills', 'byPurpose', ['purpose', ...order, 'state']);
  await schema.index('bills', 'byChapter', ['chapterId', ...order, 'purpose']);
  await schema.index('bills', 'byChapterAndState', ['chapterId', 'state', ...order, 'dueOn', 'purpose']);
  await schema.index('bills', 'byOverpayment', ['isOverpaid', ...order]);
  await schema.index('bills', 'byAge', ['clearSince', ...order, 'lastEntryOn', 'dueOn', 'balance', 'id']);

  await schema.communityTable(
    'entries',
    {
      id: 'text',
      billId: 'text',
      kind: 'text',
      amount: 'integer',
      tax: 'integer',
      on: 'text',
      method: 'text?',
      reference: 'text?',
      reason: 'text?',
      receiptId: 'text?',
      actorId: 'text?',
    },
    { key: ['on', 'id'], references: { billId: 'bills', actorId: 'memberships' } },
  );
  await schema.index('entries', 'byBill', ['billId', 'on', 'amount']);
  await schema.index('entries', 'byDayAndMethod', ['on', 'method', 'kind', 'amount']);
});
