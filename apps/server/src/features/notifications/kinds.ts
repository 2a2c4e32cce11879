import type { Kind } from '@rollbook/contract/channels';

const BY_PREFIX: Record<string, Kind> = {
  announcement: 'announcements',
  chat: 'chat',
  comment: 'comments',
  payment: 'payments',
  dues: 'payments',
  event: 'events',
  course: 'learning',
  class: 'learning',
  activity: 'learning',
  question: 'learning',
  certificate: 'learning',
  credit: 'learning',
  video: 'learning',
};

export function kindOf(type: string): Kind {
  const [feature = '', event] = type.split('.');
  return event === 'waiting' || event === 'problem' ? 'work' : (BY_PREFIX[feature] ?? 'membership');
}

/** Bills and receipts are always mailed, and talk never is. */
export const mailIsAChoice = (kind: Kind) => !['payments', 'chat', 'comments'].includes(kind);
