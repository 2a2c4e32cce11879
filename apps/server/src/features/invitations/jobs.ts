import { memberTopics } from '@rollbook/contract/members';
import { brandForMail } from '#features/communities';
import { job, letter } from '#platform';
import { linkTo } from './links';
import { findOpenInvitation } from './queries';

export const GOOD_FOR_DAYS = 14;

export const mailInvitation = job(
  'mail invitation',
  { needs: 'mail' },
  async (ctx, { id, to }: { id: string; to: string }) => {
    const [invitation, channel] = await Promise.all([findOpenInvitation(ctx, id), ctx.mail.channel(ctx)]);
    if (!invitation || invitation.mail === 'sent') return;
    const record = (mail: typeof invitation.mail | 'sent') =>
      ctx.transaction(async (tx) => {
        await tx.db.updateTable('invitations').set({ mail }).where('id', '=', id).execute();
        tx.hint(memberTopics.roll, invitation.membershipId);
      });
    if (!channel) return record('not set up');

    const { name } = ctx.community;
    const purpose =
      invitation.role === 'member' ? 'use your membership online' : `join its ${invitation.role}`;
    const message = letter({
      to,
      from: brandForMail(ctx),
      subject: `Your invitation to ${name}`,
      paragraphs: [
        `Dear ${invitation.name},`,
        `${name} invites you to ${purpose}. The link is for you alone. It works once, for ${GOOD_FOR_DAYS} days.`,
      ],
      link: { label: 'Open the invitation', url: linkTo(ctx, id) },
    });
    try {
      await channel.send(message);
    } catch (error) {
      await record('failed');
      throw error;
    }
    await record('sent');
  },
);
