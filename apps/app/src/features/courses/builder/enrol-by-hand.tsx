import type { Person } from '@rollbook/contract/members';
import { teaching } from '@rollbook/contract/teaching';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { personOption } from '@/features/members/words';
import { useForm, useList } from '@/platform/api';
import {
  CheckboxGroup,
  Form,
  formatCount,
  Labelled,
  RemovableChip,
  Row,
  SearchField,
  SheetButton,
  Text,
  toast,
} from '@/ui';

export function EnrolByHand({ courseId }: { courseId: string }) {
  return (
    <SheetButton label="Enrol members" icon={UserPlus}>
      {(close) => <Chooser courseId={courseId} close={close} />}
    </SheetButton>
  );
}

function Chooser({ courseId, close }: { courseId: string; close: () => void }) {
  const [q, setQ] = useState('');
  const [chosen, setChosen] = useState<Person[]>([]);
  const found = useList(teaching.candidates, { q, limit: 8 }, { enabled: q !== '' }).data;
  const form = useForm(teaching.enrol, {
    initial: { courseId, membershipIds: [] },
    keepDraft: false,
    onDone({ enrolled }) {
      toast(enrolled > 0 ? `${formatCount(enrolled, 'member')} enrolled.` : 'They were enrolled already.');
      close();
    },
  });
  const { error, ...ids } = form.field('membershipIds');

  function choose(wanted: string[]) {
    ids.onChange(wanted);
    setChosen(wanted.flatMap((id) => [...chosen, ...(found ?? [])].find((person) => person.id === id) ?? []));
  }

  return (
    <Form form={form} submitLabel="Enrol">
      <Labelled
        label="Members"
        hideLabel
        error={error}
        hint="They pay nothing, and accept the terms when they first open it."
      >
        <SearchField label="Find a member" value={q} onChange={setQ} />
      </Labelled>
      {chosen.length > 0 && (
        <Row wrap gap={8}>
          {chosen.map(({ id, name }) => (
            <RemovableChip
              key={id}
              label={name}
              onRemove={() => choose(ids.value.filter((other) => other !== id))}
            />
          ))}
        </Row>
      )}
      {found?.length === 0 && <Text color="muted">No current member has that name.</Text>}
      {q !== '' && found && found.length > 0 && (
        <CheckboxGroup
          label="Members found"
          hideLabel
          options={found.map(personOption)}
          value={ids.value}
          onChange={choose}
        />
      )}
    </Form>
  );
}
