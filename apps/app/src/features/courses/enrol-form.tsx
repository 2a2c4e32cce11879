import { courses, type Course } from '@rollbook/contract/courses';
import { router } from 'expo-router';
import { useForm, useRead } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import { Card, Checkbox, Form, formatInstant, QueryView, Text, withLinks } from '@/ui';

export function Terms({ id }: { id: string }) {
  return (
    <QueryView query={useRead(courses.terms, { id })}>
      {({ text, acceptedAt }) => (
        <Card background="surface" gap={8}>
          <Text selectable>{withLinks(text)}</Text>
          {acceptedAt ? <Text variant="caption">{`Accepted ${formatInstant(acceptedAt)}`}</Text> : null}
        </Card>
      )}
    </QueryView>
  );
}

interface EnrolProps {
  course: Course;
  close: () => void;
}

export function EnrolForm(props: EnrolProps) {
  // New terms need a new tick.
  return (
    <QueryView query={useRead(courses.terms, { id: props.course.id })}>
      {({ id }) => <Declaration key={id} termsId={id} {...props} />}
    </QueryView>
  );
}

function Declaration({ course: { id, price, enrolment }, termsId, close }: EnrolProps & { termsId: string }) {
  const { path, money } = useCommunity();
  const isBilled = price > 0 && !enrolment;
  const form = useForm(courses.enrol, {
    initial: { id, termsId, acceptTerms: false },
    keepDraft: false,
    onDone({ billId }) {
      close();
      if (billId) router.push(path('payments', billId));
    },
  });
  return (
    <Form form={form} submitLabel={isBilled ? 'Enrol and see the bill' : 'Enrol'}>
      <Terms id={id} />
      <Checkbox label="I accept these terms" {...form.field('acceptTerms')} />
      {isBilled && (
        <Text variant="small" color="muted">
          {`The fee is ${money(price)}. The course opens once your bill is settled.`}
        </Text>
      )}
    </Form>
  );
}
