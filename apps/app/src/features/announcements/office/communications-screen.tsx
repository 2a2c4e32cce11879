import {
  CommunicationFilter,
  communications,
  COMMUNICATIONS_TOPIC,
  type Communication,
} from '@rollbook/contract/announcements';
import { CHANNELS } from '@rollbook/contract/channels';
import { router } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useList, useLive } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { useAddressState } from '@/platform/use-address-state';
import {
  dotted,
  EmptyState,
  Field,
  FilterChip,
  Form,
  formatInstant,
  labelledOptions,
  ListRow,
  PagedList,
  Row,
  Screen,
  SheetButton,
  StatusPill,
  Tabs,
  Text,
  Toolbar,
} from '@/ui';
import { describeCounts, STATUSES } from './words';

const BOXES = {
  sent: { label: 'Sent', empty: 'Nothing has been sent' },
  scheduled: { label: 'Scheduled', empty: 'Nothing is scheduled' },
  draft: { label: 'Drafts', empty: 'No drafts' },
};

export function CommunicationsScreen() {
  const [filter, setFilter] = useAddressState(CommunicationFilter);
  useLive(COMMUNICATIONS_TOPIC, [communications.list]);
  return (
    <Screen
      title="Communications"
      width="page"
      fill
      back={useBackTo('admin')}
      actions={
        useCommunity().can(communications.create) && (
          <SheetButton kind="primary" icon={Plus} label="New announcement">
            {(close) => <NewAnnouncement close={close} />}
          </SheetButton>
        )
      }
    >
      <Tabs tabs={labelledOptions(BOXES)} value={filter.box} onChange={(box) => setFilter({ box })} />
      <Toolbar>
        <FilterChip
          label="Channel"
          options={labelledOptions(CHANNELS)}
          value={filter.channel}
          onChange={(channel) => setFilter({ channel })}
        />
      </Toolbar>
      <PagedList
        list={useList(communications.list, filter)}
        renderItem={(item) => <CommunicationRow {...item} />}
        empty={
          <EmptyState
            icon={Megaphone}
            title={BOXES[filter.box].empty}
            text={
              filter.channel
                ? 'Try another channel.'
                : 'An announcement reaches members by push, e-mail or messaging.'
            }
          />
        }
      />
    </Screen>
  );
}

function CommunicationRow({
  id,
  title,
  status,
  audienceName,
  author,
  sendAt,
  sentAt,
  byChannel,
}: Communication) {
  const at = sentAt ?? sendAt;
  return (
    <ListRow
      href={useCommunity().path('admin', 'communications', id)}
      title={title}
      subtitle={dotted(at && formatInstant(at), audienceName, author)}
      trailing={<StatusPill {...STATUSES[status]} />}
    >
      <Row wrap style={{ columnGap: 16 }}>
        {byChannel.map(({ channel, counts }) => (
          <Text key={channel} variant="small" color={counts.failed > 0 ? 'bad' : 'text'}>
            <Text weight="medium">{CHANNELS[channel].label}</Text> {describeCounts(counts)}
          </Text>
        ))}
      </Row>
    </ListRow>
  );
}

function NewAnnouncement({ close }: { close: () => void }) {
  const { path } = useCommunity();
  const form = useForm(communications.create, {
    initial: {},
    keepDraft: false,
    onDone({ id }) {
      close();
      router.push(path('admin', 'communications', id));
    },
  });
  return (
    <Form form={form} submitLabel="Start writing">
      <Field label="Subject" autoFocus {...form.field('title')} />
    </Form>
  );
}
