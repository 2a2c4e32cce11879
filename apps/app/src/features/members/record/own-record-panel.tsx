import { memberTopics } from '@rollbook/contract/members';
import { records, type OwnRecord } from '@rollbook/contract/records';
import Pencil from 'lucide-react-native/icons/pencil';
import { useForm, useLive, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Card, QueryView, Section, SheetButton, Skeleton, Text } from '@/ui';
import { ContactFields, RecordDetails } from './contact';
import { editOf, RecordEditForm } from './record-edit';

/** What the office keeps about the user, with a way to correct their contact details. */
export function OwnRecordPanel() {
  const { membership } = useCommunity();
  const query = useRead(records.mine, {});
  const { data: record } = query;
  useLive(membership && memberTopics.member(membership.id), [records.mine]);
  return (
    <Section
      title="My record"
      action={
        record && (
          <SheetButton kind="quiet" icon={Pencil} label="Edit contact details">
            {(close) => <ContactForm record={record} close={close} />}
          </SheetButton>
        )
      }
    >
      <Card>
        <QueryView query={query} skeleton={<Skeleton blocks={[120]} />}>
          {(loaded) => <RecordDetails record={loaded} />}
        </QueryView>
        <Text variant="small" color="muted">
          Only you and the office see this. Ask the office to change anything but your contact details.
        </Text>
      </Card>
    </Section>
  );
}

function ContactForm({ record, close }: { record: OwnRecord; close: () => void }) {
  const form = useForm(records.correctMine, { initial: {}, done: 'Your details are saved.', onDone: close });
  const edit = editOf(form, record);
  return (
    <RecordEditForm edit={edit}>
      <ContactFields areOwn bind={(name) => edit.over(form.field(name), record[name] ?? '', record[name])} />
    </RecordEditForm>
  );
}
