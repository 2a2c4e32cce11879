import { activities, type LogEntry, type OwnWork } from '@rollbook/contract/activities';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import { DateTime } from 'luxon';
import { FilesField, useUploads } from '@/features/courses/attachments';
import { useDownload, useForm } from '@/platform/api';
import { ConfirmWrite } from '@/platform/confirm-write';
import {
  Button,
  Card,
  Columns,
  DateField,
  DecimalField,
  Field,
  Form,
  formatCount,
  Progress,
  Row,
  Section,
  SheetButton,
  Text,
} from '@/ui';
import { Entries, hoursIn } from './entries';

export function LogBook({ work: { activity, entries, can } }: { work: OwnWork }) {
  const { id: activityId, hoursNeeded } = activity;
  const hours = hoursIn(entries);
  const downloading = useDownload(activities.logBook, { activityId }, 'Log book.pdf');

  const actionsOf = (entry: LogEntry) =>
    can.work &&
    entry.review !== 'signed' && (
      <>
        <SheetButton label="Edit" title="Edit the entry">
          {(close) => <EntryForm {...{ activityId, entry, close }} />}
        </SheetButton>
        <SheetButton kind="quiet" label="Delete" title="Delete the entry">
          {(close) => (
            <ConfirmWrite
              operation={activities.removeEntry}
              args={{ activityId, id: entry.id }}
              text="This cannot be undone."
              label="Delete"
              close={close}
            />
          )}
        </SheetButton>
      </>
    );

  return (
    <Section title="Entries">
      <Card gap={12}>
        <Text variant="heading">
          {hoursNeeded > 0
            ? `${hours.toLocaleString()} of ${formatCount(hoursNeeded, 'hour')}`
            : formatCount(hours, 'hour')}
        </Text>
        {hoursNeeded > 0 && <Progress label="Hours logged" share={Math.min(1, hours / hoursNeeded)} />}
        {can.work && (
          <Text variant="small" color="muted">
            Each entry is saved as you add it. The faculty see them once you submit.
          </Text>
        )}
        <Row gap={8} wrap align="flex-start">
          {can.work && (
            <SheetButton label="Add an entry" icon={Plus}>
              {(close) => <EntryForm {...{ activityId, close }} />}
            </SheetButton>
          )}
          {entries.length > 0 && <Button label="Download PDF" icon={Download} {...downloading} />}
        </Row>
      </Card>
      {entries.length > 0 && <Entries {...{ entries, actionsOf }} />}
    </Section>
  );
}

function EntryForm({
  activityId,
  entry,
  close,
}: {
  activityId: string;
  entry?: LogEntry;
  close: () => void;
}) {
  const { id, day = DateTime.local().toISODate(), hours, text, files } = entry ?? {};
  const form = useForm(entry ? activities.updateEntry : activities.addEntry, {
    initial: { activityId, id, day, hours, text, files },
    refreshes: [activities.get],
    onDone: close,
  });
  const uploads = useUploads(form.field('files'));
  return (
    <Form form={{ ...form, busy: form.busy || uploads.busy }} submitLabel="Save">
      <Columns minWidth={140}>
        <DateField label="Day" {...form.field('day')} />
        <DecimalField label="Time" unit="hours" {...form.field('hours')} />
      </Columns>
      <Field label="What you did" kind="multiline" {...form.field('text')} />
      <FilesField {...uploads} />
    </Form>
  );
}
