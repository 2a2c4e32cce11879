import type { ApplicationStatus } from '@rollbook/contract/applications';
import type { ReactNode } from 'react';
import { useCommunity } from '@/platform/community';
import { Banner, Button } from '@/ui';
import { STATUSES } from './words';

type Stage = ApplicationStatus | 'not_started';

/** `task` is what the applicant has to do, where it is their turn. */
const NEWS: Record<Stage, { title?: string; text: string; task?: string }> = {
  not_started: { title: 'Become a member', text: 'Applying takes four short steps.', task: 'Apply' },
  draft: { text: 'Your application is saved, and not sent yet.', task: 'Continue' },
  submitted: { text: 'Your application is waiting to be reviewed. We will tell you at each step.' },
  in_review: { text: 'Your application is being looked at. We will tell you at each step.' },
  info_requested: {
    title: 'More information needed',
    text: 'Your application is waiting for your reply.',
    task: 'Reply',
  },
  approved: { text: 'Welcome. You are on the roll.' },
  rejected: { text: 'Your application was not accepted. You may apply again.' },
};

export function StatusBanner({
  status,
  text,
  children,
}: {
  status: Stage;
  text?: string;
  children?: ReactNode;
}) {
  const stamp = status === 'not_started' ? undefined : STATUSES[status];
  const { membership, path } = useCommunity();
  if (status === 'approved' && membership?.status === 'applicant') {
    return (
      <Banner tone="good" title="Approved" text="Your membership begins once its first bill is paid.">
        <Button label="See my payments" href={path('payments')} />
      </Banner>
    );
  }
  return (
    <Banner tone={stamp?.tone} title={NEWS[status].title ?? stamp?.label} text={text ?? NEWS[status].text}>
      {children}
    </Banner>
  );
}

/** For Home: where my application stands, and the way to it. */
export function ApplicationBanner({ status }: { status: Stage }) {
  const { task } = NEWS[status];
  return (
    <StatusBanner status={status}>
      <Button
        kind={task ? 'primary' : 'secondary'}
        label={task ?? 'View application'}
        href={useCommunity().path('application')}
      />
    </StatusBanner>
  );
}
