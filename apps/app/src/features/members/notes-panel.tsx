import { members } from '@rollbook/contract/members';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useList } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Card,
  Column,
  dotted,
  Field,
  Form,
  formatInstant,
  QueryView,
  Section,
  SheetButton,
  ShowMore,
  Skeleton,
  Text,
} from '@/ui';

export function NotesPanel({ id }: { id: string }) {
  const notes = useList(members.notes, { id, limit: 10 });
  if (useCommunity().membership?.id === id) return null;
  return (
    <Section
      title="Notes"
      action={
        <SheetButton kind="quiet" icon={Plus} label="Add a note">
          {(close) => <NoteForm id={id} close={close} />}
        </SheetButton>
      }
    >
      <Card>
        <QueryView
          query={notes}
          skeleton={<Skeleton blocks={[24]} />}
          empty={<Text color="muted">No notes yet. Only the office sees them.</Text>}
        >
          {(items) =>
            items.map((note) => (
              <Column key={note.id}>
                <Text selectable>{note.text}</Text>
                <Text variant="small" color="muted">
                  {dotted(note.author, formatInstant(note.at))}
                </Text>
              </Column>
            ))
          }
        </QueryView>
        <ShowMore list={notes} />
      </Card>
    </Section>
  );
}

function NoteForm({ id, close }: { id: string; close: () => void }) {
  const form = useForm(members.addNote, { initial: { id }, onDone: close });
  return (
    <Form form={form} submitLabel="Save note">
      <Field
        label="Note"
        kind="multiline"
        autoFocus
        hint="The person it is about never sees it."
        {...form.field('text')}
      />
    </Form>
  );
}
