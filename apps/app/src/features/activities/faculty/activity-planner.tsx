import { activities, type PlannedActivity } from '@rollbook/contract/activities';
import type { CoursePlan } from '@rollbook/contract/teaching';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useRead, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import {
  Button,
  Columns,
  EmptyState,
  Field,
  Form,
  IntegerField,
  labelledOptions,
  ListRow,
  Menu,
  MenuButton,
  QueryView,
  RadioGroup,
  RichTextField,
  Row,
  RowsCard,
  SheetButton,
  type MenuItem,
} from '@/ui';
import { InstantField } from '@/ui/forms/instant-field';
import { describeActivity, KINDS } from '../words';

export function ActivityPlanner({ plan: { id: courseId, can, status } }: { plan: CoursePlan }) {
  const { path } = useCommunity();
  const query = useRead(activities.plan, { courseId });
  return (
    <>
      <Row gap={8} wrap>
        {can.edit && (
          <SheetButton label="Add an activity" icon={Plus}>
            {(close) => <ActivityForm {...{ courseId, close }} />}
          </SheetButton>
        )}
        {status !== 'draft' && (
          <Button
            kind="quiet"
            label="Work handed in"
            href={`${path('admin', 'evaluation')}?courseId=${courseId}`}
          />
        )}
      </Row>
      <QueryView
        query={query}
        empty={
          <EmptyState
            icon={KINDS.assignment.icon}
            title="No activities"
            text="Learners must pass each assignment and log book that you add to complete the course."
          />
        }
      >
        {({ items }) => (
          <RowsCard>
            {items.map((activity) => (
              <ListRow
                key={activity.id}
                icon={KINDS[activity.kind].icon}
                title={activity.title}
                subtitle={describeActivity(activity)}
                actions={can.edit && <Actions activity={activity} />}
              />
            ))}
          </RowsCard>
        )}
      </QueryView>
    </>
  );
}

function Actions({ activity }: { activity: PlannedActivity }) {
  const { id: activityId, courseId, title } = activity;
  const { run: restore, ...restoring } = useWrite(activities.restore);
  if (activity.removed)
    return <Button kind="quiet" label="Restore" {...restoring} onPress={() => restore({ activityId })} />;
  const items: MenuItem[] = [
    {
      label: 'Edit the activity',
      icon: Pencil,
      opens: (close) => <ActivityForm {...{ courseId, activity, close }} />,
    },
    {
      label: 'Remove the activity',
      icon: Trash,
      opens: (close) => (
        <ConfirmWrite
          operation={activities.remove}
          args={{ activityId }}
          text="All work on it is kept. Anyone who had only this left completes the course."
          label="Remove"
          close={close}
        />
      ),
    },
  ];
  return (
    <MenuButton label={`Options for ${title}`}>
      {(close) => <Menu {...{ title, items }} onClose={close} />}
    </MenuButton>
  );
}

const NEW = { kind: 'assignment', maxScore: 100, hoursNeeded: 0 } as const;

function ActivityForm({
  courseId,
  activity,
  close,
}: {
  courseId: string;
  activity?: PlannedActivity;
  close: () => void;
}) {
  const form = useForm(activity ? activities.update : activities.create, {
    initial: { courseId, activityId: activity?.id, ...(activity ?? NEW) },
    onDone: close,
  });
  const kind = form.field('kind');
  return (
    <Form form={form} submitLabel={activity ? 'Save' : 'Add'}>
      <Field label="Title" autoFocus {...form.field('title')} />
      {!activity && <RadioGroup label="Kind" options={labelledOptions(KINDS)} {...kind} />}
      <RichTextField label="Instructions" optional {...form.field('instructions')} />
      <InstantField
        label="Due"
        optional
        hint="Late work is accepted, and marked as late."
        {...form.field('dueAt')}
      />
      <Columns minWidth={140}>
        <IntegerField label="Highest score" {...form.field('maxScore')} />
        {kind.value === 'logbook' && <IntegerField label="Hours needed" {...form.field('hoursNeeded')} />}
      </Columns>
    </Form>
  );
}
