import { door, doorTopic, type DoorAnswer } from '@rollbook/contract/door';
import type { DoorEvent } from '@rollbook/contract/event-summary';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { describePerson } from '@/features/members/words';
import { useForm, useList, useLive } from '@/platform/api';
import { Camera } from '@/platform/device/camera';
import {
  Card,
  Column,
  EmptyState,
  Field,
  Form,
  ListRow,
  Progress,
  RowsCard,
  SearchField,
  SheetButton,
  ShowMore,
  StatusPill,
  Text,
  useWidth,
  WithAside,
} from '@/ui';
import { statusOf } from '../words';
import { useDoor } from './use-door';
import { Verdict, WalkInPrice } from './verdict';

export function EventDoor({ event }: { event: DoorEvent }) {
  const { id, checkedInCount, registeredCount, speakerCount } = event;
  const keeper = useDoor(id);
  const cameraHeight = useWidth() === 'narrow' ? 180 : 260;
  const expected = registeredCount + speakerCount;
  useLive(doorTopic(id), [door.events]);
  if (keeper.isOffline) {
    return (
      <Card>
        <EmptyState
          icon={CloudOff}
          title="Scanning needs a connection"
          text="The door comes back by itself."
        />
      </Card>
    );
  }
  const byName = (
    <Column gap={12}>
      <NameSearch id={id} onChoose={keeper.check} />
      <SheetButton label="Admit a guest" icon={UserPlus}>
        {(close) => (
          <WalkInForm
            event={event}
            onDone={(answer) => {
              close();
              keeper.show(answer);
            }}
          />
        )}
      </SheetButton>
    </Column>
  );
  return (
    <WithAside aside={byName}>
      <Column gap={12}>
        <Column gap={4}>
          <Text weight="semibold">{`${checkedInCount} of ${expected} in`}</Text>
          <Progress label="Checked in, at all doors" share={expected > 0 ? checkedInCount / expected : 0} />
        </Column>
        <Camera height={cameraHeight} onCode={keeper.seeCode} />
        <Column role="status" aria-label="Result">
          <Verdict keeper={keeper} />
        </Column>
      </Column>
    </WithAside>
  );
}

function NameSearch({ id, onChoose }: { id: string; onChoose: (membershipId: string) => void }) {
  const [q, setQ] = useState('');
  const list = useList(door.find, { id, q, limit: 8 }, { enabled: q !== '', save: false });
  const found = q === '' ? undefined : list.data;
  return (
    <>
      <SearchField label="Search by name" value={q} onChange={setQ} />
      {found?.length === 0 && <Text color="muted">No attendee or current member has that name.</Text>}
      {found && found.length > 0 && (
        <>
          <RowsCard>
            {found.map(({ status, checkedInAt, ...person }) => (
              <ListRow
                key={person.id}
                person={person}
                subtitle={describePerson(person)}
                trailing={status && <StatusPill {...statusOf({ status, checkedInAt })} />}
                onPress={() => {
                  setQ('');
                  onChoose(person.id);
                }}
              />
            ))}
          </RowsCard>
          <ShowMore list={list} />
        </>
      )}
    </>
  );
}

function WalkInForm({ event, onDone }: { event: DoorEvent; onDone: (answer: DoorAnswer) => void }) {
  const form = useForm(door.admit, { initial: { id: event.id }, keepDraft: false, onDone });
  return (
    <Form form={form} submitLabel="Admit">
      <Field label="Full name" autoFocus {...form.field('name')} />
      <Field
        label="E-mail address"
        kind="email"
        optional
        hint="Any bill, and their certificate, go there."
        {...form.field('email')}
      />
      <WalkInPrice {...event.guestTicket} />
    </Form>
  );
}
