import { roll, type RollView, type SavedList } from '@rollbook/contract/roll';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useForm, useRead, useWrite } from '@/platform/api';
import { ConfirmButton, Field, Form, ListRow, RowsCard, SheetButton, Text } from '@/ui';
import { spellView, type ViewState } from './use-roll-view';

/** The named lists, and the one that is on screen, if any is. */
export function useSavedLists(view: RollView) {
  const lists = useRead(roll.lists, {}).data?.items ?? [];
  return { lists, current: lists.find((list) => spellView(list.view) === spellView(view)) };
}

export function ListsButton({ view, show, isFiltered, columns }: ViewState & { columns: string }) {
  const { lists, current } = useSavedLists(view);
  return (
    <SheetButton kind="quiet" icon={Bookmark} label="Lists">
      {(close) => {
        function open(saved: RollView) {
          show(saved);
          close();
        }
        return (
          <>
            {lists.length > 0 && (
              <RowsCard>
                {lists.map((list) => (
                  <ListRow
                    key={list.id}
                    title={list.name}
                    selected={list === current}
                    onPress={() => open(list.view)}
                    actions={<DeleteButton {...list} />}
                  />
                ))}
              </RowsCard>
            )}
            {isFiltered && !current ? (
              <SaveForm view={{ ...view, columns }} lists={lists} onSaved={open} />
            ) : (
              <Text color="muted">
                To make a list, filter the members and save the result here under a name.
              </Text>
            )}
          </>
        );
      }}
    </SheetButton>
  );
}

function SaveForm({
  view,
  lists,
  onSaved,
}: {
  view: RollView;
  lists: SavedList[];
  onSaved: (view: RollView) => void;
}) {
  const form = useForm(roll.saveList, {
    initial: { view },
    done: 'The list is saved.',
    onDone: () => onSaved(view),
  });
  const name = form.field('name');
  const replaced = form.field('replacesId');
  return (
    <Form form={form} submitLabel={replaced.value ? 'Replace that list' : 'Save list'}>
      <Field
        label="Save this filter as"
        hint="It keeps the order and columns too, and always shows who matches on the day."
        {...name}
        onChange={(typed) => {
          name.onChange(typed);
          replaced.onChange(lists.find((list) => list.name === typed.trim())?.id ?? null);
        }}
      />
    </Form>
  );
}

function DeleteButton({ id, name }: SavedList) {
  const { run: remove, ...removing } = useWrite(roll.deleteList);
  return (
    <ConfirmButton
      kind="quiet"
      label="Delete"
      aria-label={`Delete ${name}`}
      question={{
        title: `Delete ${name}?`,
        text: 'The list goes for the whole office. The people on it are not changed.',
      }}
      {...removing}
      onPress={() => remove({ id })}
    />
  );
}
