import {
  applications,
  FORM_STEP,
  type Application,
  type OwnApplication,
} from '@rollbook/contract/applications';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import { ShowCardButton } from '@/features/cards/show-card-button';
import { open } from '@/features/files/document-actions';
import { PushInvitation } from '@/features/notifications/push-invitation';
import { useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Button, EmptyState, ListRow, QueryView, RowsCard, Screen, Section, Skeleton } from '@/ui';
import { StatusBanner } from '../application-banner';
import { Answers, ApprovalTimeline } from '../application-parts';
import { DraftSteps } from './draft-steps';
import { Reply } from './reply';

const LOADED_AT = Date.now();

export function ApplicationScreen() {
  const { path } = useCommunity();
  const query = useRead(applications.mine, {});
  const { status = 'draft', formStep = FORM_STEP.details } = query.data?.application ?? {};
  // A form that began from what an earlier visit left on this device would overwrite what was typed since.
  const isStaleDraft = status === 'draft' && query.fetchedAt < LOADED_AT;
  return (
    <Screen
      // Each step starts from the top.
      key={status === 'draft' ? formStep : status}
      title="Application"
      back={path()}
      onRefresh={query.refetch}
    >
      <QueryView
        query={isStaleDraft ? { ...query, data: undefined } : query}
        skeleton={<Skeleton blocks={[48, 280]} />}
      >
        {(own) => <Stage own={own} />}
      </QueryView>
    </Screen>
  );
}

function Stage({ own }: { own: OwnApplication }) {
  const { path } = useCommunity();
  const { application } = own;
  if (application && application.status !== 'draft') return <Sent own={own} application={application} />;
  if (own.can.apply) return <DraftSteps own={own} />;
  return (
    <EmptyState icon={BadgeCheck} title="You are already on the roll" text="There is nothing to apply for.">
      <Button label="Go to Home" href={path()} />
    </EmptyState>
  );
}

function Sent({ own, application }: { own: OwnApplication; application: Application }) {
  const { run: start, ...starting } = useWrite(applications.saveDetails);
  const { status, log } = application;
  const wantsReply = status === 'info_requested';
  return (
    <>
      <StatusBanner status={status} text={wantsReply ? log.at(-1)?.note : undefined}>
        {status === 'rejected' && own.can.apply && (
          <Button kind="primary" label="Apply again" {...starting} onPress={() => start(own.details)} />
        )}
        {status === 'approved' && <ShowCardButton />}
      </StatusBanner>
      {status !== 'approved' && status !== 'rejected' && (
        <PushInvitation text="Hear as soon as there is a decision." />
      )}
      {wantsReply && <Reply details={own.details} application={application} />}
      <Section title="Timeline">
        <ApprovalTimeline application={application} />
      </Section>
      {!wantsReply && <WhatWasSent application={application} />}
    </>
  );
}

function WhatWasSent({ application }: { application: Application }) {
  const rows = application.documents.flatMap(({ label, file }) =>
    file ? (
      <ListRow key={file.id} icon={FileText} title={label} subtitle={file.name} onPress={() => open(file)} />
    ) : (
      []
    ),
  );
  return (
    <Section title="What you sent">
      <Answers application={application} />
      {rows.length > 0 && <RowsCard>{rows}</RowsCard>}
    </Section>
  );
}
