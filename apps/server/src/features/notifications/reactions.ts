import { suspensionChanged } from '#features/members';
import { notify } from './commands/notify';

export const reactions = [
  suspensionChanged.handle((tx, { membershipId, suspended }) =>
    notify(tx, membershipId, {
      ...(suspended
        ? {
            type: 'membership.suspended',
            title: 'Your membership is suspended',
            body: `Contact the office of ${tx.community.name} to learn more.`,
          }
        : {
            type: 'membership.reinstated',
            title: 'Your suspension has been lifted',
            body: `Welcome back to ${tx.community.name}.`,
          }),
      path: [],
      byMail: true,
    }),
  ),
];
