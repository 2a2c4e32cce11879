import { teaching, type CoursePlan } from '@rollbook/contract/teaching';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useForm, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Button,
  dotted,
  EmptyState,
  Field,
  Form,
  Icon,
  labelledOptions,
  ListRow,
  RadioGroup,
  ReorderButtons,
  Row,
  RowsCard,
  Section,
  SheetButton,
  Text,
} from '@/ui';
import { availableFrom, LESSON_TYPES } from '../words';
import { OpensField } from './opens-field';

export function LessonPlanner({ plan: { id: courseId, lessons, can } }: { plan: CoursePlan }) {
  const { path } = useCommunity();
  const move = useWrite(teaching.moveLesson);
  const restore = useWrite(teaching.restoreLesson, { done: 'The lesson is back.' });
  const listed = lessons.filter(({ removed }) => !removed);
  const putAway = lessons.filter(({ removed }) => removed);

  const rows = listed.map((lesson, index) => {
    const { id, title, type, accessibleFrom, empty } = lesson;
    const reorder = (order: typeof listed) => move.run({ courseId, id, position: order.indexOf(lesson) });
    return (
      <ListRow
        key={id}
        icon={LESSON_TYPES[type].icon}
        title={title}
        subtitle={dotted(LESSON_TYPES[type].label, availableFrom(accessibleFrom))}
        href={path('admin', 'learning', courseId, 'lessons', id)}
        trailing={can.edit && <Icon icon={Pencil} size={16} />}
        actions={can.edit && <ReorderButtons name={title} items={listed} at={index} onChange={reorder} />}
      >
        {empty && (
          <Text variant="small" color="warn">
            Empty, so learners do not see it
          </Text>
        )}
      </ListRow>
    );
  });
  return (
    <>
      {can.edit && (
        <Row>
          <SheetButton label="Add a lesson" icon={Plus}>
            {(close) => <NewLessonForm courseId={courseId} close={close} />}
          </SheetButton>
        </Row>
      )}
      {rows.length > 0 ? (
        <RowsCard>{rows}</RowsCard>
      ) : (
        <EmptyState
          icon={BookOpen}
          title="No lessons yet"
          text="Each lesson is a reading, a video or a file."
        />
      )}
      {putAway.length > 0 && can.edit && (
        <Section title="Removed">
          <RowsCard>
            {putAway.map(({ id, title }) => (
              <ListRow
                key={id}
                title={title}
                actions={
                  <Button
                    kind="quiet"
                    label="Restore"
                    aria-label={`Restore ${title}`}
                    onPress={() => restore.run({ courseId, id })}
                  />
                }
              />
            ))}
          </RowsCard>
        </Section>
      )}
    </>
  );
}

function NewLessonForm({ courseId, close }: { courseId: string; close: () => void }) {
  const { path } = useCommunity();
  const form = useForm(teaching.addLesson, {
    initial: { courseId, type: 'text' },
    onDone({ id }) {
      close();
      router.push(path('admin', 'learning', courseId, 'lessons', id));
    },
  });
  return (
    <Form form={form} submitLabel="Add">
      <Field label="Title" autoFocus {...form.field('title')} />
      <RadioGroup label="Kind" options={labelledOptions(LESSON_TYPES)} {...form.field('type')} />
      <OpensField {...form.field('accessibleFrom')} />
    </Form>
  );
}
