import { valueInWords } from '@rollbook/contract/fields';
import { records, type MemberRecord } from '@rollbook/contract/records';
import { roll, type RollChoices } from '@rollbook/contract/roll';
import Pencil from 'lucide-react-native/icons/pencil';
import { useForm, useRead } from '@/platform/api';
import {
  Card,
  Columns,
  DateField,
  Field,
  formatDay,
  namedOptions,
  QueryView,
  Section,
  Select,
  SheetButton,
} from '@/ui';
import { ChapterSelect } from '../chapter-select';
import { FieldInput } from '../field-input';
import { ContactFields, RecordDetails } from './contact';
import { editOf, RecordEditForm } from './record-edit';

export function DetailsPanel({ record }: { record: MemberRecord }) {
  const query = useRead(roll.choices, {});
  return (
    <Section
      title="Details"
      action={
        record.can.edit && (
          <SheetButton kind="quiet" icon={Pencil} label="Edit details">
            {(close) => (
              <QueryView query={query}>
                {(choices) => <DetailsForm {...{ record, choices, close }} />}
              </QueryView>
            )}
          </SheetButton>
        )
      }
    >
      <Card>
        <RecordDetails record={record} />
      </Card>
    </Section>
  );
}

function DetailsForm({
  record,
  choices,
  close,
}: {
  record: MemberRecord;
  choices: RollChoices;
  close: () => void;
}) {
  const form = useForm(records.update, {
    initial: { id: record.id },
    done: 'The record is saved.',
    onDone: close,
  });
  const edit = editOf(form, record);
  const text = (name: 'name' | 'number' | 'email' | 'phone' | 'address') =>
    edit.over(form.field(name), record[name] ?? '', record[name]);
  const { joinedOn, values } = record;
  return (
    <RecordEditForm edit={edit}>
      <Field label="Full name" kind="name" autoComplete="off" {...text('name')} />
      <ContactFields bind={text} />
      {record.can.changeStanding && (
        <>
          <Columns minWidth={150}>
            <Field label="Number" kind="verbatim" {...text('number')} />
            <DateField
              label="Member since"
              {...edit.over(form.field('joinedOn'), joinedOn ?? '', joinedOn && formatDay(joinedOn))}
            />
          </Columns>
          <Select
            label="Category"
            hint="Their term keeps its dates."
            options={namedOptions(choices.categories)}
            {...edit.over(form.field('categoryId'), record.categoryId ?? '', record.category)}
          />
        </>
      )}
      {choices.chapters.length > 0 && (
        <ChapterSelect
          label="Chapter"
          choices={choices}
          {...edit.over(form.field('chapterId'), record.chapterId, record.chapter)}
        />
      )}
      {record.fields.map((field) => (
        <FieldInput
          key={field.id}
          field={field}
          {...edit.over(
            form.field(`values.${field.id}`),
            values[field.id] ?? '',
            valueInWords(field, values, formatDay),
          )}
        />
      ))}
    </RecordEditForm>
  );
}
