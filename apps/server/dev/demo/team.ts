import { addToDay } from '@rollbook/contract/calendar';
import { invite } from '#features/invitations';
import { lockMembership } from '#features/members';
import { appoint, inviteTeammate } from '#features/team';
import type { Demo } from './roll';

/** A chapter's officer, and invitations that wait for a lecturer and a few members. */
export const seedTeam = ({ ctx, chapters, crowd }: Demo) =>
  ctx.transaction(async (tx) => {
    const [officer = '', ...invited] = crowd.slice(21, 25);
    const term = { chapterId: chapters.north, endsOn: addToDay(tx.today, { years: 1 }) };
    await appoint(tx, {
      id: officer,
      role: 'staff',
      duties: [
        { duty: 'membership', ...term },
        { duty: 'door', ...term },
      ],
    });
    await inviteTeammate(tx, {
      name: 'Hana Novak',
      email: 'hana.novak@example.org',
      role: 'faculty',
      duties: [],
    });
    for (const id of invited) await invite(tx, [await lockMembership(tx, id)]);
  });
