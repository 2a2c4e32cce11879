import { roll, type RollChoices } from '@rollbook/contract/roll';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { useForm, useRead } from '@/platform/api';
import { Form, Select, Text } from '@/ui';
import { ChapterSelect } from '../chapter-select';
import { FieldInput } from '../field-input';
import { formatPeople } from '../words';
import { BulkButton, type Selected } from './bulk-button';

export function RecordActions(selected: Selected) {
  const choices = useRead(roll.choices, {}).data;
  if (!choices) return null;
  return (
    <>
      {choices.chapters.length > 0 && (
        <BulkButton label="Assign a chapter" icon={MapPin} count={selected.count}>
          <AssignChapterForm {...selected} choices={choices} />
        </BulkButton>
      )}
      {choices.fields.length > 0 && (
        <BulkButton label="Fill a field" icon={Pencil} count={selected.count}>
          <FillFieldForm {...selected} choices={choices} />
        </BulkButton>
      )}
    </>
  );
}

type FormProps = Selected & { choices: RollChoices };

function AssignChapterForm({ selection, count, clear, choices }: FormProps) {
  const form = useForm(roll.assignChapter, { initial: { selection }, keepDraft: false, onDone: clear });
  return (
    <Form form={form} submitLabel={`Assign ${formatPeople(count)}`}>
      <ChapterSelect
        label="Chapter"
        hint="It replaces the chapter they are in now."
        choices={choices}
        {...form.field('chapterId')}
      />
    </Form>
  );
}

function FillFieldForm({ selection, count, clear, choices: { fields } }: FormProps) {
  const form = useForm(roll.fillField, { initial: { selection, value: '' }, onDone: clear });
  const [fieldId, value] = [form.field('fieldId'), form.field('value')] as const;
  const field = fields.find(({ id }) => id === fieldId.value);
  return (
    <Form
      form={form}
      submitLabel={`${field && String(value.value).trim() === '' ? 'Empty it' : 'Fill it'} for ${formatPeople(count)}`}
    >
      <Select
        label="Field"
        options={fields.map(({ id, label }) => ({ value: id, label }))}
        {...fieldId}
        onChange={(id) => {
          fieldId.onChange(id);
          value.onChange('');
        }}
      />
      {field && <FieldInput field={field} {...value} />}
      <Text variant="small" color="muted">
        It replaces what the field holds now. Each person’s activity log keeps the old value.
      </Text>
    </Form>
  );
}
