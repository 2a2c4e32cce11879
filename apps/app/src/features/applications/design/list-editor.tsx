import { applications, type ApplicationForm } from '@rollbook/contract/applications';
import type { Args } from '@rollbook/contract/operation';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useForm, useWrite, type ApiForm } from '@/platform/api';
import {
  Button,
  Card,
  Confirm,
  Form,
  Icon,
  ListRow,
  ReorderButtons,
  RowsCard,
  Section,
  Sheet,
  Text,
} from '@/ui';

export type Design = ApplicationForm & { categoryId: string };
type Part = 'questions' | 'documents' | 'steps';

interface ListEditorProps<P extends Part> {
  design: Design;
  part: P;
  title: string;
  noun: string;
  /** What an empty list means. Left out, the last item cannot be removed. */
  empty?: string;
  blank: () => Design[P][number];
  describe: (item: Design[P][number], at: number) => { title: string; subtitle: string };
  /** The controls for the item at this place in the list. */
  fields: (form: ApiForm<Args<typeof applications.saveForm>>, at: number) => ReactNode;
  children?: ReactNode;
}

/** One of a form's lists. Each item is edited in a sheet, and each change is saved at once. */
export function ListEditor<P extends Part>(props: ListEditorProps<P>) {
  const { design, part, title, noun, empty, blank, describe, children } = props;
  const items: Design[P][number][] = design[part];
  const [editing, setEditing] = useState<number>();
  // The same until it is saved, so that what was typed for it is still there when its sheet opens again.
  const [newItem, setNewItem] = useState(blank);
  const { run: save } = useWrite(applications.saveForm);

  return (
    <Section
      title={title}
      action={
        <Button kind="quiet" icon={Plus} label={`Add a ${noun}`} onPress={() => setEditing(items.length)} />
      }
    >
      {items.length === 0 ? (
        <Card>
          <Text color="muted">{empty}</Text>
        </Card>
      ) : (
        <RowsCard>
          {items.map(describe).map((words, at) => (
            <ListRow
              key={at}
              {...words}
              onPress={() => setEditing(at)}
              trailing={<Icon icon={Pencil} size={16} />}
              actions={
                <ReorderButtons
                  name={words.title}
                  items={items}
                  at={at}
                  onChange={(moved) => save({ categoryId: design.categoryId, [part]: moved })}
                />
              }
            />
          ))}
        </RowsCard>
      )}
      {children}
      {editing !== undefined && (
        <ItemSheet
          {...props}
          at={editing}
          newItem={newItem}
          onSaved={() => setNewItem(blank)}
          close={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}

interface ItemSheetProps<P extends Part> extends ListEditorProps<P> {
  at: number;
  newItem: Design[P][number];
  onSaved: () => void;
  close: () => void;
}

function ItemSheet<P extends Part>({
  design,
  part,
  noun,
  empty,
  fields,
  at,
  newItem,
  onSaved,
  close,
}: ItemSheetProps<P>) {
  const { categoryId } = design;
  const [items] = useState<Design[P][number][]>(design[part]);
  const [isAsking, setAsking] = useState(false);
  const isNew = at === items.length;
  const form = useForm(applications.saveForm, {
    initial: { categoryId, [part]: isNew ? [...items, newItem] : items },
    onDone() {
      onSaved();
      close();
    },
  });
  const { run: save, ...saving } = useWrite(applications.saveForm, { onDone: close });
  const isRemovable = !isNew && (empty !== undefined || items.length > 1);
  return (
    <Sheet title={isNew ? `New ${noun}` : `Edit ${noun}`} onClose={close}>
      <Form
        form={form}
        submitLabel="Save"
        secondary={
          isRemovable
            ? { kind: 'danger', label: 'Remove', ...saving, onPress: () => setAsking(true) }
            : undefined
        }
      >
        {fields(form, at)}
      </Form>
      {isAsking && (
        <Confirm
          dangerous
          title={`Remove this ${noun}?`}
          text="Drafts and new applications will not have it. Those already submitted keep it."
          label="Remove"
          onConfirm={() => save({ categoryId, [part]: items.filter((_, index) => index !== at) })}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
