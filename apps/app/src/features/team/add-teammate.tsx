import { members } from '@rollbook/contract/members';
import type { Named } from '@rollbook/contract/schemas';
import { team } from '@rollbook/contract/team';
import { useState } from 'react';
import { AccountPanel } from '@/features/invitations/account-panel';
import { useForm, useList } from '@/platform/api';
import {
  Button,
  Columns,
  dotted,
  Field,
  Form,
  ListRow,
  QueryView,
  RowsCard,
  SearchField,
  ShowMore,
  Text,
} from '@/ui';
import { PositionFields } from './position-fields';

export function InviteForm({ close }: { close: () => void }) {
  const [invited, setInvited] = useState<Named>();
  const form = useForm(team.invite, {
    initial: { role: 'staff', duties: [] },
    onDone: ({ id }, { name }) => setInvited({ id, name }),
  });
  if (invited) {
    return (
      <>
        <Text>{`${invited.name} is invited.`}</Text>
        <AccountPanel person={invited} />
        <Button kind="primary" label="Done" onPress={close} />
      </>
    );
  }
  return (
    <Form form={form} submitLabel="Invite">
      <Columns>
        <Field label="Full name" kind="name" autoComplete="off" autoFocus {...form.field('name')} />
        <Field label="E-mail address" kind="email" autoComplete="off" {...form.field('email')} />
      </Columns>
      <PositionFields role={form.field('role')} duties={form.field('duties')} />
    </Form>
  );
}

export function RollSearch({ onChosen }: { onChosen: (person: Named) => void }) {
  const [q, setQ] = useState('');
  const found = useList(members.list, { q, limit: 6 });
  return (
    <>
      <SearchField label="Search by name, number or e-mail" value={q} onChange={setQ} />
      <QueryView query={found} empty={<Text color="muted">Nobody matches. Try fewer words.</Text>}>
        {(people) => (
          <RowsCard>
            {people.map((person) => (
              <ListRow
                key={person.id}
                person={person}
                subtitle={dotted(person.number, person.email)}
                onPress={() => onChosen(person)}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
      <ShowMore list={found} />
    </>
  );
}
