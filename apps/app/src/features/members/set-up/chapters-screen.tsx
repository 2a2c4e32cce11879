import { chapters } from '@rollbook/contract/chapters';
import type { Output } from '@rollbook/contract/operation';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { refresh, useForm, useRead, useWrite } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import {
  Confirm,
  EmptyState,
  Field,
  Form,
  IconButton,
  ListRow,
  QueryView,
  RowsCard,
  Screen,
  Sheet,
  SheetButton,
  Text,
} from '@/ui';
import { BulkProgress } from '../bulk/bulk-progress';
import { ChapterSelect } from '../chapter-select';
import { formatPeople } from '../words';

type Chapter = Output<typeof chapters.sizes>['items'][number];

export function ChaptersScreen() {
  const query = useRead(chapters.sizes, {});
  return (
    <Screen
      title="Chapters"
      back={useBackTo('admin')}
      onRefresh={refresh}
      actions={
        query.data && (
          <SheetButton kind="primary" icon={Plus} label="New chapter">
            {(close) => <NewChapterForm close={close} />}
          </SheetButton>
        )
      }
    >
      <BulkProgress />
      <QueryView
        query={query}
        empty={
          <EmptyState
            icon={MapPin}
            title="No chapters yet"
            text="Add one for each region or branch. Each can have officers who see only its people."
          />
        }
      >
        {({ items: all }) => (
          <RowsCard>
            {all.map((chapter) => (
              <ChapterRow key={chapter.id} chapter={chapter} all={all} />
            ))}
          </RowsCard>
        )}
      </QueryView>
    </Screen>
  );
}

function ChapterRow({ chapter, all }: { chapter: Chapter; all: Chapter[] }) {
  const { id, name, people } = chapter;
  const { path } = useCommunity();
  const [doing, setDoing] = useState<'rename' | 'delete' | 'merge'>();
  const { run: remove } = useWrite(chapters.remove, { done: `${name} is deleted.` });
  const close = () => setDoing(undefined);
  return (
    <>
      <ListRow
        title={name}
        subtitle={formatPeople(people)}
        href={`${path('admin', 'members')}?chapterId=${id}`}
        actions={
          <>
            <IconButton label={`Rename ${name}`} icon={Pencil} onPress={() => setDoing('rename')} />
            <IconButton
              label={`Delete ${name}`}
              icon={Trash}
              onPress={() => setDoing(people > 0 ? 'merge' : 'delete')}
            />
          </>
        }
      />
      {doing === 'rename' && <RenameSheet chapter={chapter} close={close} />}
      {doing === 'merge' && (
        <MergeSheet chapter={chapter} others={all.filter((other) => other !== chapter)} close={close} />
      )}
      {doing === 'delete' && (
        <Confirm
          dangerous
          title={`Delete ${name}?`}
          text="Nobody is in it."
          label="Delete chapter"
          onConfirm={() => remove({ id })}
          onClose={close}
        />
      )}
    </>
  );
}

function NewChapterForm({ close }: { close: () => void }) {
  const form = useForm(chapters.create, { initial: {}, onDone: close });
  return (
    <Form form={form} submitLabel="Add chapter">
      <Field label="Name" autoFocus {...form.field('name')} />
    </Form>
  );
}

function RenameSheet({ chapter: { id, name }, close }: { chapter: Chapter; close: () => void }) {
  const form = useForm(chapters.rename, { initial: { id, name }, onDone: close });
  return (
    <Sheet title="Rename this chapter" onClose={close}>
      <Form form={form} submitLabel="Save">
        <Field label="Name" autoFocus {...form.field('name')} />
      </Form>
    </Sheet>
  );
}

function MergeSheet({
  chapter: { id, name, people },
  others,
  close,
}: {
  chapter: Chapter;
  others: Chapter[];
  close: () => void;
}) {
  const form = useForm(chapters.merge, { initial: { id }, keepDraft: false, onDone: close });
  return (
    <Sheet title={`Delete ${name}?`} onClose={close}>
      <Form
        form={form}
        submitLabel="Move them and delete it"
        submitKind="solidDanger"
        secondary={{ label: 'Cancel', onPress: close }}
      >
        <Text>{`${name} has ${formatPeople(people)} in it. Choose where they go.`}</Text>
        <ChapterSelect
          label="Move them to"
          choices={{ chapters: others, can: { chooseNoChapter: true } }}
          {...form.field('intoId')}
        />
      </Form>
    </Sheet>
  );
}
