import type { LiveClass } from '@rollbook/contract/courses';
import { teaching } from '@rollbook/contract/teaching';
import { DateTime } from 'luxon';
import { useForm } from '@/platform/api';
import { Columns, Field, Form, Text } from '@/ui';
import { InstantField } from '@/ui/forms/instant-field';

const USUAL_LENGTH_MS = 3600_000;

export function ClassForm({
  courseId,
  liveClass,
  close,
}: {
  courseId: string;
  liveClass?: LiveClass;
  close: () => void;
}) {
  const { id, title, startsAt, endsAt, joinUrl } = liveClass ?? {};
  const form = useForm(liveClass ? teaching.updateClass : teaching.addClass, {
    initial: { courseId, id, title, startsAt, endsAt, joinUrl },
    onDone: close,
  });
  const [start, end] = [form.field('startsAt'), form.field('endsAt')];

  /** The end follows the start, as in a calendar. */
  function move(to: string | null) {
    const length = Date.parse(end.value) - Date.parse(start.value);
    start.onChange(to ?? '');
    if (to) end.onChange(new Date(Date.parse(to) + (length > 0 ? length : USUAL_LENGTH_MS)).toISOString());
  }

  return (
    <Form form={form} submitLabel={liveClass ? 'Save' : 'Schedule'}>
      <Field label="Title" autoFocus {...form.field('title')} />
      <Columns minWidth={220}>
        <InstantField label="Starts" {...start} onChange={move} />
        <InstantField label="Ends" {...end} onChange={(to) => end.onChange(to ?? '')} />
      </Columns>
      <Text variant="small" color="muted">
        {`In your time (${DateTime.local().zoneName.replaceAll('_', ' ')}). Each learner sees their own.`}
      </Text>
      <Field
        label="Join link"
        kind="url"
        hint="From Zoom, Teams, Meet or any other service."
        {...form.field('joinUrl')}
      />
    </Form>
  );
}
