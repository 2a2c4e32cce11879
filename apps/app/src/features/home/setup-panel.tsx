import { memberTopics } from '@rollbook/contract/members';
import type { Output } from '@rollbook/contract/operation';
import { setup, type SetupStep } from '@rollbook/contract/setup';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ReachBanner } from '@/features/communities/reach-banner';
import { useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, Column, CopyLink, Icon, IconButton, ListRow, RowsCard, Section, StatusPill } from '@/ui';

const wordsOf = (
  admin: (screen: string) => string,
): Record<SetupStep, { title: string; subtitle: string; href?: string }> => ({
  import: {
    title: 'Import your member list',
    subtitle: 'From a spreadsheet. You see a rehearsal first, and can undo it.',
    href: admin('imports'),
  },
  dues: {
    title: 'Set the dues',
    subtitle: 'Give each category its price and period.',
    href: admin('renewals'),
  },
  payment: {
    title: 'Say how members pay',
    subtitle: 'Give your bank details, or take cards through Stripe or Razorpay.',
    href: `${admin('books')}?tab=settings`,
  },
  application: {
    title: 'Design the application',
    subtitle: 'Choose its questions, documents and approvers.',
    href: admin('categories'),
  },
  share: {
    title: 'Share the join link',
    subtitle: 'To try it yourself, apply in a private window with another address.',
  },
  admit: {
    title: 'Approve the first application',
    subtitle: 'The new member gets a number and an ID card.',
    href: admin('applications'),
  },
  scan: {
    title: 'Scan their card',
    subtitle: 'Use the camera, or type their number.',
    href: admin('scanner'),
  },
  team: {
    title: 'Invite the team',
    subtitle: 'Give staff their duties, and add faculty.',
    href: admin('team'),
  },
  mail: {
    title: 'Connect a mail server',
    subtitle: 'Until then no codes, invitations or news are e-mailed.',
    href: '/server',
  },
});

export function SetupPanel() {
  const isOwner = useCommunity().can(setup.progress);
  const progress = useRead(setup.progress, {}, { enabled: isOwner }).data;
  return isOwner && progress?.steps.some(({ done }) => !done) && <Checklist {...progress} />;
}

function Checklist({ steps, joinUrl, reach }: Output<typeof setup.progress>) {
  const { path } = useCommunity();
  const { run: tickOff } = useWrite(setup.tickOff, { refreshes: [setup.progress] });
  useLive(memberTopics.roll, [setup.progress]);
  const words = wordsOf((screen) => path('admin', screen));
  const left = steps.filter(({ done }) => !done).map(({ step }) => step);

  return (
    <Section
      title={`Next steps · ${steps.length - left.length} of ${steps.length} done`}
      action={<Button kind="quiet" label="Skip all" onPress={() => tickOff({ steps: left })} />}
    >
      <RowsCard>
        {steps.map(({ step, done }) =>
          done ? (
            <ListRow
              key={step}
              title={words[step].title}
              leading={<Icon icon={CircleCheck} color="good" />}
              trailing={<StatusPill label="Done" tone="good" />}
            />
          ) : (
            <Column key={step}>
              <ListRow
                {...words[step]}
                leading={<Icon icon={Circle} />}
                actions={
                  <>
                    <Button
                      kind="quiet"
                      label="Skip"
                      aria-label={`Skip: ${words[step].title}`}
                      onPress={() => tickOff({ steps: [step] })}
                    />
                    {words[step].href ? (
                      <IconButton
                        label={`Open: ${words[step].title}`}
                        icon={ChevronRight}
                        href={words[step].href}
                      />
                    ) : null}
                  </>
                }
              />
              {step === 'share' && (
                <Column gap={8} padding={16} style={{ paddingTop: 0 }}>
                  <CopyLink url={joinUrl} />
                </Column>
              )}
            </Column>
          ),
        )}
      </RowsCard>
      <ReachBanner reach={reach} />
    </Section>
  );
}
