import { brandForMail } from '#features/communities';
import { takeBackCredits } from '#features/credits';
import { attendanceUndone, attended } from '#features/events';
import { job, later, letter, prepared } from '#platform';
import { certify } from './commands';
import { pdfPathOf } from './links';

const readHolder = prepared((db, { id }: { id: string }) =>
  db.selectFrom('memberships').select(['userId', 'email']).where('id', '=', id),
);

/** For a holder who has no account to find it in. */
export const mailCertificate = job(
  'mail a certificate',
  { needs: 'mail' },
  async (ctx, { id }: { id: string }) => {
    const channel = await ctx.mail.channel(ctx);
    const certificate = await ctx.db
      .selectFrom('certificates')
      .innerJoin('memberships', 'memberships.id', 'membershipId')
      .select(['title', 'email'])
      .where('certificates.id', '=', id)
      .where('revokedOn', 'is', null)
      .executeTakeFirst();
    if (!channel || !certificate?.email) return;
    const url = ctx.settings.PUBLIC_URL + pdfPathOf(ctx, id, later(ctx.now, { days: 366 }));
    await channel.send(
      letter({
        to: certificate.email,
        from: brandForMail(ctx),
        subject: `Your certificate for ${certificate.title}`,
        paragraphs: ['Thank you for coming. This link works for a year, so keep a copy.'],
        link: { label: 'Download your certificate', url },
      }),
    );
  },
);

export const followAttendance = [
  attended.handle(async (tx, { eventId, endsAt, ...attendance }) => {
    const certificate = await certify(tx, { source: 'event', sourceId: eventId, ...attendance });
    const [holder] = await readHolder(tx, { id: attendance.membershipId });
    if (certificate && holder?.email && !holder.userId)
      await mailCertificate.enqueue(tx, { id: certificate.id }, endsAt);
  }),

  attendanceUndone.handle(async (tx, { eventId: sourceId, membershipId }) => {
    // A revoked one stays, so that checking in again does not bring it back.
    await tx.db
      .deleteFrom('certificates')
      .where((eb) => eb.and({ membershipId, sourceId }))
      .where('revokedOn', 'is', null)
      .execute();
    await takeBackCredits(tx, sourceId, [membershipId]);
  }),
];
