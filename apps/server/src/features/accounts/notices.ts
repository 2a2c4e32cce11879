import { job, letter, type Tx } from '#platform';

export const sendNotice = job(
  'send security notice',
  { urgent: true, global: true },
  async (ctx, notice: { userId: string; to: string; news: string }) => {
    const { to, news } = notice;
    const advice =
      'If this was not you, reset your password at once, check the providers linked to your account, and tell whoever runs this server.';
    const link = { label: 'Open my account', url: `${ctx.settings.PUBLIC_URL}/account` };
    const channel = await ctx.mail.channel(ctx);
    await channel?.send(
      letter({ to, subject: 'How you sign in to Rollbook has changed', paragraphs: [news, advice], link }),
    );
  },
);

/** Tells an account's holder of a change to their credentials. An unproven address may be a stranger's. */
export async function tellHolder(
  tx: Tx,
  holder: { id: string; email: string; emailProven: boolean },
  news: string,
) {
  // The id is what finds this job, should the account be deleted under another address.
  if (holder.emailProven) await sendNotice.enqueue(tx, { userId: holder.id, to: holder.email, news });
}
