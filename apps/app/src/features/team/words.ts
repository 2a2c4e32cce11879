import type { Duty } from '@rollbook/contract/roles';
import type { Teammate } from '@rollbook/contract/team';
import { dotted, formatDay } from '@/ui';

export const DUTIES: Record<Duty, { label: string; hint: string }> = {
  owner: { label: 'Owner', hint: 'Every duty, the team and the settings' },
  membership: { label: 'Membership', hint: 'Applications and the roll' },
  finance: { label: 'Finance', hint: 'Bills, receipts and refunds' },
  events: { label: 'Events', hint: 'Events and their registrations' },
  learning: { label: 'Learning', hint: 'Courses and credits' },
  communications: { label: 'Communications', hint: 'Announcements, spaces and the library' },
  moderation: { label: 'Moderation', hint: 'Reported posts and messages' },
  door: { label: 'Door', hint: 'Scanning ID cards and tickets' },
};

export const describeDuties = ({ duties }: Teammate) =>
  dotted(
    ...duties.map(({ duty, chapter, endsOn, ended }) => {
      const limits = [chapter, endsOn && `${ended ? 'ended' : 'until'} ${formatDay(endsOn)}`].filter(Boolean);
      return DUTIES[duty].label + (limits.length > 0 ? ` (${limits.join(', ')})` : '');
    }),
  );
