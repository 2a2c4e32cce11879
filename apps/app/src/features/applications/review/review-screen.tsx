import { applications, queueTopic, type Review } from '@rollbook/contract/applications';
import { members } from '@rollbook/contract/members';
import { useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { DocumentViewer } from '@/features/files/document-viewer';
import { NotesPanel } from '@/features/members/notes-panel';
import { refresh, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Avatar,
  Button,
  Card,
  Column,
  Details,
  formatInstant,
  ListRow,
  QueryView,
  Row,
  RowsCard,
  Screen,
  Section,
  Skeleton,
  StatusPill,
  Text,
  WithAside,
} from '@/ui';
import { Answers, ApprovalTimeline } from '../application-parts';
import { statusInQueue } from '../words';
import { Decision } from './decision';

export function ReviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { path, can } = useCommunity();
  const query = useRead(applications.get, { id });
  useLive(queueTopic, (ids) => (ids.length === 0 || ids.includes(id)) && void refresh([applications.get]));
  return (
    <Screen title="Application" width="page" back={path('admin', 'applications')} onRefresh={refresh}>
      <QueryView query={query} skeleton={<Skeleton blocks={[160, 280]} />}>
        {(application) => (
          <WithAside
            head={<Applicant application={application} />}
            action={<Decision application={application} />}
            aside={
              <>
                {application.submittedAt ? (
                  <Section title="Approval log">
                    <ApprovalTimeline application={application} />
                  </Section>
                ) : null}
                {can(members.notes) && <NotesPanel id={application.applicant.id} />}
              </>
            }
          >
            <Section title="Answers">
              <Answers application={application} />
            </Section>
            {application.documents.length > 0 && <Documents documents={application.documents} />}
            {application.submittedAt ? (
              <Section title="Declaration made">
                <Card>
                  <Text selectable>{application.declaration}</Text>
                </Card>
              </Section>
            ) : null}
          </WithAside>
        )}
      </QueryView>
    </Screen>
  );
}

function Applicant({ application }: { application: Review }) {
  const { path, can } = useCommunity();
  const { applicant, contact, submittedAt, createdAt } = application;
  return (
    <Card>
      <Row gap={16}>
        <Avatar name={applicant.name} picture={applicant.photo} size={64} />
        <Column grow gap={4}>
          <Text variant="heading" level={2}>
            {applicant.name}
          </Text>
          <StatusPill {...statusInQueue(application)} />
        </Column>
        {can(members.get) && (
          <Button kind="quiet" label="Their record" href={path('admin', 'members', applicant.id)} />
        )}
      </Row>
      <Details
        items={[
          { label: submittedAt ? 'Sent' : 'Begun', value: formatInstant(submittedAt ?? createdAt) },
          { label: 'E-mail', value: contact?.email },
          { label: 'Phone', value: contact?.phone },
          { label: 'Address', value: contact?.address, fullWidth: true },
        ]}
      />
    </Card>
  );
}

function Documents({ documents }: Pick<Review, 'documents'>) {
  return (
    <Section title="Documents">
      {documents.map(({ id, label, file }) =>
        file ? (
          <DocumentViewer key={id} title={label} file={file} />
        ) : (
          <RowsCard key={id}>
            <ListRow icon={FileX} title={label} subtitle="Not uploaded" />
          </RowsCard>
        ),
      )}
    </Section>
  );
}
