import { teaching, type CoursePlan } from '@rollbook/contract/teaching';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { ConfirmWrite } from '@/platform/confirm-write';
import { Field, Form, goBack, IntegerField, OptionsMenu, Text, type MenuItem } from '@/ui';

export function BuilderMenu({ plan }: { plan: CoursePlan }) {
  const { id: courseId, title, can } = plan;
  const { path } = useCommunity();
  const archive = (close: () => void) => (
    <ConfirmWrite
      operation={teaching.archive}
      args={{ courseId }}
      text="Those enrolled can still read it, but can no longer complete it. It closes to everyone else, and bills for it that are still open are cancelled."
      label="Archive"
      done={`${title} is archived.`}
      close={close}
    />
  );
  const remove = (close: () => void) => (
    <ConfirmWrite
      operation={teaching.remove}
      args={{ courseId }}
      text={`${title} is deleted for good, with all that it holds.`}
      label="Delete"
      done={`${title} is deleted.`}
      refreshes={[teaching.overview]}
      close={close}
      onDone={() => goBack(path('admin', 'learning'))}
    />
  );
  const items: (MenuItem | false)[] = [
    { label: 'Copy for next year', icon: Copy, opens: (close) => <CopyForm plan={plan} close={close} /> },
    can.archive && { label: 'Archive the course', icon: Archive, opens: archive },
    can.remove && { label: 'Delete the draft', icon: Trash, opens: remove },
  ];
  return <OptionsMenu title={title} items={items} />;
}

function CopyForm({ plan: { id: courseId, title }, close }: { plan: CoursePlan; close: () => void }) {
  const { path } = useCommunity();
  const form = useForm(teaching.copy, {
    initial: {
      courseId,
      title: title.replace(/\b20\d\d\b/g, (year) => String(Number(year) + 1)),
      shiftDays: 364,
    },
    done: 'The copy is ready, as a draft.',
    onDone({ id }) {
      close();
      router.replace(path('admin', 'learning', id));
    },
  });
  const days = form.field('shiftDays');
  return (
    <Form form={form} submitLabel="Make the copy">
      <Text>The copy is a draft with everything but the learners, their ratings and the recordings.</Text>
      <Field label="Title" {...form.field('title')} />
      <IntegerField
        label="Weeks to move its dates on"
        hint="Each date keeps its weekday and its time."
        error={days.error && 'Enter from 0 to 520 weeks.'}
        value={(days.value ?? NaN) / 7}
        onChange={(weeks) => days.onChange(weeks * 7)}
      />
    </Form>
  );
}
