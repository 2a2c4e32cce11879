import { courses, type Course, type Review } from '@rollbook/contract/courses';
import { teaching } from '@rollbook/contract/teaching';
import { useForm, useWrite } from '@/platform/api';
import { useCommunity } from '@/platform/community';
import {
  Avatar,
  Card,
  Column,
  ConfirmButton,
  Field,
  Form,
  formatWhen,
  Row,
  RowsCard,
  Section,
  SheetButton,
  ShowMore,
  Text,
  type LoadedList,
} from '@/ui';
import { Stars, StarsField } from '@/ui/display/stars';

export function RatingPrompt({ course }: { course: Course }) {
  if (!course.can.rate || course.myRating) return null;
  return (
    <Card>
      <Text variant="heading" level={2}>
        How was this course?
      </Text>
      <RatingForm course={course} />
    </Card>
  );
}

function RatingForm({ course: { id, myRating }, close }: { course: Course; close?: () => void }) {
  const form = useForm(courses.rate, {
    initial: { id, ...myRating },
    done: 'Thank you for your rating.',
    onDone: close,
  });
  return (
    <Form form={form} submitLabel="Send rating">
      <StarsField label="Your rating" hideLabel {...form.field('stars')} />
      <Field
        label="Comment"
        kind="multiline"
        optional
        hint="Other members see it with your name."
        {...form.field('comment')}
      />
    </Form>
  );
}

export function Reviews({ course, list }: { course: Course; list: LoadedList<Review> }) {
  if (!list.data?.length) return null;
  const change = course.can.rate && course.myRating && (
    <SheetButton kind="quiet" label="Change my rating">
      {(close) => <RatingForm course={course} close={close} />}
    </SheetButton>
  );
  return (
    <Section title="Reviews" action={change}>
      <RowsCard>
        {list.data.map((review) => (
          <ReviewRow key={review.id} courseId={course.id} review={review} />
        ))}
      </RowsCard>
      <ShowMore list={list} />
    </Section>
  );
}

function ReviewRow({
  courseId,
  review: { id, author, stars, comment, at },
}: {
  courseId: string;
  review: Review;
}) {
  const { can } = useCommunity();
  const { run, ...removing } = useWrite(teaching.removeReview);
  return (
    <Column padding={16} gap={8} align="flex-start">
      <Row gap={12}>
        <Avatar name={author.name} picture={author.photo} size={32} />
        <Column style={{ flexShrink: 1 }}>
          <Text variant="small" weight="medium">
            {author.name}
          </Text>
          <Row gap={8}>
            <Stars value={stars} />
            <Text variant="tiny" color="muted">
              {formatWhen(at)}
            </Text>
          </Row>
        </Column>
      </Row>
      {comment ? (
        <Text variant="small" align="auto" selectable>
          {comment}
        </Text>
      ) : null}
      {comment !== '' && can(teaching.removeReview) && (
        <ConfirmButton
          kind="quiet"
          label="Remove the comment"
          question={{
            title: 'Remove this comment?',
            text: 'Its words are deleted for good. Its stars still count.',
          }}
          {...removing}
          onPress={() => run({ courseId, id })}
        />
      )}
    </Column>
  );
}
