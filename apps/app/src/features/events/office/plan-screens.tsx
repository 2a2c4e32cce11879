import { FREE_TICKET, organizing, type EventPlan } from '@rollbook/contract/organizing';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Form, goBack, QueryView, Screen, Text } from '@/ui';
import { PlanFields } from './plan-fields';

export function NewEventScreen() {
  const { path, community } = useCommunity();
  const form = useForm(organizing.create, {
    initial: { timeZone: community.timeZone, tickets: [FREE_TICKET], creditRule: 'by_length' },
    onDone: ({ id }) => router.replace(path('admin', 'events', id)),
  });
  return (
    <Screen title="New event" back={path('admin', 'events')}>
      <Form form={form} submitLabel="Save as a draft">
        <PlanFields form={form} />
      </Form>
    </Screen>
  );
}

export function EditEventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const back = useCommunity().path('admin', 'events', id);
  return (
    <Screen title="Edit the event" back={back}>
      <QueryView query={useRead(organizing.get, { id })}>
        {({ plan, status }) => <Editor {...{ id, plan, back }} isPublished={status === 'published'} />}
      </QueryView>
    </Screen>
  );
}

function Editor({
  id,
  plan,
  back,
  isPublished,
}: {
  id: string;
  plan: EventPlan;
  back: string;
  isPublished: boolean;
}) {
  const form = useForm(organizing.update, {
    initial: { id, ...plan },
    done: 'The event is saved.',
    onDone: () => goBack(back),
  });
  return (
    <Form form={form} submitLabel="Save">
      <PlanFields form={form} />
      {isPublished && (
        <Text variant="small" color="muted">
          A new time or place is told to everyone on the list. New prices, or fewer seats, change no
          registration.
        </Text>
      )}
    </Form>
  );
}
