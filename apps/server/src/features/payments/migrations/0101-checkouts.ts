import { migration } from '#platform';

export default migration('0101-checkouts', async (schema) => {
  await schema.communityTable('gateways', { name: 'text', sealedKeys: 'text' }, { key: ['name'] });
  await schema.communityTable(
    'checkouts',
    {
      id: 'text',
      billId: 'text',
      gateway: 'text',
      ref: 'text',
      url: 'text',
      amount: 'integer',
      currency: 'text',
      state: 'text',
      paymentRef: 'text?',
      receiptId: 'text?',
      expiresAt: 'text',
      checkAt: 'text?',
    },
    { references: { billId: 'bills' } },
  );
  await schema.index('checkouts', 'byBill', ['billId', 'id']);
  await schema.index('checkouts', 'byRef', ['ref'], { unique: true });
  await schema.index('checkouts', 'byPayment', ['paymentRef']);
  await schema.index('checkouts', 'byNextCheck', ['checkAt', 'communityId'], { acrossCommunities: true });

  await schema.communityTable(
    'cardRefunds',
    {
      id: 'text',
      checkoutId: 'text',
      amount: 'integer',
      state: 'text',
      reason: 'text',
      actorId: 'text?',
      at: 'text',
    },
    { key: ['checkoutId', 'id'], references: { checkoutId: 'checkouts', actorId: 'memberships' } },
  );
  await schema.communityTable('strayPayments', {
    id: 'text',
    amount: 'integer',
    currency: 'text',
    problem: 'text',
    dismissed: 'boolean',
    at: 'text',
  });
});
