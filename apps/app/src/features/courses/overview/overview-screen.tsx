import { teaching } from '@rollbook/contract/teaching';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useForm } from '@/platform/api';
import { useBackTo, useCommunity } from '@/platform/community';
import { Field, Form, Screen, SheetButton, Tabs } from '@/ui';
import { useTabs } from '../tabs';
import { CourseTable } from './course-table';
import { Learners } from './learners';

export function OverviewScreen() {
  const { can } = useCommunity();
  const { current, bar } = useTabs<null>(
    { value: 'courses', label: 'By course', show: () => <CourseTable /> },
    { value: 'learners', label: 'By learner', show: () => <Learners /> },
  );
  return (
    <Screen
      title="Learning"
      width="full"
      fill
      back={useBackTo('admin')}
      actions={
        can(teaching.create) && (
          <SheetButton kind="primary" label="New course" icon={Plus}>
            {(close) => <NewCourseForm close={close} />}
          </SheetButton>
        )
      }
    >
      <Tabs {...bar} />
      {current.show(null)}
    </Screen>
  );
}

function NewCourseForm({ close }: { close: () => void }) {
  const { path } = useCommunity();
  const form = useForm(teaching.create, {
    initial: {},
    onDone({ id }) {
      close();
      router.push(path('admin', 'learning', id));
    },
  });
  return (
    <Form form={form} submitLabel="Create draft">
      <Field label="Title" autoFocus {...form.field('title')} />
      <Field
        label="Summary"
        optional
        hint="Members see nothing until you publish it."
        {...form.field('summary')}
      />
    </Form>
  );
}
