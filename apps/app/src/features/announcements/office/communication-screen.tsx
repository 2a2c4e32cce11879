import {
  communications,
  COMMUNICATIONS_TOPIC,
  type CommunicationDetails,
} from '@rollbook/contract/announcements';
import { CHANNELS } from '@rollbook/contract/channels';
import { useLocalSearchParams } from 'expo-router';
import { formatPeople } from '@/features/members/words';
import { useLive, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Banner,
  Card,
  ConfirmButton,
  Details,
  formatInstant,
  goBack,
  QueryView,
  Row,
  Screen,
  Section,
  Skeleton,
  StatusPill,
} from '@/ui';
import { Contents, RENEW_FILES } from '../contents';
import { Composer } from './composer';
import { Deliveries } from './deliveries';
import { STATUSES } from './words';

export function CommunicationScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(communications.get, { id }, RENEW_FILES);
  const back = useCommunity().path('admin', 'communications');
  useLive(COMMUNICATIONS_TOPIC, [communications.get, communications.deliveries]);
  return (
    <Screen title={query.data?.title ?? 'Announcement'} width="page" back={back} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<Skeleton blocks={[80, 320]} />}>
        {(item) => (
          <>
            {item.problem ? <Banner tone="bad" title="It did not go out" text={item.problem} /> : null}
            {item.can.edit ? (
              <Composer draft={item}>
                <DeleteButton id={id} back={back} />
              </Composer>
            ) : (
              <Report item={item} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Report({ item }: { item: CommunicationDetails }) {
  const { status, sentAt, sendAt, channels, preview } = item;
  const at = sentAt ?? sendAt;
  return (
    <>
      <Card>
        <Details
          items={[
            { label: 'Status', value: <StatusPill {...STATUSES[status]} /> },
            { label: 'When', value: at && formatInstant(at) },
            { label: 'Audience', value: item.audienceName },
            { label: 'In the app for', value: sentAt && formatPeople(item.recipients) },
            {
              label: 'Channels',
              value: sentAt ? null : channels.map((one) => CHANNELS[one].label).join(', '),
            },
            { label: 'From', value: item.author },
          ]}
        />
        {item.can.cancel && <CancelButton {...item} />}
      </Card>
      {sentAt ? <Deliveries {...item} /> : null}
      <Section title="Message">
        <Contents content={preview.content} attachments={item.attachments} />
      </Section>
    </>
  );
}

const UNSCHEDULE = {
  label: 'Cancel sending',
  question: { title: 'Cancel sending?', text: 'It becomes a draft again, which you can change and send.' },
};
const STOP = {
  label: 'Stop sending',
  question: {
    title: 'Stop sending?',
    text: 'What has gone out cannot be called back, and it stays in the app.',
  },
};

function CancelButton({ id, status }: CommunicationDetails) {
  const { run, ...state } = useWrite(communications.cancel);
  return (
    <Row>
      <ConfirmButton
        kind="danger"
        {...(status === 'scheduled' ? UNSCHEDULE : STOP)}
        {...state}
        onPress={() => run({ id })}
      />
    </Row>
  );
}

function DeleteButton({ id, back }: { id: string; back: string }) {
  const { run, ...state } = useWrite(communications.remove, {
    refreshes: [communications.list],
    onDone: () => goBack(back),
  });
  const question = { title: 'Delete this draft?', text: 'Its text and its files are lost.' };
  return (
    <ConfirmButton
      kind="quiet"
      label="Delete draft"
      question={question}
      {...state}
      onPress={() => run({ id })}
    />
  );
}
