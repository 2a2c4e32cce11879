import { records } from '@rollbook/contract/records';
import { roll, type RollChoices } from '@rollbook/contract/roll';
import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useForm, useRead } from '@/platform/api';
import { failedWith } from '@/platform/api/http';
import { useCommunity } from '@/platform/community';
import {
  Button,
  Card,
  dotted,
  Field,
  Form,
  ListRow,
  QueryView,
  RadioGroup,
  RowsCard,
  Screen,
  Sheet,
  StatusPill,
  Text,
} from '@/ui';
import { ChapterSelect } from '../chapter-select';
import { FieldInput } from '../field-input';
import { statusOf } from '../words';
import { AdmissionFields, usualAdmission } from './admission-fields';
import { ContactFields } from './contact';

const KINDS = [
  { value: 'member', label: 'Member', hint: 'Goes on the roll, with a number and a term.' },
  { value: 'guest', label: 'Guest', hint: 'A speaker, a visitor or a contact. You can admit them later.' },
];

export function AddPersonScreen() {
  const { path } = useCommunity();
  return (
    <Screen title="Add a person" back={path('admin', 'members')}>
      <QueryView query={useRead(roll.choices, {})}>
        {(choices) => <AddPersonForm choices={choices} />}
      </QueryView>
    </Screen>
  );
}

function AddPersonForm({ choices }: { choices: RollChoices }) {
  const { path } = useCommunity();
  const [doubted, setDoubted] = useState<{ name: string; email?: string }>();
  const [isSomeoneElse, setSomeoneElse] = useState(false);
  const isShown = useIsFocused();
  const form = useForm(records.add, {
    initial: {
      admission: usualAdmission(choices),
      chapterId: choices.can.chooseNoChapter ? null : choices.chapters[0]?.id,
    },
    onDone: ({ id }) => router.replace(path('admin', 'members', id)),
    onError(error): void {
      if (!failedWith(error, 'conflict') || isDoubted) return;
      setDoubted({ name, email });
      setSomeoneElse(false);
    },
  });
  const { name, email, admission } = form.values;
  const isDoubted = doubted !== undefined && doubted.name === name && doubted.email === email;
  const found = useRead(records.lookalikes, doubted ?? { name: '' }, {
    enabled: isDoubted && !form.busy,
    save: false,
  });
  const lookalikes = (isDoubted && found.data?.items) || [];
  function submit(isConfirmed: boolean) {
    setSomeoneElse(isConfirmed);
    form.field('isSomeoneElse').onChange(isConfirmed);
    form.submit();
  }

  return (
    <Form
      form={{ ...form, submit: () => submit(isDoubted && isSomeoneElse) }}
      submitLabel={admission ? 'Add member' : 'Add guest'}
    >
      <Card>
        <Field label="Full name" kind="name" autoComplete="off" autoFocus {...form.field('name')} />
        <ContactFields bind={(part) => form.field(part)} />
        {choices.chapters.length > 0 && (
          <ChapterSelect label="Chapter" choices={choices} {...form.field('chapterId')} />
        )}
      </Card>
      <Card>
        <RadioGroup
          label="Add as"
          options={KINDS}
          value={admission ? 'member' : 'guest'}
          onChange={(kind) =>
            form
              .field('admission')
              .onChange(kind === 'member' ? (admission ?? usualAdmission(choices)) : null)
          }
        />
        {admission && <AdmissionFields form={form} choices={choices} />}
      </Card>
      {choices.fields.length > 0 && (
        <Card>
          {choices.fields.map((field) => (
            <FieldInput
              key={field.id}
              field={admission ? field : { ...field, required: false }}
              {...form.field(`values.${field.id}`)}
            />
          ))}
        </Card>
      )}
      {lookalikes.length > 0 && !isSomeoneElse && isShown && (
        <Sheet title="Already on record" onClose={() => setDoubted(undefined)}>
          <Text>{form.error}</Text>
          <RowsCard>
            {lookalikes.map((person) => (
              <ListRow
                key={person.id}
                href={path('admin', 'members', person.id)}
                person={person}
                subtitle={dotted(person.number, person.chapter, person.email)}
                trailing={<StatusPill {...statusOf(person)} />}
              />
            ))}
          </RowsCard>
          <Button label="This is someone else: add them" onPress={() => submit(true)} />
        </Sheet>
      )}
    </Form>
  );
}
